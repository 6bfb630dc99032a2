import { Socket } from 'node:net';

// Sends one message over a connection of its own. The socket is ours, so that a server that hangs, or answers a
// byte at a time, can be cut off well before the outbox's lease ends.
export function createMail({ smtpUrl, mailFrom }, { timeoutMs = 60_000 } = {}) {
  const sockets = new Set();
  return {
    // Answers the addresses that the server turned down, if it took the others. An error is `unconfirmed` if the
    // whole message had left and no answer came, so that it may have been delivered.
    async send({ senderName, id, ...message }) {
      const { createTransport } = await import('nodemailer');
      const socket = new Socket().on('error', () => {});
      const transport = createTransport({ url: smtpUrl, socket, disableFileAccess: true, disableUrlAccess: true });
      const address = /<(.+)>\s*$/.exec(mailFrom)?.[1] ?? mailFrom.trim();
      const timer = setTimeout(() => socket.destroy(new Error('The mail server did not answer in time')), timeoutMs);
      let hasLeft = false;
      transport.use('stream', (mail, next) => {
        mail.message.processFunc((stream) => stream.once('end', () => (hasLeft = true)));
        next();
      });
      sockets.add(socket);
      try {
        const { rejected } = await transport.sendMail({
          ...message,
          from: { name: senderName, address },
          // The same on every attempt, so that an inbox can drop a repeat.
          messageId: `<${id}@${address.split('@').at(-1)}>`,
        });
        return rejected;
      } catch (error) {
        throw Object.assign(error, { unconfirmed: hasLeft && !error.responseCode });
      } finally {
        clearTimeout(timer);
        sockets.delete(socket);
        transport.close();
        socket.destroySoon();
      }
    },
    close: () => sockets.forEach((socket) => socket.destroy()),
  };
}
