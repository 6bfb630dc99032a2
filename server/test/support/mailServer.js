import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

// A real SMTP server on this machine. Put an address in `refusals` with the code that it should get.
export async function startMailServer(options) {
  const mailServer = { received: [], refusals: {} };
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    logger: false,
    onRcptTo({ address }, session, answer) {
      const responseCode = mailServer.refusals[address];
      answer(responseCode && Object.assign(new Error('No such mailbox'), { responseCode }));
    },
    async onData(stream, { envelope }, answer) {
      const mail = await PostalMime.parse(await buffer(stream));
      mailServer.received.push({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) });
      answer();
    },
    ...options,
  }).on('error', () => {});
  const sockets = [];
  smtp.server.on('connection', (socket) => sockets.push(socket));
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  smtp.server.unref();
  return Object.assign(mailServer, {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    port: smtp.server.address().port,
    to: (address) => mailServer.received.filter(({ recipients }) => recipients.includes(address)),
    dropConnections: () => sockets.splice(0).forEach((socket) => socket.destroy()),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  });
}

// A mail server that wants a sign-in, and the `account` to connect to it. Change `password` to lock that out.
export async function startMailbox(options) {
  const onAuth = ({ username, password }, session, answer) =>
    answer(null, { user: password === mailbox.password && username });
  const mailbox = await startMailServer({ authOptional: false, allowInsecureAuth: true, onAuth, ...options });
  const password = 'mailbox p@ssword ';
  const account = { address: 'office@firm.example', password, smtpHost: '127.0.0.1', smtpPort: mailbox.port };
  return Object.assign(mailbox, { password, account });
}
