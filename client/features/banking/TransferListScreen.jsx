import { useTranslation } from 'react-i18next';
import { confirm, IconButton, ListRow, ListScreen, useSearch, useSheet, useSorting } from '@/components';
import { useCan, useFormat } from '@/store';
import { useDeleteTransfer, useTransfers } from './queries';
import { TransferSheet } from './sheets';

const COLUMNS = [
  { key: 'date', kind: 'date' },
  { key: 'fromAccountName', kind: 'name', heading: 'from' },
  { key: 'toAccountName', kind: 'name', heading: 'to' },
  { key: 'note', kind: 'text', flex: 3 },
  { key: 'amount', kind: 'money', sums: true },
];

export function TransferListScreen() {
  const { t } = useTranslation('banking');
  const [can, adding, { search, q }, { date, money }, remove] = [
    useCan(),
    useSheet(),
    useSearch(),
    useFormat(),
    useDeleteTransfer(),
  ];
  const askToDelete = ({ id, amount }) =>
    confirm({
      title: t('deleteTransfer', { amount: money(amount) }),
      message: t('deleteTransferHelp'),
      confirmLabel: t('delete'),
      danger: true,
      onConfirm: () => remove.run(id),
    });
  return (
    <ListScreen
      title={t('transfers')}
      query={useTransfers({ q, ...useSorting() })}
      search={search}
      create={can('banking', 'create') && { label: t('newTransfer'), onPress: adding.show }}
      empty={{ icon: 'swap-horizontal-outline', title: t('noTransfers') }}
      columns={COLUMNS}
      sortedBy="date"
      rowButtons={1}
      renderItem={(transfer) => (
        <ListRow
          title={transfer.fromAccountName}
          subtitle={t('toAccount', { name: transfer.toAccountName })}
          detail={transfer.note}
          amount={transfer.amount}
          badge={date(transfer.date)}
          trailing={
            can('banking', 'delete') ? (
              <IconButton
                writes
                icon="trash-outline"
                tone="muted"
                label={t('delete')}
                onPress={() => askToDelete(transfer)}
              />
            ) : null
          }
        />
      )}
    >
      <TransferSheet {...adding.props} />
    </ListScreen>
  );
}
