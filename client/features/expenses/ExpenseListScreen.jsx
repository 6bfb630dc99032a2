import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, ListScreen, useSearch } from '@/components';
import { useCan, useFormat } from '@/store';
import { useExpenses } from './queries';

export function ExpenseListScreen() {
  const { t } = useTranslation('expenses');
  const [can, { search, q }, { date }] = [useCan(), useSearch(), useFormat()];
  const mayAdd = can('purchases', 'create') && can('purchases', 'edit');
  return (
    <ListScreen
      title={t('title')}
      query={useExpenses({ q })}
      search={search}
      actions={<IconButton icon="pricetags-outline" label={t('categories.title')} href="/expenses/categories" />}
      create={mayAdd && { label: t('new'), href: '/expenses/new' }}
      empty={{ icon: 'card-outline', title: t('empty'), message: t('emptyHelp') }}
      headings={{ badge: 'date', title: 'description', subtitle: 'category', figure: 'amount' }}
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
