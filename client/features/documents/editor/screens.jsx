import { Redirect, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { areaOf, returnsInvoice, TYPE_NAMES } from '#domain/documents.js';
import { QueryScreen, Screen, Skeleton } from '@/components';
import { useCan, useFormat, useMe } from '@/store';
import { useDocument, useParty, useTaxRates } from '../queries';
import { Editor } from './Editor';
import { useLinkedLines } from './linkedLines';
import { ReturnForm } from './ReturnForm';
import { newValues, valuesOf } from './values';

// Takes `type`, and to start from: `partyId`, and the lines of linkedLines.js.
export function NewDocumentScreen() {
  const { t } = useTranslation('documents');
  const params = useLocalSearchParams();
  const [can, { workspace }, { today }] = [useCan(), useMe(), useFormat()];
  const [party, rates, linked] = [useParty(params.partyId), useTaxRates(), useLinkedLines(params)];
  const type = TYPE_NAMES.includes(params.type) ? params.type : 'salesInvoice';
  const start = [type, params.partyId, params.description, params.amount, params.lines].filter(Boolean).join(':');

  if (!can(areaOf({ type }), 'create')) return <Redirect href={`/documents?type=${type}`} />;
  const isFirstLoad = (query) => query.isLoading && !query.isFetched;
  if (isFirstLoad(party) || linked.isLoading || (linked.lines.length > 0 && isFirstLoad(rates))) {
    return (
      <Screen title={t(`new.${type}`)}>
        <Skeleton />
      </Screen>
    );
  }
  const initialValues = newValues({
    type,
    party: party.data,
    lines: linked.lines,
    workspace,
    today: today(),
    taxes: rates.items ?? [],
  });
  return <Editor key={start} document={{ type }} initialValues={initialValues} draftKey={`document:new:${start}`} />;
}

function SavedEditor({ document, isGone }) {
  const can = useCan();
  const [wasDraft] = useState(document.status === 'draft');
  const initialValues = useMemo(() => valuesOf(document), [document]);
  if (!wasDraft || !can(areaOf(document), 'edit')) return <Redirect href={`/documents/${document.id}`} />;
  if (returnsInvoice(document)) return <ReturnForm invoiceId={document.sourceDocId} draft={document} />;
  return (
    <Editor
      {...{ document, initialValues }}
      draftKey={`document:${document.id}`}
      isClosed={isGone || document.status !== 'draft'}
    />
  );
}

export function EditDocumentScreen() {
  const { t } = useTranslation('documents');
  const query = useDocument(useLocalSearchParams().id);
  // The form outlives a draft that a colleague deletes, so that its typing can still be saved.
  const isGone = Boolean(query.data) && query.error?.status === 404;
  return (
    <QueryScreen query={isGone ? { data: query.data } : query} title={t('document')}>
      {(document) => <SavedEditor key={document.id} {...{ document, isGone }} />}
    </QueryScreen>
  );
}

export const NewReturnScreen = () => <ReturnForm invoiceId={useLocalSearchParams().id} />;
