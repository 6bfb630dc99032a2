import { useTranslation } from 'react-i18next';
import { addMonths } from '#domain/dates.js';
import { useAddress } from '@/components';
import { useFormat } from '@/store';

const MONTHS_BACK = { all: 0, year: 12, quarter: 3 };

// How far back a list goes: the date that it starts from, its name, and the menu rows or pills that choose another.
export function usePeriod() {
  const { t } = useTranslation('proposals');
  const [{ today }, [{ period }, change]] = [useFormat(), useAddress()];
  const [value, onChange] = [MONTHS_BACK[period] ? period : 'all', (name) => change({ period: name })];
  const labelOf = (name) => t(`pipeline.period.${name}`);
  const options = Object.keys(MONTHS_BACK).map((name) => ({ value: name, label: labelOf(name) }));
  return {
    pills: { label: t('reporting:period'), options, value, onChange, inAddress: false },
    label: labelOf(value),
    choices: Object.keys(MONTHS_BACK).map((name) => ({
      icon: name === value ? 'checkmark' : 'calendar-outline',
      label: labelOf(name),
      onPress: () => onChange(name),
    })),
    from: MONTHS_BACK[value] ? addMonths(today(), -MONTHS_BACK[value]) : '',
  };
}
