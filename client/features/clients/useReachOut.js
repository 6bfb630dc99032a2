import { openLink } from '@/platform/links';
import { useCan, useOnline } from '@/store';

export const callLinkOf = ({ phone }) => `tel:${phone.replace(/\(0\)/, '').replace(/[^\d+*#,]/g, '')}`;

// An address may hold "?" or "&", which would otherwise add recipients or text to the mail.
export function mailLinkOf({ email, subject, body }) {
  const parts = Object.entries({ subject, body })
    .filter(([, text]) => text)
    .map(([name, text]) => `${name}=${encodeURIComponent(text.replace(/\r?\n/g, '\r\n'))}`);
  return `mailto:${encodeURIComponent(email).replace('%40', '@')}${parts.length ? '?' : ''}${parts.join('&')}`;
}

const LINK_TO = { call: callLinkOf, email: mailLinkOf };

// Opens the dialler or the mail app, and leaves a log entry waiting for the user's return.
export function useReachOut(offerEntry) {
  const [can, isOnline] = [useCan(), useOnline()];
  return async (type, person) => {
    await openLink(LINK_TO[type](person));
    if (isOnline && can('crm', 'create')) offerEntry({ type });
  };
}
