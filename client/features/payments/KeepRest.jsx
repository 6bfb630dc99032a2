import { useTranslation } from 'react-i18next';
import { confirm, Notice, useAskFirst, useForm } from '@/components';
import { useFormat } from '@/store';

// The way on from an amount above what is `due`: it submits the form with the intent `keepRest`. A plain save asks for it.
export function KeepRest({ due }) {
  const { t } = useTranslation('payments');
  const [{ values, submit, isInDoubt, attempts }, { money }] = [useForm(), useFormat()];
  // A plain payment whose answer was lost may be why less is due now, and must not be sent again as a receipt.
  const mayBePaid = isInDoubt && !Object.keys(attempts).some((target) => target.endsWith('/receipts'));
  const amount = values.amount > due && !mayBePaid ? money(values.amount - due) : null;
  const [message, label] = [t('rest.offer', { amount }), t('rest.keep', { amount })];
  async function offer(form, intent) {
    if (!amount || isInDoubt || intent === 'keepRest') return true;
    if (await confirm({ title: t('rest.ask'), message, confirmLabel: label })) await submit('keepRest');
    return false;
  }
  useAskFirst(offer, { early: true });
  if (!amount) return null;
  return (
    <Notice
      icon="wallet-outline"
      message={message}
      action={{ label, writes: true, onPress: () => submit('keepRest') }}
    />
  );
}
