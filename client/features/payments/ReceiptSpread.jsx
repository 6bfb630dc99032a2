import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spreadOver } from '#domain/ledger.js';
import { sumOf } from '#domain/money.js';
import { Checkbox, ListRow, MoneyField, Section, useForm } from '@/components';
import { BankAmountField } from '@/features/currencies/facts';
import { useDueText } from '@/features/documents/useDueText';
import { useFormat } from '@/store';
import { PaymentDetailFields } from './fields';
import { KeepRest } from './KeepRest';
import { useOnItsWay } from './rows';

// With nothing ticked, the amount fills the oldest invoices first.
export function Spread({ invoices }) {
  const { t } = useTranslation('payments');
  const [{ values, setValue }, { money }, onItsWay] = [useForm(), useFormat(), useOnItsWay()];
  const dueText = useDueText();
  const chosenOf = (ids) => invoices.filter(({ id }) => ids.includes(id));
  const candidates = values.documentIds.length ? chosenOf(values.documentIds) : invoices;
  const shares = spreadOver(candidates, values.amount ?? 0);

  function tick(id, isOn) {
    const ids = isOn ? [...values.documentIds, id] : values.documentIds.filter((other) => other !== id);
    // The amount follows the ticks until someone types another.
    if (!values.amount || values.amount === sumOf(chosenOf(values.documentIds), 'balance')) {
      setValue('amount', sumOf(chosenOf(ids), 'balance') || undefined);
    }
    setValue('documentIds', ids);
  }
  return (
    <>
      <MoneyField
        name="amount"
        label={t('amount')}
        help={t('receipt.help', { amount: money(sumOf(candidates, 'balance')) })}
      />
      <BankAmountField side={values.side} help={t('currencies:orInvoiceRates')} />
      <KeepRest due={sumOf(candidates, 'balance')} />
      <Section title={t('receipt.goesTo')}>
        <View className="gap-2">
          {invoices.map(({ id, number, dueDate, duePart, balance, payable, currency }) => (
            <ListRow
              key={id}
              leading={
                <Checkbox
                  hideLabel
                  className="-mx-2"
                  label={number}
                  value={values.documentIds.includes(id)}
                  onChange={(isOn) => tick(id, isOn)}
                />
              }
              title={number}
              subtitle={dueText({ dueDate, duePart, currency })}
              detail={onItsWay({ balance, payable, currency })}
              amount={shares.find(({ documentId }) => documentId === id)?.amount ?? 0}
              badge={t('receipt.of', { amount: money(balance) })}
            />
          ))}
        </View>
      </Section>
      <PaymentDetailFields invoices={candidates.slice(0, shares.length)} />
    </>
  );
}
