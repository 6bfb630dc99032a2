import { isIP, Socket } from 'node:net';
import { createAddressGuard, mayCall } from './addressGuard.js';

const IMPLICIT_TLS_PORT = 465;
const GREETING_MS = 15_000;

// A password crosses the internet only encrypted. On a network that the operator allows, it is when the server offers it.
export const mailboxTransport = ({ smtpHost, smtpPort, username, password }, address) => ({
  host: address,
  servername: isIP(smtpHost) ? undefined : smtpHost,
  port: smtpPort,
  secure: smtpPort === IMPLICIT_TLS_PORT,
  requireTLS: mayCall(address),
  auth: { user: username, pass: password },
  // Without a sign-in, a stranger's server could be handed mail from the operator's address.
  forceAuth: true,
  connectionTimeout: GREETING_MS,
  greetingTimeout: GREETING_MS,
});

// Sends one message over a connection of its own. The socket is ours, so that a server that hangs, or answers a
// byte at a time, can be cut off well before the outbox's lease ends.
export function createMail(config, { timeoutMs = 60_000 } = {}) {
  const [sockets, guard] = [new Set(), createAddressGuard(config)];

  async function routeOf(mailbox) {
    if (mailbox) return [mailbox.address, mailboxTransport(mailbox, (await guard.resolve(mailbox.smtpHost)).address)];
    return [/<(.+)>\s*$/.exec(config.mailFrom)?.[1] ?? config.mailFrom.trim(), { url: config.smtpUrl }];
  }

  return {
    // Goes through `mailbox`, or else the operator's server. Answers the addresses that the server turned down, if it
    // took the others. An error is `unconfirmed` if the whole message had left and no answer came, so that it may
    // have been delivered.
    async send({ senderName, id, ...message }, mailbox) {
      const { createTransport } = await import('nodemailer');
      const [address, route] = await routeOf(mailbox);
      const socket = new Socket().on('error', () => {});
      const transport = createTransport({ ...route, socket, disableFileAccess: true, disableUrlAccess: true });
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
