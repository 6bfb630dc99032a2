import { after } from 'node:test';
import { io } from 'socket.io-client';

export function connectSocket({ url, session }, auth) {
  const options = { path: '/api/socket', transports: ['websocket'], reconnection: false, forceNew: true };
  const socket = io(url, { ...options, auth: { token: session.accessToken, ...auth } });
  after(() => socket.close());
  return new Promise((resolve, reject) => socket.once('connect', () => resolve(socket)).once('connect_error', reject));
}

export const nextEvent = (socket, event) => new Promise((resolve) => socket.once(event, resolve));
