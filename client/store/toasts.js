import { create } from 'zustand';
import { i18n } from '@/config/i18n';

const SHOWN_FOR = { good: 3000, neutral: 3000, waiting: 8000, bad: 8000 };
const MOST = 3;
let lastId = 0;

export const useToasts = create(() => ({ toasts: [] }));

const dismissToast = (id) => useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((it) => it.id !== id) }));

export function toast(message, tone = 'good') {
  const id = ++lastId;
  const isKept = (other) => other.message !== message && SHOWN_FOR[other.tone] > SHOWN_FOR.good;
  useToasts.setState(({ toasts }) => ({ toasts: [...toasts.filter(isKept), { id, message, tone }].slice(-MOST) }));
  setTimeout(() => dismissToast(id), SHOWN_FOR[tone]);
}

export const messageOf = (error) => (error.isApiError ? error.message : i18n.t('errors.unexpected'));

// Shows an error once, however many callers report it.
export function showError(error) {
  if (error.isShown) return;
  error.isShown = true;
  if (!error.isApiError) console.error(error);
  toast(Object.values(error.fields ?? {})[0] ?? messageOf(error), 'bad');
}
