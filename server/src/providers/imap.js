import { isIP } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { createAddressGuard, mayCall } from './addressGuard.js';

const IMPLICIT_TLS_PORT = 993;
const GREETING_MS = 15_000;
const MOST_RESPONSE_BYTES = 4 * 2 ** 20;

// A password crosses the internet only encrypted. On a network that the operator allows, it is when the server offers it.
export const imapOptions = ({ imapHost, imapPort, username, password }, address) => ({
  host: address,
  servername: isIP(imapHost) ? undefined : imapHost,
  port: imapPort,
  secure: imapPort === IMPLICIT_TLS_PORT,
  doSTARTTLS: (imapPort !== IMPLICIT_TLS_PORT && mayCall(address)) || undefined,
  auth: { user: username, pass: password },
  logger: false,
  disableAutoIdle: true,
  disableCompression: true,
  disableBinary: true,
  connectionTimeout: GREETING_MS,
  greetingTimeout: GREETING_MS,
  maxLineLength: MOST_RESPONSE_BYTES,
  maxLiteralSize: MOST_RESPONSE_BYTES,
  maxResponseSize: 2 * MOST_RESPONSE_BYTES,
});

function problemOf(error) {
  if (error.authenticationFailed) return error.serverResponseCode === 'UNAVAILABLE' ? 'unreachable' : 'signIn';
  if (/certificate/i.test(error.message)) return 'certificate';
  if (error.tlsFailed || /SSL/.test(error.message)) return 'notEncrypted';
  return error.mailboxMissing ? 'noFolder' : 'unreachable';
}

// Folders are opened read-only, so not even a "seen" mark changes.
const commandsOf = (client) => ({
  connect: () => client.connect(),
  async folders() {
    const folders = (await client.list()).filter(({ flags }) => !flags.has('\\Noselect'));
    return folders.map(({ path, specialUse }) => ({ path, isSent: specialUse === '\\Sent' }));
  },
  async open(path) {
    const { uidValidity, uidNext } = await client.mailboxOpen(path, { readOnly: true });
    return { uidValidity: String(uidValidity), lastUid: uidNext - 1 };
  },
  async uidsAfter(lastUid, since) {
    const uids = await client.search({ uid: `${lastUid + 1}:*`, ...(since && { since }) }, { uid: true });
    if (!uids) throw new Error('The search failed');
    // "n:*" always includes the newest message.
    return uids.filter((uid) => uid > lastUid).sort((a, b) => a - b);
  },
  // False if it has been deleted meanwhile.
  outline: (uid) => client.fetchOne(uid, { headers: true, bodyStructure: true, internalDate: true }, { uid: true }),
  // Decoded, and as UTF-8 if it is the message's text.
  async part(uid, { part }, maxBytes) {
    const { content } = await client.download(uid, part, { uid: true, maxBytes, chunkSize: 2 ** 20 });
    return content ? buffer(content) : Buffer.alloc(0);
  },
});

export function createImap(config, { timeoutMs = 30_000 } = {}) {
  const [clients, guard] = [new Set(), createAddressGuard(config)];

  // A server that hangs, or answers a byte at a time, is cut off. So is the answer to a command that it cut short.
  const watched =
    (client, closed, command) =>
    async (...input) => {
      const timer = setTimeout(() => client.close(), timeoutMs);
      try {
        const answer = await Promise.race([command(...input), closed]);
        if (!client.usable) throw new Error('The connection ended');
        return answer;
      } catch (error) {
        throw Object.assign(error, { problem: problemOf(error) });
      } finally {
        clearTimeout(timer);
      }
    };

  return {
    // Signs in and runs `work(session)`. A failure of the mailbox has a `problem`.
    async visit(mailbox, work) {
      const { ImapFlow } = await import('imapflow');
      const { address } = await guard.resolve(mailbox.imapHost);
      const client = new ImapFlow(imapOptions(mailbox, address)).on('error', () => {});
      const closed = new Promise((resolve) => client.once('close', resolve));
      const commands = Object.entries(commandsOf(client));
      const session = Object.fromEntries(commands.map(([name, run]) => [name, watched(client, closed, run)]));
      clients.add(client);
      try {
        await session.connect();
        return await work(session);
      } finally {
        clients.delete(client);
        client.close();
      }
    },
    close: () => clients.forEach((client) => client.close()),
  };
}
