import { useEffect, useEffectEvent, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { pastedLines } from '#domain/pastedLines.js';
import { isDeduction } from '#domain/pricing/index.js';
import { useForm, useReadForm } from '@/components';
import { watchPaste } from '@/platform/keys';
import { toast, useFormat } from '@/store';
import { useSavedTaxes } from '../../taxes/savedTaxes';
import { typedTax } from '../lineTaxes';
import { newLine } from '../lineValues';
import { useNewLines } from '../useNewLines';

// What the keyboard does to the lines: the first one opens once there is a party, Enter adds the next, and cells paste.
export function useGrid({ isShown, open, setOpen, add }) {
  const { t } = useTranslation('documents');
  const [id, readForm, formats, saved, { freeLine }] = [
    useId(),
    useReadForm(),
    useFormat(),
    useSavedTaxes(),
    useNewLines({}),
  ];
  const addSpare = () => add({ ...freeLine(), isSpare: true }, 'description');
  const place = () => {
    const { lines } = readForm().values;
    return { lines, at: lines.findIndex(({ key }) => key === open?.key) };
  };

  function step(by, { focusOn, mayAdd }) {
    const { lines, at } = place();
    const next = lines[at + by];
    if (next && !isDeduction(next)) setOpen({ key: next.key, focusOn });
    else if (mayAdd && lines[at].description && lines.length < LIMITS.documentLines) addSpare();
  }

  const paste = useEffectEvent((text) => {
    if (!text.includes('\t')) return false;
    const { lines, at } = place();
    const kept = lines.slice(0, lines[at]?.description ? at + 1 : at);
    const pasted = pastedLines(text, formats).map((line) =>
      newLine({
        ...freeLine(),
        ...line,
        ...('taxRate' in line && { ...typedTax(saved, line.taxRate), isTaxChosen: true }),
      }),
    );
    if (!pasted.length) return false;
    const all = [...kept, ...pasted, ...lines.slice(at + 1)];
    if (all.length > LIMITS.documentLines) toast(t('line.tooManyPasted', { most: LIMITS.documentLines }), 'bad');
    else {
      readForm().setValue('lines', all);
      setOpen({ key: pasted.at(-1).key, focusOn: 'description' });
    }
    return true;
  });
  useEffect(() => (isShown ? watchPaste(id, (text) => paste(text)) : undefined), [id, isShown]);

  const hasParty = useForm(({ values }) => Boolean(values.partyId));
  const start = useEffectEvent(() => readForm().values.lines.length === 0 && addSpare());
  useEffect(() => void (isShown && hasParty && start()), [isShown, hasParty]);
  return { id, step };
}
