import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  ActionSheet,
  Amount,
  Badge,
  Card,
  confirm,
  goBack,
  IconButton,
  KeyValue,
  ListRow,
  ListScreen,
  QueryScreen,
  Text,
  useSheet,
  useSorting,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { useAccount, useDeleteAccount, useMovements, useSaveAccount } from './queries';
import { StatementsRow } from './StatementsRow';
import { AccountSheet, TransferSheet } from './sheets';

const COLUMNS = [
  { key: 'date', kind: 'date' },
  { key: 'title', kind: 'name', heading: 'name' },
  { key: 'subtitle', kind: 'text', heading: 'description' },
  { key: 'badge', kind: 'badge', heading: null },
  { key: 'amount', kind: 'money' },
];

function Movement({ movement: { kind, name, number, reference, documentId, paymentId, date, amount, isReversal } }) {
  const { t } = useTranslation('banking');
  const format = useFormat();
  const what = t(`terms:ledger.${kind}`);
  return (
    <ListRow
      title={name || what}
      subtitle={[name && what, number, reference].filter(Boolean).join(' · ')}
      detail={format.date(date)}
      amount={amount}
      badge={isReversal ? <Badge label={t('reversal')} /> : null}
      href={documentId ? `/documents/${documentId}` : paymentId && `/payments/${paymentId}`}
    />
  );
}

function Balance({ account }) {
  const { t } = useTranslation('banking');
  const { money } = useFormat();
  return (
    <>
      <Card outlined className="gap-1">
        <Text variant="detail">{t('balance')}</Text>
        <Amount testID="balance" variant="figure" value={account.balance} />
        <KeyValue label={t('openingBalance')} value={money(account.openingBalance)} />
      </Card>
      <StatementsRow account={account} />
    </>
  );
}

function Detail({ account }) {
  const { t } = useTranslation('banking');
  const [can, menu, editing, transferring] = [useCan(), useSheet(), useSheet(), useSheet()];
  const [save, remove] = [useSaveAccount(), useDeleteAccount()];
  const { id, name, archived, version } = account;

  async function askToDelete() {
    const question = {
      title: t('deleteAccount', { name }),
      message: t('deleteAccountHelp'),
      confirmLabel: t('delete'),
    };
    if (await confirm({ ...question, danger: true, onConfirm: () => remove.run(id) })) goBack('/bank-accounts');
  }
  const actions = [
    !archived &&
      can('banking', 'create') && {
        icon: 'swap-horizontal-outline',
        label: t('newTransfer'),
        onPress: transferring.show,
      },
    can('banking', 'edit') && { icon: 'create-outline', label: t('edit'), onPress: editing.show },
    archived &&
      can('banking', 'edit') && {
        icon: 'refresh-outline',
        label: t('restore'),
        onPress: () => save.run({ id, version, archived: false }),
      },
    !archived &&
      can('banking', 'delete') && { icon: 'trash-outline', label: t('delete'), danger: true, onPress: askToDelete },
  ].filter(Boolean);

  return (
    <ListScreen
      title={name}
      subtitle={archived ? t('archived') : undefined}
      back="/bank-accounts"
      query={useMovements(id, useSorting())}
      header={<Balance account={account} />}
      actions={
        actions.length ? <IconButton icon="ellipsis-horizontal" label={t('moreActions')} onPress={menu.show} /> : null
      }
      empty={{ icon: 'swap-vertical-outline', title: t('noMovements'), message: t('noMovementsHelp') }}
      columns={COLUMNS}
      sortedBy="date"
      renderItem={(movement) => <Movement movement={movement} />}
    >
      <ActionSheet {...menu.props} title={name} actions={actions.map((action) => ({ ...action, writes: true }))} />
      <AccountSheet {...editing.props} account={account} />
      <TransferSheet {...transferring.props} from={account} />
    </ListScreen>
  );
}

export function AccountScreen() {
  const { t } = useTranslation('banking');
  const query = useAccount(useLocalSearchParams().id);
  return (
    <QueryScreen query={query} title={t('payments:account')} back="/bank-accounts">
      {(account) => <Detail account={account} />}
    </QueryScreen>
  );
}
