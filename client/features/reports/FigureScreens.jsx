import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '#domain/dates.js';
import { entryName, periodText } from '#domain/reportTable.js';
import { ListRow, ListScreen, Text, useSearch, useSorting } from '@/components';
import { useFormat } from '@/store';
import { DocumentRow } from '../documents/DocumentRow';
import { useCollections, useFigureDocuments } from './queries';

export function usePeriodText({ from, to }) {
  const { t } = useTranslation('reports');
  const { locale } = useFormat();
  return [from, to].some(Boolean) && [from, to].every((date) => !date || isCalendarDate(date))
    ? periodText({ from, to }, locale, t)
    : undefined;
}

const DOCUMENT_COLUMNS = [
  { key: 'number', kind: 'name', heading: 'document', sorts: 'desc', flex: 1.3 },
  { key: 'partyName', kind: 'text', heading: 'name', flex: 2.6 },
  { key: 'issueDate', kind: 'date', heading: 'date' },
  { key: 'dueDate', kind: 'date', heading: 'due', sorts: 'asc' },
  { key: 'badge', kind: 'badge', heading: 'status' },
  { key: 'amount', kind: 'money', part: 'figure', sums: true },
];

// The documents behind one figure. Its filters are fixed, so the list always adds up to the figure.
export function FigureDocumentsScreen() {
  const { t } = useTranslation('reporting');
  const { title, ...filters } = useLocalSearchParams();
  const { search, q } = useSearch();
  const beforeTax = filters.booked === 'purchases' && !filters.taxKey ? 'expense' : 'amount';
  const shown = filters.unpaid ? 'balance' : filters.ofTax || filters.ofExpensedTax ? 'tax' : beforeTax;
  return (
    <ListScreen
      title={title ?? t('documents:title')}
      subtitle={usePeriodText(filters)}
      back="/reports"
      query={useFigureDocuments({ ...filters, q })}
      search={search}
      header={<Text variant="detail">{t(`shown.${shown}`, { context: filters.basis })}</Text>}
      empty={{ icon: 'document-text-outline', title: t('empty.documents') }}
      columns={DOCUMENT_COLUMNS}
      sortedBy={filters.unpaid ? 'dueDate' : 'issueDate'}
      renderItem={(document) => (
        <DocumentRow
          document={document}
          amount={filters.unpaid ? document.baseBalance : document.amount}
          currency={null}
          detail={null}
        />
      )}
    />
  );
}

const COLLECTION_COLUMNS = [
  { key: 'date', kind: 'date', sorts: 'asc' },
  { key: 'partyName', kind: 'name', heading: 'client' },
  { key: 'number', kind: 'text', heading: 'document', sorts: null },
  { key: 'badge', kind: 'text', heading: 'description' },
  { key: 'amount', kind: 'money', sums: true },
];

export function CollectionsScreen() {
  const { t } = useTranslation('reporting');
  const { from, to } = useLocalSearchParams();
  const { date } = useFormat();
  return (
    <ListScreen
      title={t('reports:collected.title')}
      subtitle={usePeriodText({ from, to })}
      back="/reports"
      query={useCollections({ from, to, ...useSorting() })}
      empty={{ icon: 'cash-outline', title: t('empty.period') }}
      columns={COLLECTION_COLUMNS}
      sortedBy="date"
      renderItem={(entry) => (
        <ListRow
          title={entry.partyName}
          subtitle={[date(entry.date), entry.number].filter(Boolean).join(' · ')}
          amount={entry.amount}
          badge={entryName(entry, 'sales', t)}
          href={entry.documentId && `/documents/${entry.documentId}`}
        />
      )}
    />
  );
}
