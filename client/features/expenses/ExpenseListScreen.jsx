import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, ListScreen, useSearch, useSorting } from '@/components';
import { useCan, useFormat } from '@/store';
import { useExpenses } from './queries';

const COLUMNS = [
  { key: 'issueDate', kind: 'date', heading: 'date' },
  { key: 'description', kind: 'name' },
  { key: 'categoryName', kind: 'text', heading: 'category', sorts: null },
  { key: 'number', kind: 'text', heading: 'document', sorts: null, flex: 1.2 },
  { key: 'total', kind: 'money', heading: 'amount', sums: true },
];

export function ExpenseListScreen() {
  const { t } = useTranslation('expenses');
  const [can, { search, q }, { date }] = [useCan(), useSearch(), useFormat()];
  const mayAdd = can('purchases', 'create') && can('purchases', 'edit');
  return (
    <ListScreen
      title={t('title')}
      query={useExpenses({ q, ...useSorting() })}
      search={search}
      actions={<IconButton icon="pricetags-outline" label={t('categories.title')} href="/expenses/categories" />}
      create={mayAdd && { label: t('new'), href: '/expenses/new' }}
      empty={{ icon: 'card-outline', title: t('empty'), message: t('emptyHelp') }}
      columns={COLUMNS}
      sortedBy="issueDate"
      renderItem={({ id, description, categoryName, number, issueDate, total }) => (
        <ListRow
          title={description}
          subtitle={description === categoryName ? number : categoryName}
          amount={total}
          badge={date(issueDate)}
          href={`/documents/${id}`}
        />
      )}
    />
  );
}
