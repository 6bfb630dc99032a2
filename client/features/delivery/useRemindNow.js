import { useTranslation } from 'react-i18next';
import { confirm } from '@/components';
import { toast, useFormat } from '@/store';
import { readReminders, useSendReminder } from './queries';

// Says who would be reminded of what, and then sends it. `record` is the path of an invoice or a client.
export function useRemindNow(record) {
  const { t } = useTranslation('delivery');
  const [{ money }, remind] = [useFormat(), useSendReminder()];
  return async () => {
    const { to, count, amount } = await readReminders(record);
    if (!to.length || !count) return toast(t(to.length ? 'reminders.nothing' : 'reminders.noAddress'), 'waiting');
    const message = t('reminders.ask', { count, amount: money(amount), to: to.join(', ') });
    const question = {
      title: t('reminders.now'),
      message,
      confirmLabel: t('send'),
      onConfirm: () => remind.run(record),
    };
    if (await confirm(question)) toast(t('email.queued'));
  };
}
