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
import { useParties, useParty } from '@/features/documents/queries';
import { toast, useCan, useFormat } from '@/store';
import { linkedMoney } from '@/features/documents/linkedMoney';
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
function Advance({ onShown }) {
  const { t } = useTranslation('payments');
  useEffect(() => {
    onShown(true);
    return () => onShown(false);
  }, [onShown]);
  return (
    <>
      <MoneyField name="amount" label={t('amount')} help={t('advance.help')} />
      <PaymentDetailFields invoices={[]} />
    </>
  );
}

function ReceiptFields({ sides, onAdvance }) {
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
          {({ items }) => (
            <>
              {items.length ? <SwitchField name="inAdvance" label={t('advance.switch')} /> : null}
              {items.length && !values.inAdvance ? <Spread invoices={items} /> : <Advance onShown={onAdvance} />}
            </>
          )}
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
    const { amount, kept, payments } = await record.run({ ...receipt, ...placing });
    toast(
      kept
        ? t('rest.kept', { amount: money(kept) })
        : t('receipt.done', { amount: money(amount), count: payments.length }),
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
