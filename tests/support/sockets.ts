import { once } from 'node:events';
import WebSocket from 'ws';

const openSockets = [];

/** Connects `user` as a second device would, until the test ends. */
export async function openSocket(user) {
  const socket = new WebSocket(`${process.env.TEST_SERVER_URL}/api/events/socket`);
  openSockets.push(socket);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: user.session.token, workspaceId: user.workspace.id }));
  return socket;
}

afterEach(() => openSockets.splice(0).forEach((socket) => socket.close()));
