import { useTranslation } from 'react-i18next';
import { isUnpaid } from '#domain/documents.js';
import { ONE_OF_MANY } from '@/components';
import { useCan, useMe } from '@/store';
import { useSendReminder } from './queries';

export function useRemindMany() {
  const { t } = useTranslation('delivery');
  const [can, { mailAvailable }, remind] = [useCan(), useMe(), useSendReminder(ONE_OF_MANY)];
  if (!mailAvailable || !can('invoices', 'edit')) return [];

  async function remindClient(invoices) {
    const { documentIds } = await remind.run(`/clients/${invoices[0].partyId}`, {
      documentIds: invoices.map(({ id }) => id),
    });
    return ({ id }) => !documentIds.includes(id) && t('reminders.leftOut');
  }
  return [
    {
      icon: 'alarm-outline',
      label: t('reminders.many'),
      whyNot: (it) => !(it.type === 'salesInvoice' && isUnpaid(it)) && t('documents:many.notUnpaid'),
      question: (rows) => t('reminders.manyQuestion', { count: new Set(rows.map(({ partyId }) => partyId)).size }),
      groupOf: ({ partyId }) => partyId,
      eachGroup: remindClient,
    },
  ];
}
