import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLIENT_ORDERS } from '#domain/schemas/clients.js';
import { Button, ChoiceInput, Pill, SelectInput, Sheet } from '@/components';
import { useCan } from '@/store';
import { ColleagueInput } from './ColleagueField';
import { useTags } from './queries';

const QUIET_DAYS = [30, 90, 180, 365];

function Filters({ filters, onChange }) {
  const { t } = useTranslation('clients');
  const can = useCan();
  const tags = useTags().items ?? [];
  const set = (changes) => onChange({ ...filters, ...changes });
  const orders = CLIENT_ORDERS.filter((order) => order !== 'balance' || can('invoices'));
  return (
    <>
      <ChoiceInput
        label={t('list.sortBy')}
        options={orders.map((value) => ({ value, label: t(`order.${value}`) }))}
        value={filters.sort ?? 'name'}
        onChange={(sort) => set({ sort: sort === 'name' ? undefined : sort })}
      />
      <SelectInput
        icon="pricetag-outline"
        label={t('list.tag')}
        options={[
          { value: '', label: t('all') },
          ...tags.map(({ name, count }) => ({ value: name, label: name, detail: t('list.count', { count }) })),
        ]}
        value={filters.tag}
        onChange={(tag) => set({ tag })}
      />
      <SelectInput
        icon="time-outline"
        label={t('order.lastContact')}
        options={[
          { value: '', label: t('all') },
          ...QUIET_DAYS.map((days) => ({ value: String(days), label: t('list.quietFor', { days }) })),
        ]}
        value={filters.quietDays ?? ''}
        onChange={(quietDays) => set({ quietDays })}
      />
      <ColleagueInput
        label={t('field.owner')}
        noneLabel={t('all')}
        value={filters.owner?.id}
        onPick={(owner) => set({ owner })}
      />
    </>
  );
}

export function ClientFiltersSheet({ filters, onChange, children, ...sheet }) {
  const { t } = useTranslation('clients');
  return (
    <Sheet {...sheet} title={t('list.filters')} footer={<Button title={t('done')} onPress={sheet.onClose} />}>
      <Filters filters={filters} onChange={onChange} />
      {children}
    </Sheet>
  );
}

// What the sheet has set stays in sight, and one tap takes it away.
export function ChosenFilters({ filters, onChange }) {
  const { t } = useTranslation('clients');
  const chosen = [
    ['sort', 'swap-vertical', filters.sort && t(`order.${filters.sort}`)],
    ['tag', 'pricetag-outline', filters.tag],
    ['quietDays', 'time-outline', filters.quietDays && t('list.quietFor', { days: filters.quietDays })],
    ['owner', 'person-outline', filters.owner?.name],
  ].filter(([, , label]) => label);
  if (chosen.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {chosen.map(([name, icon, label]) => (
        <Pill
          key={name}
          {...{ icon, label }}
          trailingIcon="close"
          aria-label={t('form.removeTag', { tag: label })}
          onPress={() => onChange({ ...filters, [name]: undefined })}
        />
      ))}
    </View>
  );
}
