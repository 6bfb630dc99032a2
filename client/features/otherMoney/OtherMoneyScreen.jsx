import { useTranslation } from 'react-i18next';
import { signedAmountOf } from '#domain/otherMoney.js';
import { confirm, IconButton, ListRow, ListScreen, useSearch, useSheet, useSorting } from '@/components';
import { useCan, useFormat } from '@/store';
import { OtherMoneySheet } from './OtherMoneySheet';
import { useDeleteOtherMoney, useOtherMoney } from './queries';

const COLUMNS = [
  { key: 'date', kind: 'date' },
  { key: 'title', kind: 'name', heading: 'kind' },
  { key: 'bankAccountName', kind: 'text', heading: 'account' },
  { key: 'note', kind: 'text', flex: 3 },
  { key: 'amount', kind: 'money', part: 'figure', sums: true },
];

function Entry({ entry }) {
  const { t } = useTranslation('otherMoney');
  const [can, { date, money }, remove] = [useCan(), useFormat(), useDeleteOtherMoney()];
  const title = t(`terms:ledger.${entry.kind}`);
  const askToDelete = () =>
    confirm({
      title: t('deleteTitle', { title, amount: money(entry.amount) }),
      message: t('deleteHelp'),
      confirmLabel: t('delete'),
      danger: true,
      onConfirm: () => remove.run(entry.id),
    });
  const deleteButton = (
    <IconButton writes icon="trash-outline" tone="muted" label={t('delete')} onPress={askToDelete} />
  );
  return (
    <ListRow
      title={title}
      subtitle={entry.bankAccountName}
      detail={entry.note}
      amount={signedAmountOf(entry)}
      badge={date(entry.date)}
      trailing={can('banking', 'delete') ? deleteButton : null}
    />
  );
}

export function OtherMoneyScreen() {
  const { t } = useTranslation('otherMoney');
  const [can, adding, { search, q }] = [useCan(), useSheet(), useSearch()];
  return (
    <ListScreen
      title={t('title')}
      query={useOtherMoney({ q, ...useSorting() })}
      search={search}
      create={can('banking', 'create') && { label: t('new'), onPress: adding.show }}
      empty={{ icon: 'swap-vertical-outline', title: t('empty'), message: t('emptyHelp') }}
      columns={COLUMNS}
      sortedBy="date"
      rowButtons={1}
      renderItem={(entry) => <Entry entry={entry} />}
    >
      <OtherMoneySheet {...adding.props} />
    </ListScreen>
  );
}
