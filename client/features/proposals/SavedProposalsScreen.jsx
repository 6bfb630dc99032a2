import { useTranslation } from 'react-i18next';
import { confirm, IconButton, ListRow, ListScreen, useSearch, useSorting } from '@/components';
import { useCan } from '@/store';
import { useDeleteSavedProposal, useSavedProposals } from './queries';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'total', kind: 'money', heading: 'amount' },
];

export function SavedProposalsScreen() {
  const { t } = useTranslation('proposals');
  const [can, { search, q }, remove] = [useCan(), useSearch(), useDeleteSavedProposal()];
  const mayCreate = can('proposals', 'create');
  const askToDelete = (saved) =>
    confirm({
      title: t('saved.deleteTitle', saved),
      confirmLabel: t('delete'),
      danger: true,
      onConfirm: () => remove.run(saved.id),
    });
  const action = mayCreate && { label: t('documents:new.proposal'), href: '/documents/new?type=proposal' };
  return (
    <ListScreen
      title={t('saved.title')}
      query={useSavedProposals({ q, ...useSorting() })}
      search={search}
      exportable={false}
      empty={{ icon: 'bookmarks-outline', title: t('saved.empty'), message: t('saved.emptyHelp'), action }}
      columns={COLUMNS}
      sortedBy="name"
      rowButtons={1}
      renderItem={(saved) => (
        <ListRow
          title={saved.name}
          amount={saved.total}
          currency={saved.currency}
          href={mayCreate ? `/documents/new?type=proposal&savedId=${saved.id}` : undefined}
          trailing={
            can('proposals', 'delete') ? (
              <IconButton
                writes
                icon="trash-outline"
                label={t('saved.delete', saved)}
                onPress={() => askToDelete(saved)}
              />
            ) : null
          }
        />
      )}
    />
  );
}
