import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useForm, useReadForm } from '@/components';
import { showError, toast } from '@/store';
import { readLineItem, useParty } from '../queries';
import { keyOf, useSavedTaxes } from '../taxes/savedTaxes';
import { hasPartyTaxes, withPartyTaxes, withTodaysTaxes, withUsualTax } from './lineTaxes';

// Answers whether any line changed.
export function changeLines({ values, setValue }, change) {
  const lines = values.lines.map(change);
  const isChanged = lines.some((line, at) => line !== values.lines[at]);
  if (isChanged) setValue('lines', lines);
  return isChanged;
}

// The form remembers them from the pick, so that they apply before the party has been read, and offline.
export function usePartyTaxIds() {
  const [partyId, picked] = useForm(({ values }) => [values.partyId, values.partyTaxIds]);
  return useParty(partyId).data?.taxIds ?? picked ?? [];
}

// Answers what to call with a newly picked party: the lines drop the former one's taxes, and take this one's.
export function useTakePartyTaxes() {
  const { t } = useTranslation('documents');
  const [readForm, saved, formerIds] = [useReadForm(), useSavedTaxes(), usePartyTaxIds()];

  async function take({ id, name, taxIds = [] }) {
    readForm().setValue('partyTaxIds', taxIds);
    if (keyOf(taxIds) === keyOf(formerIds)) return;
    // A saved line does not know its item's tax.
    const unknown = readForm().values.lines.filter((line) => hasPartyTaxes(line, formerIds) && !line.usualTax);
    const itemIds = [...new Set(unknown.flatMap(({ itemId }) => itemId ?? []))];
    const items = itemIds.length ? await Promise.all(itemIds.map(readLineItem)) : [];
    if (readForm().values.partyId !== id) return;
    function retaxed(line) {
      const item = items.find((it) => it.id === line.itemId);
      return withPartyTaxes(hasPartyTaxes(line, formerIds) ? withUsualTax(line, item, saved) : line, taxIds, saved);
    }
    if (changeLines(readForm(), retaxed)) toast(t('pricing.retaxed', { name }));
  }
  return (party) =>
    take(party).catch((error) => (error.isApiError ? toast(t('pricing.notRetaxed'), 'bad') : showError(error)));
}

export function useTodaysTaxes() {
  const [readForm, saved, count] = [useReadForm(), useSavedTaxes(), useForm(({ values }) => values.lines.length)];
  useEffect(() => void changeLines(readForm(), (line) => withTodaysTaxes(line, saved)), [readForm, saved, count]);
}
