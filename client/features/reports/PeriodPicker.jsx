import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalendarDate } from '#domain/dates.js';
import { followsCalendar, REPORT_PERIODS } from '#domain/periods.js';
import { periodText } from '#domain/reportTable.js';
import { DateInput, SelectInput, useAddress } from '@/components';
import { useFormat, useMe } from '@/store';

function stateIn({ period, from, to }, initial) {
  if (Object.keys(REPORT_PERIODS).includes(period)) return { choice: period };
  const custom = pickBy({ from, to }, (date) => isCalendarDate(date));
  return custom.from || custom.to ? { choice: 'custom', custom } : { choice: initial };
}

// Spread `picker` on a PeriodPicker. `period` is { from, to }, either of which may be missing.
// The address keeps a named period as `period`, and any other as `from` and `to`.
export function usePeriod(initial = 'last12Months') {
  const [{ today }, { workspace }, [address, change]] = [useFormat(), useMe(), useAddress()];
  const [{ choice, custom }, setState] = useState(() => stateIn(address, initial));
  function keep(state) {
    setState(state);
    change({ period: !state.custom && state.choice, from: state.custom?.from, to: state.custom?.to });
  }
  const period = custom ?? REPORT_PERIODS[choice](today(), workspace);
  function choose(next) {
    const dates = period.from ? period : REPORT_PERIODS.thisMonth(today());
    keep({ choice: next, custom: next === 'custom' ? dates : undefined });
  }
  const setDates = (dates) => keep({ choice, custom: { ...period, ...dates } });
  return { period, picker: { choice, period, choose, setDates } };
}

export function PeriodPicker({ choice, period, choose, setDates }) {
  const { t } = useTranslation('reporting');
  const [{ locale, today }, { workspace }] = [useFormat(), useMe()];
  const describe = (dates) => (dates.from ? periodText(dates, locale, t) : undefined);
  const options = [
    ...Object.entries(REPORT_PERIODS).map(([value, datesOn]) => ({
      value,
      label: t(`periods.${value}`, { context: followsCalendar(workspace) ? undefined : 'fiscal' }),
      detail: describe(datesOn(today(), workspace)),
    })),
    { value: 'custom', label: t('periods.custom') },
  ];
  return (
    <View className="gap-3">
      <SelectInput label={t('period')} options={options} value={choice} onChange={choose} />
      {choice === 'custom' ? (
        <View className="flex-row flex-wrap gap-3">
          {['from', 'to'].map((end) => (
            <DateInput
              key={end}
              label={t(end)}
              value={period[end]}
              onChange={(date) => setDates({ [end]: date || undefined })}
              error={end === 'to' && period.to < period.from ? t('reports:endsBeforeStart') : undefined}
              className="min-w-40 flex-1"
            />
          ))}
        </View>
      ) : null}
    </View>
  );
}
