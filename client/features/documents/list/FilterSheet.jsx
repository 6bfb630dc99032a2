import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, DateInput, PickerInput, Pill, Sheet } from '@/components';
import { useFormat } from '@/store';
import { useParties, useParty } from '../queries';
import { DATE_FILTERS } from './filters';

const without = (filters, name) => Object.fromEntries(Object.entries(filters).filter(([other]) => other !== name));

export function FilterSheet({ value, onChange, ...sheet }) {
  const { t } = useTranslation('documents');
  const party = useParty(value.partyId).data;
  const bind = (name) => ({
    label: t(`filters.${name}`),
    value: value[name] ?? null,
    onChange: (chosen) => onChange(chosen ? { ...value, [name]: chosen } : without(value, name)),
  });
  return (
    <Sheet {...sheet} title={t('filters.title')} footer={<Button title={t('done')} onPress={sheet.onClose} />}>
      <PickerInput {...bind('partyId')} valueLabel={party?.name} useOptions={useParties} noneLabel={t('all')} />
      {DATE_FILTERS.map((name) => (
        <DateInput key={name} clearable {...bind(name)} />
      ))}
    </Sheet>
  );
}

// Each filter that narrows the list is in sight, and goes with one tap.
export function ActiveFilters({ value, onChange }) {
  const { t } = useTranslation('documents');
  const { date } = useFormat();
  const party = useParty(value.partyId).data;
  function labelOf(name) {
    if (DATE_FILTERS.includes(name)) return `${t(`filters.${name}`)} ${date(value[name])}`;
    return (name === 'partyId' && party?.name) || t([`filters.${name}`, 'filters.other']);
  }
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {Object.keys(value).map((name) => (
        <Pill
          key={name}
          label={labelOf(name)}
          aria-label={t('filters.remove', { name: labelOf(name) })}
          trailingIcon="close"
          onPress={() => onChange(without(value, name))}
        />
      ))}
    </View>
  );
}
