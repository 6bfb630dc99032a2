import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DOCUMENT_TYPES } from '#domain/documents.js';
import { priceReturn, summaryOf } from '#domain/pricing/index.js';
import {
  Button,
  Card,
  DateField,
  DecimalField,
  EmptyState,
  FieldError,
  Form,
  QueryScreen,
  Screen,
  Section,
  Text,
  TextField,
} from '@/components';
import { useFormat } from '@/store';
import { LineSummary, Totals } from '../Lines';
import { useDocument, useDocumentAction, useReturnableLines, useSaveDocument } from '../queries';
import { SaveButtons, useSaving } from './saving';

// People type how many, without a sign. The return takes the sign of the line that was sold.
const signed = (sold, count = 0) => count * Math.sign(sold.qty);
const leftOf = (sold) => Math.abs(sold.qtyLeft);
const pathOf = (sold) => `counts.${sold.id}`;

const returnedGoods = (soldLines, counts) =>
  soldLines
    .filter((sold) => counts[sold.id] > 0 && counts[sold.id] <= leftOf(sold))
    .map((sold) => ({ sold, qty: signed(sold, counts[sold.id]) }));

// A draft's amounts off a line stay, unless goods of that line are returned instead.
function returnedLines(invoice, draft, soldLines, counts) {
  const credits = (draft?.lines ?? []).filter(({ kind, sourceLineId }) => kind === 'credit' && !counts[sourceLineId]);
  return [...priceReturn(returnedGoods(soldLines, counts), invoice).lines, ...credits];
}

function SoldLine({ sold }) {
  const { t } = useTranslation('documents');
  const { decimal } = useFormat();
  return (
    <Card className="gap-2">
      <LineSummary line={sold} />
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {t('return.count')}
        </Text>
        <DecimalField
          hideLabel
          name={pathOf(sold)}
          label={t('return.countOf', { name: sold.description })}
          placeholder="0"
          suffix={t('return.outOf', { left: decimal(leftOf(sold)) })}
          className="flex-1"
        />
      </View>
    </Card>
  );
}

function useSaveReturn(invoice, draft, linesLeft) {
  const [action, saveDocument, saving] = [useDocumentAction({ warn: false }), useSaveDocument(), useSaving()];
  // Sending uses the lines up, which the form should not show while it closes.
  const [heldLines, holdLines] = useState(null);
  const soldLines = heldLines ?? linesLeft;

  async function submit({ counts, ...fields }, { intent }) {
    const lines = returnedLines(invoice, draft, soldLines, counts);
    const save = (send) =>
      draft
        ? saveDocument.run({ ...fields, id: draft.id, lines, send })
        : action.run(invoice.id, 'return', {
            ...fields,
            lines: lines.map(({ sourceLineId, qty }) => ({ lineId: sourceLineId, qty })),
            send,
          });
    holdLines(soldLines);
    try {
      await saving.saveAndShow(save, intent);
    } catch (error) {
      holdLines(null);
      // The server counts only the lines that were sent.
      const ownPath = (path) =>
        path.replace(/^lines\[(\d+)\].*/, (_, index) => pathOf({ id: lines[index].sourceLineId }));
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
  const { today, decimal } = useFormat();
  const type = DOCUMENT_TYPES[invoice.type].returnType;
  const initialValues = {
    counts: Object.fromEntries((draft?.lines ?? []).map((line) => [line.sourceLineId, Math.abs(line.qty)])),
    issueDate: draft?.issueDate ?? (invoice.issueDate > today() ? invoice.issueDate : today()),
    notes: draft?.notes ?? '',
  };
  function validate({ counts }) {
    const wrong = soldLines.filter((sold) => counts[sold.id] < 0 || counts[sold.id] > leftOf(sold));
    if (wrong.length)
      return Object.fromEntries(
        wrong.map((sold) => [pathOf(sold), t('return.range', { left: decimal(leftOf(sold)) })]),
      );
    return { counts: returnedLines(invoice, draft, soldLines, counts).length === 0 && t('return.chooseSome') };
  }
  const everything = Object.fromEntries(soldLines.map((sold) => [sold.id, leftOf(sold)]));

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
                    onPress={() => setValue('counts', everything)}
                  />
                }
              >
                {soldLines.map((sold) => (
                  <SoldLine key={sold.id} sold={sold} />
                ))}
                <FieldError name="counts" />
                <Totals {...summaryOf(returnedLines(invoice, draft, soldLines, values.counts))} />
              </Section>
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

// A new return of this invoice, or a `draft` one. Only quantities are chosen: the prices are the invoice's.
export function ReturnForm({ invoiceId, draft }) {
  const { t } = useTranslation('documents');
  const [invoice, returnable] = [useDocument(invoiceId), useReturnableLines(invoiceId)];
  return (
    <QueryScreen query={invoice.data ? returnable : invoice} title={t('document')}>
      {({ items }) => <LoadedForm invoice={invoice.data} draft={draft} linesLeft={items.filter(leftOf)} />}
    </QueryScreen>
  );
}
