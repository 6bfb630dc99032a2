import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isCalendarDate } from '#domain/dates.js';
import {
  anchorOf,
  billedDays,
  FREQUENCIES,
  periodAfter,
  RECURRING_MODES,
  SERVICE_PERIODS,
} from '#domain/recurrence.js';
import { newRecurringSchema, recurringSchema } from '#domain/schemas/recurring.js';
import {
  ChoiceField,
  DateField,
  FormScreen,
  goBack,
  MoreOptions,
  Section,
  SelectField,
  Text,
  TextField,
  useForm,
} from '@/components';
import { CurrencyFields, InFormCurrency } from '@/features/currencies/CurrencyFields';
import { useCan, useFormat } from '@/store';
import { useTermsOptions } from '../documents/editor/DateFields';
import { LinesField } from '../documents/editor/LinesField';
import { LINE_MERGERS } from '../documents/editor/lineValues';
import { PartyField } from '../documents/editor/PartyField';
import { withLineInputs } from '../documents/editor/values';
import { WarehouseField } from '../documents/editor/WarehouseField';
import { AskIfSecond } from './AskIfSecond';
import { PeriodHint } from './PeriodHint';
import { useSaveSchedule } from './queries';

const INVOICE = { type: 'salesInvoice' };
const DATES_SHOWN = 4;

function upcomingDates(values) {
  const { frequency, nextDate, endDate } = values;
  const anchorDate = anchorOf(values);
  const dates = [nextDate];
  while (dates.length < DATES_SHOWN) dates.push(periodAfter({ frequency, anchorDate }, dates.at(-1)));
  return dates.filter((date) => !endDate || date <= endDate);
}

function Timing() {
  const { t } = useTranslation('recurring');
  const [{ values }, { unbrokenDate }] = [useForm(), useFormat()];
  const optionsOf = (group, names) => names.map((value) => ({ value, label: t(`${group}.${value}`) }));
  const terms = [{ value: null, label: t('usualTerms') }, ...useTermsOptions(values.paymentTerms)];
  const maySend = useCan()('invoices', 'edit');
  return (
    <Section title={t('schedule')}>
      <SelectField
        name="frequency"
        label={t('repeats')}
        icon="repeat-outline"
        options={optionsOf('frequency', Object.keys(FREQUENCIES))}
      />
      <View className="flex-row flex-wrap gap-3">
        <DateField name="nextDate" label={t('nextDate')} className="min-w-40 flex-1" />
        <DateField clearable name="endDate" label={t('endDate')} className="min-w-40 flex-1" />
      </View>
      {isCalendarDate(values.nextDate) ? (
        <Text variant="detail">{t('upcoming', { dates: upcomingDates(values).map(unbrokenDate).join(' · ') })}</Text>
      ) : null}
      {maySend ? (
        <ChoiceField
          name="mode"
          label={t('mode.label')}
          help={t(`mode.help.${values.mode}`)}
          options={optionsOf('mode', RECURRING_MODES)}
        />
      ) : null}
      <SelectField name="paymentTerms" label={t('documents:terms.label')} options={terms} />
    </Section>
  );
}

function Supply() {
  const { t } = useTranslation('recurring');
  const [{ values }, { date }] = [useForm(), useFormat()];
  const { servicePeriod, nextDate, deliveryAddress } = values;
  const options = [null, ...SERVICE_PERIODS].map((value) => ({ value, label: t(`service.${value ?? 'none'}`) }));
  const days =
    servicePeriod && isCalendarDate(nextDate) && billedDays({ ...values, anchorDate: anchorOf(values) }, nextDate);
  return (
    <MoreOptions isUsed={Boolean(servicePeriod || deliveryAddress)} title={t('country:supply.add')}>
      <SelectField
        name="servicePeriod"
        label={t('service.label')}
        help={days ? t('service.next', { from: date(days.serviceFrom), to: date(days.serviceTo) }) : undefined}
        options={options}
      />
      <TextField name="deliveryAddress" label={t('letterhead:deliveryAddress')} multiline rows={2} />
    </MoreOptions>
  );
}

export function ScheduleForm({ schedule, initialValues, draftKey }) {
  const { t } = useTranslation('recurring');
  const saveSchedule = useSaveSchedule();
  async function submit(value) {
    const { id } = await saveSchedule.run({ ...value, id: schedule?.id });
    if (schedule) goBack(`/recurring/${id}`);
    else router.replace(`/recurring/${id}`);
  }
  return (
    <FormScreen
      title={t(schedule ? 'one' : 'new')}
      back="/recurring"
      schema={schedule ? recurringSchema : newRecurringSchema}
      prepare={withLineInputs}
      mergers={LINE_MERGERS}
      version={schedule?.version}
      clockFields={['nextDate']}
      onSubmit={submit}
      {...{ initialValues, draftKey }}
    >
      <PartyField type={INVOICE.type} />
      {schedule ? null : <AskIfSecond />}
      <Timing />
      <InFormCurrency>
        <CurrencyFields help={t('currencies:recurringRate')} />
        <LinesField document={INVOICE} />
      </InFormCurrency>
      <PeriodHint />
      <Supply />
      <WarehouseField />
      <TextField name="orderReference" label={t('documents:orderReference.sales')} kind="code" />
      <TextField name="notes" label={t('documents:notes')} help={t('documents:notesHelp')} multiline rows={2} />
    </FormScreen>
  );
}
