import { useTranslation } from 'react-i18next';
import { OVERDUE_TONES, TONE_EVENTS } from '#domain/reminders.js';
import { stepOptionsSchema } from '#domain/schemas/mail.js';
import { templateId } from '#domain/templates.js';
import { ChoiceField, DecimalField, FormSheet, MenuRow, MoneyField, Text } from '@/components';
import { useCan, useMe } from '@/store';

export function StepOptionsSheet({ step, onSave, ...sheet }) {
  const { t } = useTranslation('delivery');
  const [can, { workspace }] = [useCan(), useMe()];
  const tones = OVERDUE_TONES.map((value) => ({ value, label: t(`tone.${value}`) }));
  const wordingOf = (tone) =>
    `/templates/${templateId({ event: TONE_EVENTS[tone], language: workspace.defaultLanguage })}`;
  return (
    <FormSheet {...sheet} schema={stepOptionsSchema} initialValues={step} onSubmit={onSave}>
      {({ values }) => (
        <>
          <ChoiceField name="tone" label={t('tone.title')} options={tones} />
          {can('templates') ? (
            <MenuRow icon="create-outline" label={t('reminders.wording')} href={wordingOf(values.tone)} />
          ) : null}
          <MoneyField name="feeAmount" label={t('fee.amount')} />
          <DecimalField name="feePercent" label={t('fee.percent')} suffix="%" />
          <DecimalField name="interestRate" label={t('fee.interest')} suffix="%" />
          <Text variant="detail">{t('fee.help')}</Text>
        </>
      )}
    </FormSheet>
  );
}
