import { useTranslation } from 'react-i18next';
import { Notice, useForm } from '@/components';
import { useFormat } from '@/store';

// The way on from an amount above what is `due`: it submits the form with the intent `keepRest`.
export function KeepRest({ due }) {
  const { t } = useTranslation('payments');
  const [{ values, submit, isInDoubt, attempts }, { money }] = [useForm(), useFormat()];
  // A plain payment whose answer was lost may be why less is due now, and must not be sent again as a receipt.
  const mayBePaid = isInDoubt && !Object.keys(attempts).some((target) => target.endsWith('/receipts'));
  if (!(values.amount > due) || mayBePaid) return null;
  const amount = money(values.amount - due);
  return (
    <Notice
      icon="wallet-outline"
      message={t('rest.offer', { amount })}
      action={{ label: t('rest.keep', { amount }), writes: true, onPress: () => submit('keepRest') }}
    />
  );
}
