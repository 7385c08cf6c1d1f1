import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import * as WebRtc from 'react-native-webrtc';

import { setSpeakerOn, startAudioSession } from './audioSession';
import type { MediaTransport, VideoViewProps } from './mediaTransport';
import { openMeshSession, type WebRtcPlatform } from './MeshSession';

// The library implements the standard interfaces, but declares classes of its own for them.
const nativePlatform: WebRtcPlatform = {
  createPeerConnection: ({ bundlePolicy, iceServers }) =>
    new WebRtc.RTCPeerConnection({ bundlePolicy, iceServers }) as unknown as RTCPeerConnection,
  async getUserMedia(constraints) {
    const stream = await WebRtc.mediaDevices.getUserMedia(
      constraints as Parameters<typeof WebRtc.mediaDevices.getUserMedia>[0],
    );
    return stream as unknown as MediaStream;
  },
  // Stopping a track only disables it. Releasing frees the device.
  releaseStream: (stream) => getNativeStream(stream).release(),
  startAudioSession,
  setSpeakerOn,
};

export const webRtcTransport: MediaTransport = {
  async requestPermissions() {
    const hasMicrophone = Boolean(await WebRtc.permissions.request({ name: 'microphone' }));
    const hasCamera = Boolean(await WebRtc.permissions.request({ name: 'camera' }));
    return { hasMicrophone, hasCamera };
  },
  openSession: (options) => openMeshSession(nativePlatform, options),
  VideoView,
};

function VideoView({ stream, isMirrored }: VideoViewProps): ReactNode {
  return (
    <WebRtc.RTCView
      streamURL={getNativeStream(stream).toURL()}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}

function getNativeStream(stream: MediaStream): WebRtc.MediaStream {
  return stream as unknown as WebRtc.MediaStream;
}
