import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { isCalendarDate } from '#domain/dates.js';
import { entryName, periodText } from '#domain/reportTable.js';
import { ListRow, ListScreen, Text, useSearch } from '@/components';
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
      headings={{ title: 'name', subtitle: 'document', badge: 'status', figure: 'amount' }}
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

export function CollectionsScreen() {
  const { t } = useTranslation('reporting');
  const { from, to } = useLocalSearchParams();
  const { date } = useFormat();
  return (
    <ListScreen
      title={t('reports:collected.title')}
      subtitle={usePeriodText({ from, to })}
      back="/reports"
      query={useCollections({ from, to })}
      empty={{ icon: 'cash-outline', title: t('empty.period') }}
      headings={{ title: 'client', subtitle: 'document', badge: 'description', figure: 'amount' }}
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
