import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QueryScreen, Screen, SegmentedTabs, useSheet, useRecordId } from '@/components';
import { useCan } from '@/store';
import { ClientFollowUps } from '../followUps/ClientFollowUps';
import { slotsOf } from '../registry/Slot';
import { ClientActions } from './ClientActions';
import { ClientCard } from './ClientCard';
import { ClientDocuments } from './ClientDocuments';
import { ClientInfo } from './ClientInfo';
import { InteractionSheet } from './log/InteractionSheet';
import { Timeline } from './log/Timeline';
import { refreshAll, useClient } from './queries';
import { useReachOut } from './useReachOut';

function tabsOf(client, can) {
  const [buys, sells] = [client.kind !== 'supplier', client.kind !== 'customer'];
  return [
    'info',
    'log',
    buys && can('proposals') && 'proposal',
    (buys || client.balance > 0) && can('invoices') && 'salesInvoice',
    (sells || client.payable > 0) && can('purchases') && 'purchaseInvoice',
    ...slotsOf('clientTabs').map(({ name }) => name),
  ].filter(Boolean);
}

function TabContent({ tab, client, logging, reachOut }) {
  if (tab === 'info') return <ClientInfo client={client} reachOut={reachOut} />;
  if (tab === 'log') return <Timeline client={client} onEdit={logging.show} />;
  const added = slotsOf('clientTabs').find(({ name }) => name === tab);
  if (added) return <added.Component client={client} />;
  return <ClientDocuments client={client} type={tab} />;
}

function ClientPage({ client, firstTab }) {
  const { t } = useTranslation('clients');
  const can = useCan();
  const logging = useSheet();
  const reachOut = useReachOut(logging.show);
  const tabs = tabsOf(client, can);
  const [chosenTab, setTab] = useState(firstTab);
  const tab = tabs.includes(chosenTab) ? chosenTab : 'log';
  const logButton = <Button writes icon="create-outline" title={t('log.add')} onPress={() => logging.show()} />;
  return (
    <Screen
      title={t(client.kind === 'supplier' ? 'kind.supplier' : 'client')}
      back="/clients"
      onRefresh={refreshAll}
      actions={<ClientActions client={client} />}
      footer={can('crm', 'create') ? logButton : null}
    >
      <ClientCard client={client} reachOut={reachOut} />
      <ClientFollowUps client={client} />
      <SegmentedTabs
        wrap
        label={client.name}
        options={tabs.map((value) => ({ value, label: t(`tab.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      <TabContent {...{ tab, client, logging, reachOut }} />
      <InteractionSheet {...logging.props} client={client} entry={logging.value} onSaved={() => setTab('log')} />
    </Screen>
  );
}

export function ClientScreen() {
  const { t } = useTranslation('clients');
  const [id, { tab }] = [useRecordId(), useLocalSearchParams()];
  return (
    <QueryScreen query={useClient(id)} title={t('client')}>
      {(client) => <ClientPage client={client} firstTab={tab} />}
    </QueryScreen>
  );
}
