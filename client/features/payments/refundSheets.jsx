import { useTranslation } from 'react-i18next';
import { creditRefundSchema, HAND_METHODS, refundSchema } from '#domain/schemas/payments.js';
import { ChoiceField, DateField, FormSheet, MoneyField, SelectField, Text, TextField } from '@/components';
import { BankAmountField } from '@/features/currencies/facts';
import { toast, useFormat } from '@/store';
import { byHand, MethodFields } from './fields';
import { useCredit, usePayment, usePaymentAction, usePaymentOptions, useRefundCredit } from './queries';
import { useMethodName } from './rows';

const BY_HAND = 'byHand';

// `route` is BY_HAND, or the id of the online payment through which the money goes back.
const prepare = ({ route, amount, note, ...hand }) => ({
  amount,
  note,
  ...(route === BY_HAND ? hand : { paymentId: route }),
});

// Money usually goes back the way that it came.
const wayBack = (options, { method, bankAccountId } = {}) => ({
  ...byHand(options),
  ...(HAND_METHODS.includes(method) && { method, bankAccountId }),
});

function RefundForm({ side, most, routes, help, rateHelp, send, initialValues, ...form }) {
  const { t } = useTranslation('payments');
  const { money, today, currency } = useFormat();
  const options = [...routes, { value: BY_HAND, label: t('refund.byHand') }];
  const RouteField = options.length > 2 ? SelectField : ChoiceField;
  const mostThrough = (route) => Math.min(most, routes.find(({ value }) => value === route)?.most ?? most);

  async function submit(value) {
    const refund = await send({ ...value, currency });
    if (!refund.warnings) toast(t('refund.done', { amount: money(refund.amount) }));
  }
  return (
    <FormSheet
      {...form}
      danger={routes.length > 0}
      submitLabel={t(routes.length ? 'refund.confirm' : 'refund.record')}
      initialValues={{ ...initialValues, date: today() }}
      prepare={prepare}
      validate={({ amount }) => ({ amount: amount === undefined && t('validation:required') })}
      onSubmit={submit}
    >
      {({ values }) => (
        <>
          <MoneyField
            name="amount"
            label={t('amount')}
            help={t('refund.most', { amount: money(mostThrough(values.route)) })}
          />
          {routes.length ? (
            <RouteField
              name="route"
              label={t('refund.route')}
              options={options}
              help={values.route === BY_HAND ? t('refund.notTheProviders') : undefined}
            />
          ) : null}
          {values.route === BY_HAND ? (
            <BankAmountField side={side === 'sales' ? 'purchases' : 'sales'} help={rateHelp} />
          ) : null}
          {values.route === BY_HAND ? <MethodFields /> : null}
          {values.route === BY_HAND ? <DateField name="date" label={t('date')} /> : null}
          <TextField name="note" label={t('note')} />
          <Text variant="detail">{`${t(values.route === BY_HAND ? 'refund.handHelp' : 'refund.onlineHelp')} ${help}`}</Text>
        </>
      )}
    </FormSheet>
  );
}

// Both sheets are mounted only while open. `amount` is a suggestion, and `handFirst` is for a refund that failed online.
export function PaymentRefundSheet({ paymentId, amount = Infinity, handFirst, onClose }) {
  const { t } = useTranslation('payments');
  const [payment, options, act, methodName] = [
    usePayment(paymentId).data,
    usePaymentOptions(),
    usePaymentAction(),
    useMethodName(),
  ];
  if (!payment || options.isLoading) return null;
  const routes = payment.providerRef ? [{ value: payment.id, label: methodName(payment) }] : [];
  return (
    <RefundForm
      {...{ routes, onClose }}
      title={t('refund.title')}
      help={payment.number ? t('refund.reopens', { number: payment.number }) : t('refund.ofCredit')}
      rateHelp={t('currencies:orAsItCame')}
      side={payment.side}
      schema={refundSchema}
      most={payment.refundable}
      initialValues={{
        ...wayBack(options.data, payment),
        amount: Math.min(amount, payment.refundable),
        route: (!handFirst && routes[0]?.value) || BY_HAND,
      }}
      send={(refund) => act.run(payment.id, 'refunds', refund)}
    />
  );
}

export function CreditRefundSheet({
  partyId,
  side = 'sales',
  paymentId,
  paidBy,
  amount = Infinity,
  handFirst,
  onClose,
}) {
  const { t } = useTranslation('payments');
  const [query, options, refundCredit] = [useCredit(partyId, side), usePaymentOptions(), useRefundCredit()];
  const [{ date, money }, methodName] = [useFormat(), useMethodName()];
  if (!query.data || options.isLoading) return null;
  const { credit, payments } = query.data;
  const routes = payments.map((payment) => ({
    value: payment.id,
    most: payment.refundable,
    label: `${methodName(payment)} · ${payment.number}`,
    detail: `${date(payment.date)} · ${money(payment.refundable)}`,
  }));
  const wanted = Math.min(amount, credit);
  const through =
    payments.find(({ id }) => id === paymentId) ?? payments.find(({ refundable }) => refundable >= wanted);
  return (
    <RefundForm
      {...{ routes, onClose }}
      title={t(`credit.refund.${side}`)}
      help={t('refund.keepsInvoices')}
      rateHelp={t('currencies:orAsCreditIsHeld')}
      side={side}
      schema={creditRefundSchema}
      most={credit}
      initialValues={{
        ...wayBack(options.data, paidBy),
        amount: wanted,
        route: (!handFirst && through?.id) || BY_HAND,
      }}
      send={(refund) => refundCredit.run(partyId, { ...refund, side })}
    />
  );
}
