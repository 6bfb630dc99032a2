import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { ImapFlow } from 'imapflow';
import { createTransport } from 'nodemailer';
import { freePort, onPath } from '../../../scripts/postgres.js';
import { startMailbox } from './mailServer.js';

const DOVECOT = onPath('dovecot') ?? ['/usr/sbin/dovecot'].find((file) => fs.existsSync(file));

// The option of a test that needs it. CI never skips.
export const NO_IMAP_SERVER = { skip: !DOVECOT && !process.env.CI && 'Dovecot (dovecot-imapd) is not installed' };

const composer = createTransport({ streamTransport: true, buffer: true, newline: 'windows' });

function settingsFor(folder, port, [user, group], password) {
  const isOld = execFileSync(DOVECOT, ['--version'], { encoding: 'utf8' }).startsWith('2.3');
  const storage = isOld
    ? ['disable_plaintext_auth = no', 'mail_location = maildir:~/mail', 'passdb {', 'driver = static']
        .concat([`args = password=${password}`, '}', 'userdb {', 'driver = static'])
        .concat([`args = uid=${user} gid=${group} home=${folder}/%u`, '}'])
    : ['dovecot_config_version = 2.4.0', 'dovecot_storage_version = 2.4.0', 'auth_allow_cleartext = yes']
        .concat(['mail_driver = maildir', 'mail_path = ~/mail', `mail_home = ${folder}/%{user}`])
        .concat([`mail_uid = ${user}`, `mail_gid = ${group}`, 'passdb static {', `password = ${password}`, '}']);
  return `${storage.join('\n')}
    base_dir = ${folder}/run
    state_dir = ${folder}/state
    log_path = ${folder}/log
    protocols = imap
    listen = 127.0.0.1
    ssl = no
    auth_failure_delay = 0
    first_valid_uid = 1
    default_login_user = ${user}
    default_internal_user = ${user}
    default_internal_group = ${group}
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${port}
      }
      inet_listener imaps {
        port = 0
      }
    }
  `;
}

// A throwaway Dovecot on the loopback address. Every user name has a mailbox, and all share one password.
export async function startImapServer() {
  if (!DOVECOT) throw new Error('Dovecot (dovecot-imapd) is not installed');
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'suite-imap-'));
  // Dovecot refuses to read mail as root.
  const idOf = (flag) => String(execFileSync('id', [flag, ...(process.getuid() === 0 ? ['nobody'] : [])])).trim();
  fs.chownSync(folder, Number(idOf('-u')), Number(idOf('-g')));
  const [port, password, file] = [await freePort(), randomUUID(), path.join(folder, 'dovecot.conf')];
  fs.writeFileSync(file, settingsFor(folder, port, [idOf('-un'), idOf('-gn')], password));
  const dovecot = spawn(DOVECOT, ['-F', '-c', file], { stdio: ['ignore', 'ignore', 'inherit'] });
  const ended = once(dovecot, 'exit');

  async function signedIn(user, work) {
    const client = new ImapFlow({
      host: '127.0.0.1',
      port,
      secure: false,
      auth: { user, pass: password },
      logger: false,
    });
    await client.on('error', () => {}).connect();
    return work(client).finally(() => client.close());
  }
  for (let tries = 100; !(await signedIn('probe', async () => true).catch(() => false)); tries -= 1) {
    if (dovecot.exitCode !== null || tries === 0) throw new Error(`Dovecot did not start. See ${folder}/log`);
    await pause(50);
  }

  return {
    // Gives the owner a mailbox of her own that sends and is read. The server must allow 127.0.0.1.
    async connect(owner, reading) {
      const address = `office-${randomUUID()}@firm.example`;
      const smtp = Object.assign(await startMailbox(), { password });
      const [account, settings] = [
        { ...smtp.account, address, password },
        { imapHost: '127.0.0.1', imapPort: port, ...reading },
      ];
      const imap = (work) => signedIn(address, work);
      await imap((client) => client.mailboxCreate('Sent'));
      await owner.put('/mailbox', account);
      await owner.put('/mailbox/reading', settings);
      // Takes a raw message, or one as Nodemailer describes it.
      async function deliver(mail, into = 'INBOX') {
        const raw = Buffer.isBuffer(mail) ? mail : (await composer.sendMail({ to: address, ...mail })).message;
        await imap((client) => client.append(into, raw));
      }
      // Saving the settings makes a reading due at once.
      return {
        address,
        account,
        settings,
        smtp,
        imap,
        deliver,
        readSoon: () => owner.put('/mailbox/reading', settings),
      };
    },
    async stop() {
      dovecot.kill();
      await ended;
      fs.rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
