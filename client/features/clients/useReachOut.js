import { openLink } from '@/platform/links';
import { useCan, useOnline } from '@/store';

const LINK_TO = {
  call: ({ phone }) => `tel:${phone.replace(/\(0\)/, '').replace(/[^\d+*#,]/g, '')}`,
  // An address may hold "?" or "&", which would otherwise add recipients or text to the mail.
  email: ({ email }) => `mailto:${encodeURIComponent(email).replace('%40', '@')}`,
};

// Opens the dialler or the mail app, and leaves a log entry waiting for the user's return.
export function useReachOut(offerEntry) {
  const [can, isOnline] = [useCan(), useOnline()];
  return async (type, person) => {
    await openLink(LINK_TO[type](person));
    if (isOnline && can('crm', 'create')) offerEntry({ type });
  };
}
