import { useTranslation } from 'react-i18next';
import { rateText } from '#domain/exchange.js';
import { KeyValue, MoneyField, useForm } from '@/components';
import { useFormat } from '@/store';

// Each draws nothing for what is in the workspace's own currency.

export function DocumentWorth({ document }) {
  const { t } = useTranslation('currencies');
  const { currency, base, locale, baseMoney } = useFormat();
  if (currency === base) return null;
  return (
    <>
      <KeyValue label={t('rate')} value={rateText(document, base, locale)} />
      <KeyValue label={t('totalIn', { currency: base })} value={baseMoney(document.baseTotal)} />
    </>
  );
}

export function PaymentWorth({ payment: { side, providerRef, baseAmount, exchangeGain } }) {
  const { t } = useTranslation('currencies');
  const { currency, base, baseMoney } = useFormat();
  if (currency === base) return null;
  return (
    <>
      <KeyValue label={t(providerRef ? 'atInvoiceRate' : `inBank.${side}`)} value={baseMoney(baseAmount)} />
      <KeyValue
        label={t(exchangeGain > 0 ? 'gain' : 'loss')}
        value={exchangeGain ? baseMoney(Math.abs(exchangeGain)) : null}
      />
    </>
  );
}

// What the bank saw of the form's `amount`. `worthOf(amount)` is what that is in the books, and stands in for a blank.
export function BankAmountField({ side = 'sales', worthOf, help }) {
  const { t } = useTranslation('currencies');
  const { currency, base, baseMoney } = useFormat();
  const [amount, baseAmount] = useForm(({ values }) => [values.amount, values.baseAmount]);
  if (currency === base) return null;
  const worth = amount > 0 ? worthOf?.(amount) : undefined;
  const gain = (side === 'sales' ? 1 : -1) * (baseAmount - worth);
  const outcome = gain ? `${t(gain > 0 ? 'gain' : 'loss')}: ${baseMoney(Math.abs(gain))}` : undefined;
  const ifBlank = worth && !baseAmount ? t('ifBlank', { amount: baseMoney(worth) }) : undefined;
  return (
    <MoneyField
      name="baseAmount"
      currency={base}
      label={t(`inBank.${side}`)}
      help={help ?? outcome ?? ifBlank}
      emptyValue={null}
    />
  );
}
