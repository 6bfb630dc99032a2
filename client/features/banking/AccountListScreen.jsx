import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, ListScreen, useSearch, useSheet } from '@/components';
import { useCan } from '@/store';
import { useAccounts } from './queries';
import { AccountSheet } from './sheets';

export function AccountListScreen() {
  const { t } = useTranslation('banking');
  const [can, adding, { search, q }] = [useCan(), useSheet(), useSearch()];
  const [archived, setArchived] = useState('');
  const options = [
    { value: '', label: t('inUse') },
    { value: 'true', label: t('archived') },
  ];
  return (
    <ListScreen
      title={t('accounts')}
      query={useAccounts({ q, archived })}
      search={search}
      pills={{ options, value: archived, onChange: setArchived }}
      actions={<IconButton icon="swap-horizontal-outline" label={t('transfers')} href="/bank-transfers" />}
      create={can('banking', 'create') && { label: t('newAccount'), onPress: adding.show }}
      empty={{ icon: 'business-outline', title: t('noAccounts'), message: t('noAccountsHelp') }}
      renderItem={({ id, name, balance }) => (
        <ListRow icon="business-outline" title={name} amount={balance} href={`/bank-accounts/${id}`} />
      )}
    >
      <AccountSheet {...adding.props} />
    </ListScreen>
  );
}
