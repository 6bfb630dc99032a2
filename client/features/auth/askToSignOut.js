import { confirm } from '@/components';
import { i18n } from '@/config/i18n';
import { unsentCount } from '@/features/chat/outbox';
import { signOut } from './queries';

// Asks first, and says so if chat messages would be lost. With `onlyIfUnsent` it asks only then.
export async function askToSignOut({ onlyIfUnsent = false } = {}) {
  const t = i18n.getFixedT(null, 'auth');
  const count = unsentCount();
  const question = {
    title: t('signOutQuestion.title'),
    message: [count && t('signOutQuestion.unsent', { count }), t('signOutQuestion.message')].filter(Boolean).join(' '),
    confirmLabel: t('signOut'),
    danger: true,
  };
  if ((onlyIfUnsent && !count) || (await confirm(question))) await signOut();
}
