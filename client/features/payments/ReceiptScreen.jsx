import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AREA_OF_SIDE } from '#domain/documents.js';
import { spreadOver } from '#domain/ledger.js';
import { sumOf } from '#domain/money.js';
import { receiptSchema, SIDES } from '#domain/schemas/payments.js';
import {
  Checkbox,
  ChoiceField,
  FormScreen,
  goBack,
  ListRow,
  MoneyField,
  Notice,
  PickerField,
  QueryScreen,
  QueryState,
  Section,
  useForm,
} from '@/components';
import { useParties, useParty } from '@/features/documents/queries';
import { toast, useCan, useFormat } from '@/store';
import { byHand, PaymentDetailFields } from './fields';
import { usePaymentOptions, useRecordReceipt, useUnpaidInvoices } from './queries';
import { useOnItsWay } from './rows';

const useCustomers = (filters) => useParties({ ...filters, kind: 'customer' });
const useSuppliers = (filters) => useParties({ ...filters, kind: 'supplier' });
const PARTY_HOOKS = { sales: useCustomers, purchases: useSuppliers };

// With nothing ticked, the amount fills the oldest invoices first.
function Spread({ invoices }) {
  const { t } = useTranslation('payments');
  const [{ values, setValue }, { date, money }, onItsWay] = [useForm(), useFormat(), useOnItsWay()];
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
      <Section title={t('receipt.goesTo')}>
        <View className="gap-2">
          {invoices.map(({ id, number, dueDate, balance, payable }) => (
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
              subtitle={t('dueOn', { date: date(dueDate) })}
              detail={onItsWay({ balance, payable })}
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

// An invoice that was settled meanwhile has no row left to untick. A save that may have gone through is left as it was.
function useOnlyUnpaidTicks({ data, isFetching }) {
  const { values, setValue, busy, isInDoubt } = useForm();
  useEffect(() => {
    if (!data || isFetching || busy || isInDoubt) return;
    const unpaid = values.documentIds.filter((ticked) => data.items.some(({ id }) => id === ticked));
    if (unpaid.length < values.documentIds.length) setValue('documentIds', unpaid);
  }, [data, isFetching, busy, isInDoubt, values.documentIds, setValue]);
}

function ReceiptFields({ sides }) {
  const { t } = useTranslation('payments');
  const { values, setValue } = useForm();
  const { side, partyId } = values;
  const [party, invoices] = [useParty(partyId).data, useUnpaidInvoices(partyId, side)];
  useOnlyUnpaidTicks(invoices);
  function startOver(changes) {
    Object.entries({ documentIds: [], partyId: null, ...changes }).forEach(([name, value]) => setValue(name, value));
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
          {({ items }) => (items.length ? <Spread invoices={items} /> : <Notice message={t('nothingUnpaid')} />)}
        </QueryState>
      ) : null}
    </>
  );
}

export function ReceiptScreen() {
  const { t } = useTranslation('payments');
  const [params, can, { today, money }] = [useLocalSearchParams(), useCan(), useFormat()];
  const [options, record] = [usePaymentOptions(), useRecordReceipt()];
  const sides = SIDES.filter((side) => can(AREA_OF_SIDE[side], 'edit'));
  const side = sides.includes(params.side) ? params.side : (sides[0] ?? 'sales');

  async function submit(receipt) {
    const { amount, payments } = await record.run(receipt);
    toast(t('receipt.done', { amount: money(amount), count: payments.length }));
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
          initialValues={{ side, partyId: params.partyId ?? null, documentIds: [], date: today(), ...byHand(data) }}
          draftKey={`receipt:${side}:${params.partyId ?? ''}`}
          clockFields={['date']}
          onSubmit={submit}
        >
          <ReceiptFields sides={sides} />
        </FormScreen>
      )}
    </QueryScreen>
  );
}
