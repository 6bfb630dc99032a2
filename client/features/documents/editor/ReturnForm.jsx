import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DOCUMENT_TYPES } from '#domain/documents.js';
import { Button, DateField, EmptyState, FieldError, Form, QueryScreen, Screen, Section, TextField } from '@/components';
import { InCurrency, useFormat } from '@/store';
import { Totals, totalsOf } from '../Lines';
import { useDocument, useDocumentAction, useReturnableLines, useSaveDocument } from '../queries';
import { RestockField } from './RestockField';
import { choicesOf, draftLineOf, newLineOf, pricedReturn, takenOnDraft, takingAll, usable } from './returnValues';
import { SaveButtons, useSaving } from './saving';
import { SoldLine } from './SoldLine';

function useSaveReturn(invoice, draft, linesLeft) {
  const [action, saveDocument] = [useDocumentAction({ warn: false }), useSaveDocument()];
  const saving = useSaving({ type: DOCUMENT_TYPES[invoice.type].returnType, partyId: invoice.partyId });
  // Sending uses the lines up, which the form should not show while it closes.
  const [heldLines, holdLines] = useState(null);
  const soldLines = heldLines ?? linesLeft;

  async function submit({ taken, ...fields }, { intent }) {
    const choices = usable(choicesOf(invoice, soldLines, { taken }));
    const save = (send) =>
      draft
        ? saveDocument.run({ ...fields, id: draft.id, lines: choices.map(draftLineOf), send })
        : action.run(invoice.id, 'return', { ...fields, lines: choices.map(newLineOf), send });
    holdLines(soldLines);
    try {
      await saving.saveAndShow(save, intent);
    } catch (error) {
      holdLines(null);
      // The server counts only the lines that were sent.
      const ownPath = (path) => path.replace(/^lines\[(\d+)\].*/, (_, index) => choices[index].path);
      error.fields = Object.fromEntries(
        Object.entries(error.fields ?? {}).map(([path, message]) => [ownPath(path), message]),
      );
      throw error;
    }
  }
  return { soldLines, submit, sheet: saving.sheet };
}

function LoadedForm({ invoice, draft, linesLeft }) {
  const { t } = useTranslation('documents');
  const { soldLines, submit, sheet } = useSaveReturn(invoice, draft, linesLeft);
  const { today, decimal, money } = useFormat();
  const type = DOCUMENT_TYPES[invoice.type].returnType;
  const initialValues = {
    taken: takenOnDraft(draft?.lines ?? []),
    restock: draft?.restock ?? true,
    issueDate: draft?.issueDate ?? (invoice.issueDate > today() ? invoice.issueDate : today()),
    notes: draft?.notes ?? '',
  };
  const choicesIn = (values) => choicesOf(invoice, soldLines, values);
  function validate(values) {
    const wrong = choicesIn(values).filter(({ isWrong }) => isWrong);
    const rangeOf = ({ way, most }) => t('return.range', { left: (way === 'qty' ? decimal : money)(most) });
    if (wrong.length) return Object.fromEntries(wrong.map((choice) => [choice.path, rangeOf(choice)]));
    return { taken: usable(choicesIn(values)).length === 0 && t('return.chooseSome') };
  }
  const returnsStock = (values) => usable(choicesIn(values)).some(({ sold, way }) => way === 'qty' && sold.movesStock);

  return (
    <Form
      {...{ initialValues, validate }}
      version={draft?.version}
      clockFields={['issueDate']}
      draftKey={`return:${draft?.id ?? invoice.id}`}
      onSubmit={submit}
    >
      {({ values, setValue }) => (
        <Screen
          title={draft?.number ?? t(`terms:type.${type}`)}
          subtitle={`${invoice.number} · ${invoice.partyName}`}
          back={`/documents/${draft?.id ?? invoice.id}`}
          footer={soldLines.length ? <SaveButtons type={type} /> : null}
        >
          {soldLines.length ? (
            <>
              <Section
                title={t('lines')}
                action={
                  <Button
                    variant="link"
                    title={t('return.everything')}
                    onPress={() => setValue('taken', takingAll(soldLines))}
                  />
                }
              >
                {choicesIn(values).map((choice) => (
                  <SoldLine key={choice.sold.id} choice={choice} includesTax={invoice.pricesIncludeTax} />
                ))}
                <FieldError name="taken" />
                <Totals
                  {...totalsOf(pricedReturn(invoice, choicesIn(values)).lines, {
                    pricesIncludeTax: invoice.pricesIncludeTax,
                  })}
                />
              </Section>
              {returnsStock(values) ? <RestockField type={type} /> : null}
              <DateField name="issueDate" label={t('issueDate')} />
              <TextField name="notes" label={t('notes')} help={t('notesHelp')} multiline rows={2} />
            </>
          ) : (
            <EmptyState icon="checkmark-done-outline" title={t('return.nothingLeft')} />
          )}
          {sheet}
        </Screen>
      )}
    </Form>
  );
}

// A new return of this invoice, or a `draft` one. Its prices and taxes are the invoice's.
export function ReturnForm({ invoiceId, draft }) {
  const { t } = useTranslation('documents');
  const [invoice, returnable] = [useDocument(invoiceId), useReturnableLines(invoiceId)];
  return (
    <QueryScreen query={invoice.data ? returnable : invoice} title={t('document')}>
      {({ items }) => (
        <InCurrency currency={invoice.data.currency}>
          <LoadedForm invoice={invoice.data} draft={draft} linesLeft={items.filter(({ qtyLeft }) => qtyLeft)} />
        </InCurrency>
      )}
    </QueryScreen>
  );
}
