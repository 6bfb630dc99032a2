import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, daysBetween, isCalendarDate } from '#domain/dates.js';
import { isReturn } from '#domain/documents.js';
import { DateField, SelectInput, useForm } from '@/components';
import { useFormat } from '@/store';
import { dueLabelOf } from '../detail/Summary';

const USUAL_TERMS = [0, 7, 14, 30, 45, 60, 90];

export const termsOf = ({ issueDate, dueDate }) =>
  isCalendarDate(issueDate) && isCalendarDate(dueDate) && dueDate >= issueDate ? daysBetween(issueDate, dueDate) : null;

export function useTermsOptions(current) {
  const { t } = useTranslation('documents');
  const days = [...new Set([...USUAL_TERMS, current ?? 0])].sort((a, b) => a - b);
  return days.map((count) => ({ value: count, label: count ? t('terms.days', { count }) : t('terms.atOnce') }));
}

const datesOf = ({ values: { type, issueDate, dueDate, usualTerms, startedOn }, setValue }) => ({
  type,
  issueDate,
  dueDate,
  usualTerms,
  startedOn,
  setValue,
});

// The terms are the days between the two dates, so each of the three follows the others.
export function DateFields() {
  const { t } = useTranslation('documents');
  const { type, issueDate, dueDate, usualTerms, startedOn, setValue } = useForm(datesOf);
  const terms = termsOf({ issueDate, dueDate });
  const setDue = (from, days) => isCalendarDate(from) && days != null && setValue('dueDate', addDays(from, days));
  function moveIssueDate(date) {
    setValue('issueDate', date);
    setDue(date, terms ?? usualTerms);
  }

  // A new document that was left half-filled on an earlier day is dated today, unless its date was chosen.
  const today = useFormat().today();
  const catchUp = useEffectEvent(() => {
    if (issueDate !== startedOn || startedOn === today) return;
    moveIssueDate(today);
    setValue('startedOn', today);
  });
  useEffect(() => void catchUp(), []);
  const termsOptions = useTermsOptions(terms);

  if (isReturn({ type })) return <DateField name="issueDate" label={t('issueDate')} onChange={moveIssueDate} />;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <DateField name="issueDate" label={t('issueDate')} onChange={moveIssueDate} className="min-w-40 flex-1" />
        <DateField name="dueDate" label={t(dueLabelOf({ type }))} className="min-w-40 flex-1" />
      </View>
      <SelectInput
        label={t(type === 'proposal' ? 'terms.validity' : 'terms.label')}
        options={termsOptions}
        value={terms}
        onChange={(days) => setDue(issueDate, days)}
      />
    </>
  );
}
