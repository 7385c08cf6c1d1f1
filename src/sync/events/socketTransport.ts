import type { AuthenticateFrame, ClientFrame, ServerFrame } from './frames';
import { HEARTBEAT_INTERVAL_MS } from '../../config/limits';

export interface SocketTransport {
  sendFrame(frame: ClientFrame): void;
  /** Closes the socket without calling `onClose`. */
  close(): void;
}

interface SocketOptions {
  serverUrl: string;
  getAuthenticateFrame: () => AuthenticateFrame;
  onFrame: (frame: ServerFrame) => void;
  onClose: (closeCode?: number) => void;
}

/** Opens one WebSocket. It has a heartbeat because Android's has no read timeout. */
export function openSocket(options: SocketOptions): SocketTransport {
  const socket = new WebSocket(`${options.serverUrl.replace(/^http/, 'ws')}/api/events/socket`);
  let isAwaitingFrame = true;

  const heartbeatTimer = setInterval(() => {
    if (isAwaitingFrame) {
      closeSocket();
      options.onClose();
    } else {
      isAwaitingFrame = true;
      sendFrame({ type: 'ping' });
    }
  }, HEARTBEAT_INTERVAL_MS);

  function sendFrame(frame: ClientFrame | AuthenticateFrame): void {
    if (socket.readyState === WebSocket.OPEN) {
      socket.send(JSON.stringify(frame));
    }
  }

  function closeSocket(): void {
    clearInterval(heartbeatTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  socket.onopen = () => sendFrame(options.getAuthenticateFrame());
  socket.onmessage = (event) => {
    isAwaitingFrame = false;
    options.onFrame(JSON.parse(event.data));
  };
  // A close event follows every error.
  socket.onerror = () => undefined;
  socket.onclose = (event) => {
    clearInterval(heartbeatTimer);
    options.onClose(event.code);
  };

  return { sendFrame, close: closeSocket };
}
