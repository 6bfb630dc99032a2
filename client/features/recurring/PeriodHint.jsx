import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '#domain/dates.js';
import { anchorOf, PERIOD_PLACEHOLDERS, periodFiller } from '#domain/recurrence.js';
import { Text, useForm } from '@/components';

export function PeriodHint() {
  const { t, i18n } = useTranslation('recurring');
  const [frequency, nextDate, anchorDate, servicePeriod] = useForm(({ values }) => [
    values.frequency,
    values.nextDate,
    values.anchorDate,
    values.servicePeriod,
  ]);
  if (!isCalendarDate(nextDate)) return null;
  const fill = periodFiller(
    { frequency, servicePeriod, anchorDate: anchorOf({ anchorDate, nextDate }) },
    nextDate,
    i18n.language,
  );
  const examples = PERIOD_PLACEHOLDERS.map((name) => `{${name}} → ${fill(`{${name}}`)}`);
  return <Text variant="detail">{[t('placeholders'), ...examples].join('\n')}</Text>;
}
