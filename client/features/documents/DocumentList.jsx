import { useTranslation } from 'react-i18next';
import { areaOf } from '#domain/documents.js';
import { InlineList, useIsWide } from '@/components';
import { useCan } from '@/store';
import { DocumentRow } from './DocumentRow';
import { useDocuments } from './queries';

// The prompt of an empty list, with the way to its first document.
export function useEmptyDocuments({ type, partyId }) {
  const { t } = useTranslation('documents');
  const can = useCan();
  const newType =
    type || ['salesInvoice', 'proposal', 'purchaseInvoice'].find((it) => can(areaOf({ type: it }), 'create'));
  const mayCreate = newType && can(areaOf({ type: newType }), 'create');
  // With a keyboard, the party's name is the first thing to type.
  const start = useIsWide() ? '&pick=party' : '';
  const href = `/documents/new?type=${newType}${partyId ? `&partyId=${partyId}` : start}`;
  return {
    icon: 'document-text-outline',
    title: t(`empty.${type || 'all'}`),
    action: mayCreate && { label: t(`new.${newType}`), href },
  };
}

// Rows for a page that already scrolls. `filters` are those of GET /documents, such as { type, partyId, unpaid }.
export function DocumentList({ filters, empty }) {
  return (
    <InlineList
      query={useDocuments(filters)}
      empty={{ ...useEmptyDocuments(filters), ...empty }}
      renderItem={(document) => (
        <DocumentRow document={document} hideParty={Boolean(filters.partyId || filters.recurringId)} />
      )}
    />
  );
}
