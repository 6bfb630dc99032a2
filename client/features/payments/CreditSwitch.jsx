import { useTranslation } from 'react-i18next';
import { SwitchInput } from '@/components';
import { useCan, useFormat } from '@/store';
import { useCredit } from './queries';

// Offered while an invoice is being sent, so that the client is asked only for what is left.
export function CreditSwitch({ draft, choices, onChange }) {
  const { t } = useTranslation('payments');
  const [can, { money }] = [useCan(), useFormat()];
  const credit = useCredit(draft.type === 'salesInvoice' && can('invoices') ? draft.partyId : null).data?.credit;
  if (!credit) return null;
  return (
    <SwitchInput
      label={t('credit.use', { amount: money(credit) })}
      help={t('credit.useHelp')}
      value={choices.applyCredit}
      onChange={(applyCredit) => onChange({ ...choices, applyCredit })}
    />
  );
}
