import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  confirm,
  IconSquare,
  MenuRow,
  Notice,
  QueryScreen,
  Screen,
  SelectInput,
  SwitchInput,
  Text,
  useSheet,
} from '@/components';
import { showError, useCan, useFormat } from '@/store';
import { accountOptions } from '../fields';
import { useChangeConnection, useConnections, useConnectionTrial, useDisconnect, usePaymentOptions } from '../queries';
import { KeysSheet, WebhookSheet } from './sheets';

const ICONS = { stripe: 'card-outline', paypal: 'logo-paypal' };

function badgeOf({ keyState, testMode }) {
  if (keyState === 'rejected') return { state: 'rejected', tone: 'bad' };
  if (keyState === 'untested') return { state: 'untested', tone: 'neutral' };
  return testMode ? { state: 'testMode', tone: 'waiting' } : { state: 'live', tone: 'good' };
}

function Settings({ connection, name, runTrial, openKeys, onDisconnected }) {
  const { t } = useTranslation('payments');
  const [can, change, disconnect, webhook] = [useCan(), useChangeConnection(), useDisconnect(), useSheet()];
  const bankAccounts = usePaymentOptions(can('invoices')).data?.bankAccounts;
  const { provider, enabled, bankAccountId, hasWebhook } = connection;
  const askToDisconnect = () =>
    confirm({
      title: t('connections.disconnectTitle', { provider: name }),
      message: t('connections.disconnectHelp'),
      confirmLabel: t('connections.disconnect'),
      danger: true,
      onConfirm: () => disconnect.run(provider).then(onDisconnected),
    });
  return (
    <>
      <SwitchInput
        writes
        label={t('connections.offer')}
        value={enabled}
        onChange={(it) => change.run(provider, { enabled: it })}
      />
      {bankAccounts?.length ? (
        <SelectInput
          writes
          label={t('connections.account')}
          options={accountOptions(bankAccounts, t('connections.usualAccount'))}
          value={bankAccountId}
          onChange={(it) => change.run(provider, { bankAccountId: it })}
        />
      ) : null}
      <View className="gap-2">
        <MenuRow
          writes
          chevron={false}
          icon="pulse-outline"
          label={t('connections.test')}
          onPress={() => runTrial('test')}
        />
        <MenuRow
          writes
          icon="flash-outline"
          label={t('connections.webhook')}
          detail={t(hasWebhook ? 'connections.instant' : 'connections.polled')}
          onPress={webhook.show}
        />
        <MenuRow writes icon="key-outline" label={t('connections.replace')} onPress={openKeys} />
        {can('settings', 'delete') ? (
          <MenuRow
            writes
            danger
            chevron={false}
            icon="unlink-outline"
            label={t('connections.disconnect')}
            onPress={askToDisconnect}
          />
        ) : null}
      </View>
      <WebhookSheet {...webhook.props} connection={connection} onRegister={() => runTrial('webhook')} />
    </>
  );
}

function Connection({ connection }) {
  const { t } = useTranslation('payments');
  const [can, { currency }, trial, keys] = [useCan(), useFormat(), useConnectionTrial(), useSheet()];
  const [outcome, setOutcome] = useState(null);
  const { provider, connected, testMode, takesCurrency } = connection;
  const [name, { state, tone }] = [t(`terms:method.${provider}`), badgeOf(connection)];

  async function runTrial(kind) {
    setOutcome({ tone: 'neutral', message: t('connections.asking', { provider: name }) });
    const { ok, message } = await trial.run(provider, kind).finally(() => setOutcome(null));
    setOutcome({ tone: ok ? 'good' : 'bad', message });
    return ok;
  }
  // The keys are saved whatever these two say.
  async function finishSetUp({ hasWebhook, webhookUrl }) {
    if (!(await runTrial('test')) || !webhookUrl.startsWith('https:')) return;
    // A webhook that was kept may be another account's, so it is renewed too, without a word.
    await (hasWebhook ? trial.run(provider, 'webhook') : runTrial('webhook'));
  }

  const settings = connected ? (
    <Settings {...{ connection, name, runTrial }} openKeys={keys.show} onDisconnected={() => setOutcome(null)} />
  ) : (
    <Button writes disabled={!takesCurrency} title={t('connections.connect', { provider: name })} onPress={keys.show} />
  );
  return (
    <Card outlined className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconSquare name={ICONS[provider]} />
        <Text variant="heading" className="flex-1">
          {name}
        </Text>
        {connected ? <Badge label={t(`connections.${state}`)} tone={tone} /> : null}
      </View>
      {connected ? null : <Text variant="detail">{t(`connections.${provider}.about`)}</Text>}
      {takesCurrency ? null : (
        <Notice tone="waiting" message={t('connections.noCurrency', { provider: name, currency })} />
      )}
      {state === 'rejected' ? <Notice tone="bad" message={t('connections.rejectedHelp', { provider: name })} /> : null}
      {testMode ? <Notice tone="waiting" message={t('connections.testHelp')} /> : null}
      {outcome ? <Notice {...outcome} /> : null}
      {can('settings', 'edit') ? settings : null}
      <KeysSheet {...keys.props} provider={provider} onSaved={(saved) => void finishSetUp(saved).catch(showError)} />
    </Card>
  );
}

export function ConnectionsScreen() {
  const { t } = useTranslation('payments');
  return (
    <QueryScreen query={useConnections()} title={t('connections.title')}>
      {({ items }) => (
        <Screen title={t('connections.title')}>
          <Text>{t('connections.intro')}</Text>
          {items.map((connection) => (
            <Connection key={connection.provider} connection={connection} />
          ))}
        </Screen>
      )}
    </QueryScreen>
  );
}
