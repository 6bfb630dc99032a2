import { useTranslation } from 'react-i18next';
import { formatSums } from '#domain/money.js';
import { confirm } from '@/components';
import { toast, useFormat } from '@/store';
import { readReminders, useSendReminder } from './queries';

// Says who would be reminded of what, and then sends it. `record` is the path of an invoice or a client.
export function useRemindNow(record) {
  const { t } = useTranslation('delivery');
  const [{ locale }, remind] = [useFormat(), useSendReminder()];
  return async () => {
    const { to, count, amounts } = await readReminders(record);
    if (!to.length || !count) return toast(t(to.length ? 'reminders.nothing' : 'reminders.noAddress'), 'waiting');
    const message = t('reminders.ask', { count, amount: formatSums(amounts, locale), to: to.join(', ') });
    const question = {
      title: t('reminders.now'),
      message,
      confirmLabel: t('send'),
      onConfirm: () => remind.run(record),
    };
    if (await confirm(question)) toast(t('email.queued'));
  };
}
