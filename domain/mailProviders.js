// Where well-known mailboxes send from. Some take only a password made for apps.
const PROVIDERS = [
  { domains: 'gmail.com googlemail.com', smtpHost: 'smtp.gmail.com', appPassword: true },
  { domains: 'icloud.com me.com mac.com', smtpHost: 'smtp.mail.me.com', appPassword: true },
  { domains: 'yahoo.com', smtpHost: 'smtp.mail.yahoo.com', smtpPort: 465, appPassword: true },
  { domains: 'aol.com', smtpHost: 'smtp.aol.com', appPassword: true },
  { domains: 'fastmail.com fastmail.fm', smtpHost: 'smtp.fastmail.com', smtpPort: 465, appPassword: true },
  { domains: 'gmx.de gmx.net gmx.at gmx.ch', smtpHost: 'mail.gmx.net' },
  { domains: 'web.de', smtpHost: 'smtp.web.de' },
  { domains: 'posteo.de', smtpHost: 'posteo.de' },
  { domains: 'mailbox.org', smtpHost: 'smtp.mailbox.org' },
];

export function providerOf(address) {
  const domain = address.trim().toLowerCase().split('@')[1];
  const provider = PROVIDERS.find(({ domains }) => domains.split(' ').includes(domain));
  return provider && { smtpPort: 587, ...provider };
}
