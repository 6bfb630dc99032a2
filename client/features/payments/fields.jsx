import { useTranslation } from 'react-i18next';
import { HAND_METHODS } from '#domain/schemas/payments.js';
import { ChoiceField, DateField, SelectField, TextField, useAskFirst, useForm } from '@/components';
import { useDateQuestions } from '@/features/dates/useDateQuestions';
import { usePaymentOptions } from './queries';

export const accountOptions = (bankAccounts, noneLabel) => [
  { value: null, label: noneLabel },
  ...bankAccounts.map(({ id, name }) => ({ value: id, label: name })),
];

// The first values of a form about money that moves by hand.
export const byHand = (options, method = 'bank') => ({
  method,
  bankAccountId: options?.usualAccounts[method] ?? null,
  note: '',
});

export function AccountField() {
  const { t } = useTranslation('payments');
  const bankAccounts = usePaymentOptions().data?.bankAccounts;
  if (!bankAccounts?.length) return null;
  return <SelectField name="bankAccountId" label={t('account')} options={accountOptions(bankAccounts, t('none'))} />;
}

// Choosing a method also chooses the account that it usually goes to.
export function MethodFields() {
  const { t } = useTranslation('payments');
  const [{ setValue }, options] = [useForm(), usePaymentOptions().data];
  function choose(method) {
    setValue('method', method);
    setValue('bankAccountId', byHand(options, method).bankAccountId);
  }
  const methods = HAND_METHODS.map((value) => ({ value, label: t(`terms:method.${value}`) }));
  return (
    <>
      <ChoiceField name="method" label={t('method')} options={methods} onChange={choose} />
      <AccountField />
    </>
  );
}

// `invoices` are those that the payment goes to.
export function PaymentDetailFields({ invoices }) {
  const { t } = useTranslation('payments');
  const { askPaymentDate } = useDateQuestions();
  useAskFirst(async ({ values, setValue }) => {
    const date = await askPaymentDate(values.date, invoices);
    if (date) setValue('date', date);
    return date !== null;
  });
  return (
    <>
      <MethodFields />
      <DateField name="date" label={t('date')} />
      <TextField name="reference" kind="code" label={t('reference')} />
      <TextField name="note" label={t('note')} />
    </>
  );
}
