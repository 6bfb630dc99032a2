import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PAYMENT_METHODS } from '#domain/schemas/payments.js';
import {
  Button,
  DateInput,
  IconButton,
  ListScreen,
  PickerInput,
  SelectInput,
  Sheet,
  useSearch,
  useSheet,
  useSorting,
  useAddress,
} from '@/components';
import { useParties, useParty } from '@/features/documents/queries';
import { useCan } from '@/store';
import { usePayments } from './queries';
import { PaymentRow } from './rows';
import { usePaymentTable } from './usePaymentTable';

const VIEWS = {
  sales: { side: 'sales' },
  purchases: { side: 'purchases' },
  pending: { status: 'pending' },
  failed: { status: 'failed' },
  reversed: { status: 'reversed' },
};

function FilterSheet({ filters, onChange, partyName, ...sheet }) {
  const { t } = useTranslation('payments');
  const bind = (name) => ({
    label: t(`filters.${name}`),
    value: filters[name] ?? null,
    onChange: (value) => onChange({ ...filters, [name]: value }),
  });
  const methods = [
    { value: null, label: t('all') },
    ...PAYMENT_METHODS.map((value) => ({ value, label: t(`terms:method.${value}`) })),
  ];
  const footer = (
    <>
      <Button title={t('done')} onPress={sheet.onClose} />
      <Button variant="secondary" title={t('clear')} onPress={() => onChange({})} />
    </>
  );
  return (
    <Sheet {...sheet} title={t('filters.title')} footer={footer}>
      <PickerInput {...bind('partyId')} valueLabel={partyName} useOptions={useParties} noneLabel={t('all')} />
      <SelectInput {...bind('method')} options={methods} />
      <DateInput clearable {...bind('from')} />
      <DateInput clearable {...bind('to')} />
    </Sheet>
  );
}

export function PaymentListScreen() {
  const { t } = useTranslation('payments');
  const [{ side = '', partyId, method, from, to }, changeAddress] = useAddress();
  const [can, sheet, { search, q }] = [useCan(), useSheet(), useSearch()];
  const [view, setView] = useState(side);
  const filters = { partyId, method, from, to };
  const setFilters = (next) => changeAddress({ partyId: null, method: null, from: null, to: null, ...next });
  const partyName = useParty(filters.partyId).data?.name;
  const filterCount = Object.values(filters).filter(Boolean).length;

  const sides = can('invoices') && can('purchases') ? ['sales', 'purchases'] : [];
  const options = [
    { value: '', label: t('all') },
    ...sides.map((value) => ({ value, label: t(`terms:side.${value}`) })),
    ...['pending', 'failed', 'reversed'].map((value) => ({ value, label: t(`terms:paymentState.${value}`) })),
  ];
  const asked = { q, ...filters, ...VIEWS[view] };
  const href = `/payments/new?side=${VIEWS[view]?.side ?? ''}${filters.partyId ? `&partyId=${filters.partyId}` : ''}`;
  return (
    <ListScreen
      title={t('title')}
      subtitle={partyName}
      query={usePayments({ ...asked, ...useSorting() })}
      {...usePaymentTable(asked)}
      search={search}
      pills={{ options, value: view, onChange: setView }}
      filtered={Boolean(q || view || filterCount)}
      actions={
        <IconButton icon="options-outline" label={t('filters.title')} count={filterCount} onPress={sheet.show} />
      }
      create={(can('invoices', 'edit') || can('purchases', 'edit')) && { label: t('record.title'), href }}
      empty={{ icon: 'cash-outline', title: t('empty') }}
      renderItem={(payment) => <PaymentRow payment={payment} />}
    >
      <FilterSheet {...sheet.props} filters={filters} onChange={setFilters} partyName={partyName} />
    </ListScreen>
  );
}
