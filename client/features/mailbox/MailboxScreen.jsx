import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  Button,
  Card,
  confirm,
  IconSquare,
  KeyValue,
  MenuRow,
  Notice,
  QueryScreen,
  Screen,
  Text,
  useSheet,
} from '@/components';
import { toast, useFormat, useMe } from '@/store';
import { MailboxSheet } from './MailboxSheet';
import { useConnectMailbox, useDisconnectMailbox, useMailbox } from './queries';
import { Reading } from './Reading';

function Connection({ mailbox }) {
  const { t } = useTranslation('mailbox');
  const { instant } = useFormat();
  const { connected, address, smtpHost, smtpPort, testedAt, serverSends } = mailbox;
  const state = connected ? 'own' : serverSends ? 'server' : 'none';
  return (
    <Card outlined className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconSquare name="mail-outline" />
        <Text variant="strong" className="flex-1">
          {address ?? t('notConnected')}
        </Text>
        {connected && !mailbox.needsPassword ? <Badge tone="good" label={t('connected')} /> : null}
      </View>
      <Text>{t(`state.${state}`)}</Text>
      <KeyValue label={t('server')} value={connected && `${smtpHost}:${smtpPort}`} />
      <KeyValue label={t('testedAt')} value={connected && instant(testedAt)} />
    </Card>
  );
}

function Actions({ mailbox, onChange }) {
  const { t } = useTranslation('mailbox');
  const [connect, disconnect] = [useConnectMailbox(), useDisconnectMailbox()];
  const askToDisconnect = () =>
    confirm({
      title: t('disconnectIt'),
      message: t(mailbox.serverSends ? 'thenServer' : 'thenNone'),
      confirmLabel: t('disconnect'),
      danger: true,
      onConfirm: () => disconnect.run(),
    });
  const test = async () => toast(t('testSent', await connect.run(mailbox)));
  return (
    <>
      <Button writes variant="secondary" icon="paper-plane-outline" title={t('test')} onPress={test} />
      <MenuRow writes icon="create-outline" label={t('change')} onPress={onChange} />
      <MenuRow writes danger icon="unlink-outline" label={t('disconnect')} onPress={askToDisconnect} />
    </>
  );
}

function Mailbox({ mailbox }) {
  const { t } = useTranslation('mailbox');
  const [{ role }, sheet] = [useMe(), useSheet()];
  const actions = mailbox.connected ? (
    <Actions mailbox={mailbox} onChange={sheet.show} />
  ) : (
    <Button writes icon="link-outline" title={t('connect')} onPress={sheet.show} />
  );
  return (
    <Screen title={t('title')} back="/more">
      {mailbox.needsPassword ? <Notice tone="bad" message={t('needsPassword')} /> : null}
      <Connection mailbox={mailbox} />
      {role.isOwner ? actions : <Notice message={t('ownerOnly')} />}
      {mailbox.connected ? <Reading mailbox={mailbox} mayChange={role.isOwner} /> : null}
      <MailboxSheet {...sheet.props} mailbox={mailbox} />
    </Screen>
  );
}

export function MailboxScreen() {
  const { t } = useTranslation('mailbox');
  return (
    <QueryScreen query={useMailbox()} title={t('title')} back="/more">
      {(mailbox) => <Mailbox mailbox={mailbox} />}
    </QueryScreen>
  );
}
