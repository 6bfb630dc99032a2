import { useTranslation } from 'react-i18next';
import { areaOf, isUnpaid } from '#domain/documents.js';
import { paymentSchema } from '#domain/schemas/payments.js';
import { FormSheet, ONE_OF_MANY, Text } from '@/components';
import { useCan, useFormat } from '@/store';
import { byHand, PaymentDetailFields } from './fields';
import { usePaymentOptions, useRecordInFull } from './queries';

const schema = paymentSchema.omit(['amount', 'baseAmount']);

function PayManySheet({ rows, ...sheet }) {
  const { t } = useTranslation('payments');
  const [{ today }, options] = [useFormat(), usePaymentOptions()];
  if (options.isPending) return null;
  return (
    <FormSheet
      {...sheet}
      schema={schema}
      initialValues={{ ...byHand(options.data), date: today() }}
      submitLabel={sheet.title}
    >
      <Text>{t('many.about', { count: rows.length })}</Text>
      <PaymentDetailFields invoices={rows} />
    </FormSheet>
  );
}

export function usePayMany() {
  const { t } = useTranslation('payments');
  const [can, record] = [useCan(), useRecordInFull(ONE_OF_MANY)];
  const { currency: own } = useFormat();

  // What arrived in the bank for an invoice in another currency is known only to the user.
  function whyNot(it) {
    if (!isUnpaid(it)) return t('documents:many.notUnpaid');
    if (!can(areaOf(it), 'edit')) return t('notAllowed');
    return (it.currency ?? own) !== own && t('many.otherCurrency');
  }
  return [
    {
      icon: 'cash-outline',
      label: t('many.record'),
      whyNot,
      Form: PayManySheet,
      each: record.run,
    },
  ];
}
