import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing, MAX_BAR_FONT_SCALE } from '../../config/theme';
import { useMember } from '../../hooks/Common/useMembers';
import { useServices } from '../../hooks/Common/useServices';
import type { MediaParticipant, PeerStatus } from '../../services/huddles/mediaTransport';
import AppText from '../Common/AppText';
import Avatar from '../Common/Avatar';
import Icon from '../Common/Icon';

const STATUS_LABELS: Record<PeerStatus, string | null> = {
  connected: null,
  connecting: 'Connecting…',
  reconnecting: 'Reconnecting…',
  failed: 'Can’t connect',
};

interface ParticipantTileProps {
  participant: MediaParticipant;
  label: string;
  isMirrored: boolean;
  isCompact: boolean;
}

export default function ParticipantTile({
  participant,
  label,
  isMirrored,
  isCompact,
}: ParticipantTileProps): ReactNode {
  const { VideoView } = useServices().mediaTransport;
  const { userId, displayName, status, isMuted, isCameraOn } = participant;
  const avatarUrl = useMember(userId)?.avatarUrl;
  const statusLabel = STATUS_LABELS[status];
  const isSpeaking = participant.isSpeaking && !isMuted && !statusLabel;
  const videoStream = isCameraOn && !statusLabel ? participant.videoStream : null;
  const description = [
    label,
    statusLabel,
    isMuted && 'muted',
    isSpeaking && 'speaking',
    videoStream && 'camera on',
  ];

  return (
    <View
      accessible
      role="img"
      aria-label={description.filter(Boolean).join(', ')}
      style={[layout.center, styles.tile, isSpeaking && styles.speakingTile]}
    >
      {videoStream ? (
        <VideoView stream={videoStream} isMirrored={isMirrored} />
      ) : (
        <View style={[styles.ring, isSpeaking && styles.speakingRing]}>
          <Avatar id={userId} name={displayName} imageUrl={avatarUrl} size={isCompact ? 48 : 80} />
        </View>
      )}
      {statusLabel && (
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color={status === 'failed' ? 'danger' : 'textMuted'}
        >
          {statusLabel}
        </AppText>
      )}
      <View style={[layout.spreadRow, styles.footer, videoStream && styles.videoFooter]}>
        <AppText
          variant="label"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={layout.shrink}
        >
          {label}
        </AppText>
        {isSpeaking ? (
          <Icon name="waveform" size={20} color="success" />
        ) : (
          <Icon
            name={isMuted ? 'microphone-off' : 'microphone'}
            size={18}
            color={isMuted ? 'danger' : 'textMuted'}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    overflow: 'hidden',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
    borderWidth: 2,
    borderColor: colors.surfaceLow,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceLow,
  },
  speakingTile: { borderColor: colors.success, backgroundColor: colors.surfaceRaised },
  ring: { padding: 6, borderWidth: 2, borderColor: colors.transparent, borderRadius: radius.full },
  speakingRing: { borderColor: colors.success },
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: 38,
    paddingHorizontal: spacing.md,
  },
  videoFooter: { backgroundColor: colors.scrimSheet },
});
