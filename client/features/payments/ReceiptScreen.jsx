import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { HAND_METHODS, receiptSchema, SIDES } from '#domain/schemas/payments.js';
import {
  ChoiceField,
  FormScreen,
  goBack,
  MoneyField,
  PickerField,
  QueryScreen,
  QueryState,
  SwitchField,
  useForm,
} from '@/components';
import { sameFigure } from '@/features/currencies/terms';
import { useParties, useParty } from '@/features/documents/queries';
import { linkedMoney } from '@/features/documents/linkedMoney';
import { BankAmountField } from '@/features/currencies/facts';
import { InCurrency, toast, useCan, useFormat } from '@/store';
import { byHand, PaymentDetailFields } from './fields';
import { usePaymentOptions, useRecordReceipt, useUnpaidInvoices } from './queries';
import { Spread } from './ReceiptSpread';

const useCustomers = (filters) => useParties({ ...filters, kind: 'customer' });
const useSuppliers = (filters) => useParties({ ...filters, kind: 'supplier' });
const PARTY_HOOKS = { sales: useCustomers, purchases: useSuppliers };

// An invoice that was settled meanwhile has no row left to untick. A save that may have gone through is left as it was.
function useOnlyUnpaidTicks({ data, isFetching }) {
  const { values, setValue, busy, isInDoubt } = useForm();
  useEffect(() => {
    if (!data || isFetching || busy || isInDoubt) return;
    const unpaid = values.documentIds.filter((ticked) => data.items.some(({ id }) => id === ticked));
    if (unpaid.length < values.documentIds.length) setValue('documentIds', unpaid);
  }, [data, isFetching, busy, isInDoubt, values.documentIds, setValue]);
}

// `onShown` hears whether the screen says that all of the money is kept.
function Advance({ side, onShown }) {
  const { t } = useTranslation('payments');
  useEffect(() => {
    onShown(true);
    return () => onShown(false);
  }, [onShown]);
  return (
    <>
      <MoneyField name="amount" label={t('amount')} help={t('advance.help')} />
      <BankAmountField side={side} />
      <PaymentDetailFields invoices={[]} />
    </>
  );
}

// One sum is in one currency: that of the party's oldest unpaid invoice or else their own, unless another is chosen.
function Placing({ party, invoices, onAdvance }) {
  const { t } = useTranslation('payments');
  const [{ values, setValue }, { base }] = [useForm(), useFormat()];
  const currencies = [...new Set([...invoices.map((it) => it.currency), party?.currency ?? base])];
  const currency = currencies.includes(values.currency) ? values.currency : currencies[0];
  const isPlain = currencies.length === 1 && currency === base;
  useEffect(() => {
    if (isPlain || values.currency === currency) return;
    setValue('amount', sameFigure(values.amount, values.currency ?? base, currency));
    setValue('currency', currency);
  }, [isPlain, values.currency, values.amount, base, currency, setValue]);
  function choose(next) {
    const changes = { currency: next, documentIds: [], amount: undefined, baseAmount: null };
    Object.entries(changes).forEach(([name, value]) => setValue(name, value));
  }
  const own = invoices.filter((it) => it.currency === currency);
  const options = currencies.map((value) => ({ value, label: value }));
  return (
    <InCurrency currency={currency}>
      {options.length > 1 ? (
        <ChoiceField name="currency" label={t('currencies:currency')} options={options} onChange={choose} />
      ) : null}
      {own.length ? <SwitchField name="inAdvance" label={t('advance.switch')} /> : null}
      {own.length && !values.inAdvance ? <Spread invoices={own} /> : <Advance side={values.side} onShown={onAdvance} />}
    </InCurrency>
  );
}

function ReceiptFields({ sides, onAdvance }) {
  const { t } = useTranslation('payments');
  const { values, setValue } = useForm();
  const { side, partyId } = values;
  const [party, invoices] = [useParty(partyId).data, useUnpaidInvoices(partyId, side)];
  useOnlyUnpaidTicks(invoices);
  function startOver(changes) {
    Object.entries({ documentIds: [], partyId: null, currency: null, baseAmount: null, ...changes }).forEach(
      ([name, value]) => setValue(name, value),
    );
  }
  const options = sides.map((value) => ({ value, label: t(`terms:side.${value}`) }));
  return (
    <>
      {sides.length > 1 ? (
        <ChoiceField
          hideLabel
          name="side"
          label={t('direction')}
          options={options}
          onChange={(it) => startOver({ side: it })}
        />
      ) : null}
      <PickerField
        key={side}
        name="partyId"
        label={t(`party.${side}`)}
        valueLabel={party?.name}
        useOptions={PARTY_HOOKS[side]}
        onChange={(id) => startOver({ partyId: id })}
      />
      {partyId ? (
        <QueryState query={invoices} rows={2}>
          {({ items }) => <Placing party={party} invoices={items} onAdvance={onAdvance} />}
        </QueryState>
      ) : null}
    </>
  );
}

export function ReceiptScreen() {
  const { t } = useTranslation('payments');
  const [params, can, { today, money }] = [useLocalSearchParams(), useCan(), useFormat()];
  const [options, record] = [usePaymentOptions(), useRecordReceipt()];
  const [inAdvance, setInAdvance] = useState(false);
  const sides = SIDES.filter((side) => can(AREA_OF_SIDE[side], 'edit'));
  const side = sides.includes(params.side) ? params.side : (sides[0] ?? 'sales');

  async function submit(receipt, { intent }) {
    const placing = inAdvance ? { inAdvance, documentIds: [] } : { keepRest: intent === 'keepRest' };
    const { amount, currency, kept, payments } = await record.run({ ...receipt, ...placing });
    toast(
      kept
        ? t('rest.kept', { amount: money(kept, currency) })
        : t('receipt.done', { amount: money(amount, currency), count: payments.length }),
    );
    goBack('/payments');
  }
  return (
    <QueryScreen query={options} title={t('record.title')} back="/payments">
      {(data) => (
        <FormScreen
          title={t('record.title')}
          back="/payments"
          submitLabel={t('record.save')}
          schema={receiptSchema}
          initialValues={{
            side,
            partyId: params.partyId ?? null,
            documentIds: [],
            date: today(),
            ...byHand(
              data,
              HAND_METHODS.find((it) => it === params.method),
            ),
            ...linkedMoney(params, 'amount'),
          }}
          draftKey={`receipt:${side}:${params.partyId ?? ''}${params.amount ?? ''}`}
          clockFields={['date']}
          onSubmit={submit}
        >
          <ReceiptFields sides={sides} onAdvance={setInAdvance} />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
