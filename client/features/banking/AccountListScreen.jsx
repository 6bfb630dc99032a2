import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, ListScreen, useSearch, useSheet, useSorting } from '@/components';
import { useCan, useFormat } from '@/store';
import { useAccounts } from './queries';
import { AccountSheet } from './sheets';

const COLUMNS = [
  { key: 'name', kind: 'name' },
  { key: 'balance', kind: 'money', sums: true },
];

export function AccountListScreen() {
  const { t } = useTranslation('banking');
  const [can, adding, { search, q }, { money }] = [useCan(), useSheet(), useSearch(), useFormat()];
  const [archived, setArchived] = useState('');
  const options = [
    { value: '', label: t('inUse') },
    { value: 'true', label: t('archived') },
  ];
  return (
    <ListScreen
      title={t('accounts')}
      query={useAccounts({ q, archived, ...useSorting() })}
      search={search}
      pills={{ options, value: archived, onChange: setArchived }}
      actions={<IconButton icon="swap-horizontal-outline" label={t('transfers')} href="/bank-transfers" />}
      create={can('banking', 'create') && { label: t('newAccount'), onPress: adding.show }}
      empty={{ icon: 'wallet-outline', title: t('noAccounts'), message: t('noAccountsHelp') }}
      columns={COLUMNS}
      sortedBy="name"
      renderItem={({ id, name, balance }) => (
        <ListRow icon="wallet-outline" title={name} value={money(balance)} href={`/bank-accounts/${id}`} />
      )}
    >
      <AccountSheet {...adding.props} />
    </ListScreen>
  );
}
