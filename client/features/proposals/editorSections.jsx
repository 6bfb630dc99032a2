import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { addDays, isCalendarDate } from '#domain/dates.js';
import { Button, confirm, DecimalField, PickerSheet, TextField, useForm, useSheet } from '@/components';
import { asTyped, isUnusedSpare, newLine } from '@/features/documents/editor/lineValues';
import { withPartyTaxes } from '@/features/documents/editor/lineTaxes';
import { usePartyTaxIds } from '@/features/documents/editor/useLineTaxes';
import { useSavedTaxes } from '@/features/documents/taxes/savedTaxes';
import { useTerms } from '@/features/currencies/useTerms';
import { showError, useCan, useFormat } from '@/store';
import { FilesField } from './Files';
import { LivePackageTotals } from './Packages';
import { readSavedProposal, useSavedProposals } from './queries';

const WORDING = ['introduction', 'terms', 'notes', 'depositPercent'];

function useFillFromSaved() {
  const [{ values, setValue }, partyTaxIds, taxes] = [useForm(), usePartyTaxIds(), useSavedTaxes()];
  const { setCurrency } = useTerms();
  return async (id) => {
    const saved = await readSavedProposal(id);
    setCurrency(saved.currency);
    for (const name of WORDING) setValue(name, saved[name]);
    setValue(
      'lines',
      saved.lines.map((line) => withPartyTaxes(newLine(asTyped(line)), partyTaxIds, taxes)),
    );
    for (const name of ['pricesIncludeTax', 'discountPercent', 'discountAmount']) setValue(name, saved[name]);
    if (isCalendarDate(values.issueDate)) setValue('dueDate', addDays(values.issueDate, saved.validDays));
  };
}

// A link may name the saved proposal to start from, as `savedId`.
function SavedPicker() {
  const { t } = useTranslation('proposals');
  const [{ values }, { money }, picker, fill] = [useForm(), useFormat(), useSheet(), useFillFromSaved()];
  const hasSaved = useSavedProposals({}).items?.length > 0;
  const { savedId } = useLocalSearchParams();

  async function startFrom({ id }) {
    const isBegun = !values.lines.every(isUnusedSpare) || values.introduction || values.terms;
    if (!isBegun || (await confirm({ title: t('saved.replaceTitle'), message: t('saved.replaceMessage') })))
      await fill(id);
  }
  const startFromLink = useEffectEvent((id) => startFrom({ id }).catch(showError));
  useEffect(() => void (savedId && startFromLink(savedId)), [savedId]);

  if (!hasSaved) return null;
  return (
    <>
      <Button
        small
        writes
        variant="secondary"
        icon="bookmarks-outline"
        title={t('saved.start')}
        onPress={picker.show}
      />
      <PickerSheet
        {...picker.props}
        title={t('saved.title')}
        useOptions={useSavedProposals}
        describe={({ name, total, currency }) => ({ label: name, value: money(total, currency) })}
        onPick={startFrom}
      />
    </>
  );
}

function StartFromSaved({ document }) {
  return useCan()('proposals') && document.type === 'proposal' ? <SavedPicker /> : null;
}

function ProposalFields({ document, onBusy }) {
  const { t } = useTranslation('proposals');
  if (document.type !== 'proposal') return null;
  return (
    <>
      <LivePackageTotals />
      <TextField name="introduction" label={t('introduction')} help={t('editor.introductionHelp')} multiline rows={3} />
      <FilesField onBusy={onBusy} />
      <TextField name="terms" label={t('terms')} multiline rows={3} />
      <DecimalField
        name="depositPercent"
        label={t('editor.deposit')}
        help={t('editor.depositHelp')}
        suffix="%"
        emptyValue={null}
      />
    </>
  );
}

export const savedProposalStart = { Component: StartFromSaved, aboveLines: true };

export const proposalFields = {
  Component: ProposalFields,
  initialValues: ({ type, introduction = '', terms = '', depositPercent = null, files = [] }) =>
    type === 'proposal' ? { introduction, terms, depositPercent, files } : {},
};
