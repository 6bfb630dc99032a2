import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { formatPercent } from '#domain/money.js';
import { stepOf } from '#domain/reminders.js';
import { integer, object } from '#domain/schemas/fields.js';
import {
  Button,
  ChoiceField,
  DecimalField,
  FormSheet,
  IconButton,
  ListRow,
  MenuRow,
  QueryScreen,
  Screen,
  Section,
  SwitchInput,
  Text,
  confirm,
  useSheet,
} from '@/components';
import { NoMailbox } from '@/features/mailbox/NoMailbox';
import { useCan, useFormat, useMe } from '@/store';
import { useReminderSettings, useSaveReminderSettings } from './queries';
import { StepOptionsSheet } from './StepOptionsSheet';

const stepSchema = object({ days: integer(0, LIMITS.reminderDays).required() });

function labelOf(step, t) {
  if (step === 0) return t('steps.on');
  return t(step < 0 ? 'steps.before' : 'steps.after', { count: Math.abs(step) });
}

function summaryOf({ tone, feeAmount, feePercent, interestRate }, t, { money, locale }) {
  const fee = [feeAmount && money(feeAmount), feePercent && formatPercent(feePercent, locale)]
    .filter(Boolean)
    .join(' + ');
  const interest = interestRate && t('fee.interestOf', { rate: formatPercent(interestRate, locale) });
  return [t(`tone.${tone}`), fee && t('fee.of', { fee }), interest].filter(Boolean).join(' · ');
}

function StepSheet({ onAdd, ...sheet }) {
  const { t } = useTranslation('delivery');
  const sides = [
    { value: -1, label: t('steps.beforeDue') },
    { value: 1, label: t('steps.afterDue') },
  ];
  return (
    <FormSheet
      {...sheet}
      title={t('steps.add')}
      schema={stepSchema}
      initialValues={{ days: 7, side: 1 }}
      submitLabel={t('add')}
      onSubmit={({ days }, { values }) => onAdd(days * values.side)}
    >
      <DecimalField name="days" label={t('steps.days')} help={t('steps.daysHelp')} />
      <ChoiceField name="side" hideLabel label={t('steps.title')} options={sides} />
    </FormSheet>
  );
}

function Settings({ settings }) {
  const { t } = useTranslation('delivery');
  const [{ mailAvailable }, can, save, sheet] = [useMe(), useCan(), useSaveReminderSettings(), useSheet()];
  const [{ enabled, steps, stepOptions }, format, editing] = [settings, useFormat(), useSheet()];
  const mayEdit = can('settings', 'edit');

  function turn(on) {
    const change = () => save.run({ enabled: on });
    if (!on) return change();
    return confirm({ title: t('reminders.turnOn'), message: t('reminders.turnOnMeans'), onConfirm: change });
  }
  const removeButton = (step) => (
    <IconButton
      writes
      icon="close"
      label={`${t('remove')}: ${labelOf(step, t)}`}
      disabled={save.busy}
      onPress={() => save.run({ steps: steps.filter((it) => it !== step) })}
    />
  );
  return (
    <Screen title={t('reminders.settings')} back="/more">
      {mailAvailable ? null : <NoMailbox tone="waiting" />}
      <SwitchInput
        writes
        disabled={!mayEdit}
        label={t('reminders.enabled')}
        help={t('reminders.enabledHelp')}
        value={enabled}
        onChange={turn}
      />
      <Section title={t('steps.title')}>
        {steps.map((step) => (
          <ListRow
            key={step}
            icon={step > 0 ? 'alarm-outline' : 'time-outline'}
            title={labelOf(step, t)}
            subtitle={summaryOf(stepOf(settings, step), t, format)}
            onPress={mayEdit && step > 0 ? () => editing.show(stepOf(settings, step)) : undefined}
            trailing={mayEdit && steps.length > 1 ? removeButton(step) : null}
          />
        ))}
        {mayEdit && steps.length < LIMITS.reminderSteps ? (
          <Button writes variant="secondary" icon="add" title={t('steps.add')} onPress={sheet.show} />
        ) : null}
      </Section>
      <Text variant="detail">{t('reminders.rules')}</Text>
      <SwitchInput
        writes
        disabled={!mayEdit}
        label={t('proposals:expiryReminder.label')}
        help={t('proposals:expiryReminder.help')}
        value={settings.remindsOfProposals}
        onChange={(remindsOfProposals) => save.run({ remindsOfProposals })}
      />
      {can('templates') ? <MenuRow icon="create-outline" label={t('reminders.wording')} href="/templates" /> : null}
      {editing.value ? (
        <StepOptionsSheet
          {...editing.props}
          title={labelOf(editing.value.days, t)}
          step={editing.value}
          onSave={(options) =>
            save.run({ stepOptions: [...stepOptions.filter(({ days }) => days !== options.days), options] })
          }
        />
      ) : null}
      <StepSheet {...sheet.props} onAdd={(step) => save.run({ steps: [...steps, step] })} />
    </Screen>
  );
}

export function ReminderSettingsScreen() {
  const { t } = useTranslation('delivery');
  return (
    <QueryScreen query={useReminderSettings()} title={t('reminders.settings')} back="/more">
      {(settings) => <Settings settings={settings} />}
    </QueryScreen>
  );
}
