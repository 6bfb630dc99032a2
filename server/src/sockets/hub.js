import { Server } from 'socket.io';
import { inPerson, member } from '../pipeline/access.js';
import { authorize, execute } from '../pipeline/execute.js';
import { describeFailure } from '../pipeline/failures.js';

const CHANGE_DELAY_MS = 200;

const roomsOf = ({ sessionId, user, workspace }) => [
  `session:${sessionId}`,
  `user:${user.id}`,
  user.kind === 'staff' ? `staff:${workspace.id}` : `client:${user.clientId}`,
];

// Each event runs through the pipeline, so it sees the sender's role as it is now, and in the order sent.
function listen(services, socket, events) {
  let turn = Promise.resolve();
  for (const declaration of events) {
    socket.on(declaration.event, (...args) => {
      const acknowledge = typeof args.at(-1) === 'function' ? args.pop() : () => {};
      const { sessionId, appVersion, shownWorkspaceId } = socket.data;
      const request = { sessionId, appVersion, shownWorkspaceId, ip: socket.handshake.address, input: args[0] };
      turn = turn.then(async () => {
        try {
          acknowledge(await execute(services, declaration, request));
        } catch (error) {
          const { status, body } = describeFailure(error, { ...services, ...request, name: declaration.name });
          acknowledge({ ...body, status });
          if (status === 401) socket.disconnect(true);
        }
      });
    });
  }
}

export async function createHub(services, httpServer, events) {
  const options = { path: '/api/socket', transports: ['websocket'], serveClient: false, maxHttpBufferSize: 64 * 1024 };
  const io = new Server(httpServer, options);
  const { pool } = services.database;
  const link = pool && (await import('./otherServers.js')).linkToOtherServers(pool, services.log);
  if (link) io.adapter(link.adapter);

  io.use(async (socket, next) => {
    try {
      const { token, appVersion, workspaceId: shownWorkspaceId } = socket.handshake.auth;
      const caller = await authorize(services, { access: inPerson(member) }, { token, shownWorkspaceId });
      socket.data = {
        sessionId: caller.sessionId,
        appVersion: appVersion && String(appVersion),
        shownWorkspaceId: caller.workspace.id,
        rooms: roomsOf(caller),
      };
      next();
    } catch (error) {
      const { status, body } = describeFailure(error, { ...services, name: 'SOCKET connect' });
      next(Object.assign(new Error(body.error.code), { data: { ...body, status } }));
    }
  });
  io.on('connection', (socket) => {
    socket.join(socket.data.rooms);
    listen(services, socket, events);
  });

  const announcements = new Map();
  const mayHaveListeners = (room) => pool || io.sockets.adapter.rooms.has(room);
  return {
    // To socket.io, no rooms means everyone.
    emit: (rooms, event, payload) => [rooms].flat().some(mayHaveListeners) && io.to(rooms).emit(event, payload),
    disconnect: (room) => io.in(room).disconnectSockets(true),
    // Sends only marks: each app then fetches what its own user may see.
    announceChange(room, marks) {
      function announce() {
        io.to(room).emit('changed', { touched: [...announcements.get(room).touched].sort() });
        announcements.delete(room);
      }
      if (!announcements.has(room)) {
        announcements.set(room, { touched: new Set(), timer: setTimeout(announce, CHANGE_DELAY_MS) });
      }
      for (const mark of marks) announcements.get(room).touched.add(mark);
    },
    async close() {
      announcements.forEach(({ timer }) => clearTimeout(timer));
      await io.close();
      link?.close();
    },
  };
}
