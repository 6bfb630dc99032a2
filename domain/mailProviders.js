// Where well-known mailboxes send from and are read. Some take only a password made for apps.
const PROVIDERS = [
  { domains: 'gmail.com googlemail.com', smtpHost: 'smtp.gmail.com', imapHost: 'imap.gmail.com', appPassword: true },
  {
    domains: 'icloud.com me.com mac.com',
    smtpHost: 'smtp.mail.me.com',
    imapHost: 'imap.mail.me.com',
    appPassword: true,
  },
  {
    domains: 'yahoo.com',
    smtpHost: 'smtp.mail.yahoo.com',
    imapHost: 'imap.mail.yahoo.com',
    smtpPort: 465,
    appPassword: true,
  },
  { domains: 'aol.com', smtpHost: 'smtp.aol.com', imapHost: 'imap.aol.com', appPassword: true },
  {
    domains: 'fastmail.com fastmail.fm',
    smtpHost: 'smtp.fastmail.com',
    imapHost: 'imap.fastmail.com',
    smtpPort: 465,
    appPassword: true,
  },
  { domains: 'gmx.de gmx.net gmx.at gmx.ch', smtpHost: 'mail.gmx.net', imapHost: 'imap.gmx.net' },
  { domains: 'web.de', smtpHost: 'smtp.web.de', imapHost: 'imap.web.de' },
  { domains: 'posteo.de', smtpHost: 'posteo.de', imapHost: 'posteo.de' },
  { domains: 'mailbox.org', smtpHost: 'smtp.mailbox.org', imapHost: 'imap.mailbox.org' },
];

export function providerOf(address) {
  const domain = address.trim().toLowerCase().split('@')[1];
  const provider = PROVIDERS.find(({ domains }) => domains.split(' ').includes(domain));
  return provider && { smtpPort: 587, ...provider };
}

export const imapHostBeside = (smtpHost) => PROVIDERS.find((it) => it.smtpHost === smtpHost)?.imapHost;
