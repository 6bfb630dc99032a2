import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Button,
  Card,
  goBack,
  InlineList,
  ListRow,
  QueryScreen,
  RecordMenu,
  Screen,
  Section,
  Sheet,
  Text,
  useSheet,
} from '@/components';
import { useCan, useFormat } from '@/store';
import { useDeleteWebhook, useDeliveries, useResend, useSendTest, useWebhook } from './queries';
import { WebhookSheet } from './WebhookSheet';

const TONES = { queued: 'waiting', sent: 'good', failed: 'bad' };

function Deliveries({ webhookId }) {
  const { t } = useTranslation('integrations');
  const [can, { instant }, shown, resend] = [useCan(), useFormat(), useSheet(), useResend()];
  const troubleOf = ({ problem, refusedWith, nextAttemptAt }) =>
    problem &&
    [
      t(`problem.${problem}`, { status: refusedWith }),
      nextAttemptAt && t('deliveries.next', { time: instant(nextAttemptAt) }),
    ]
      .filter(Boolean)
      .join(' ');
  const again = (
    <Button writes title={t('deliveries.resend')} onPress={() => resend.run(shown.value.id).then(shown.hide)} />
  );
  return (
    <Section title={t('deliveries.title')}>
      <InlineList
        query={useDeliveries(webhookId)}
        empty={{ icon: 'paper-plane-outline', title: t('deliveries.empty') }}
        renderItem={(delivery) => (
          <ListRow
            title={delivery.event}
            subtitle={instant(delivery.createdAt)}
            detail={troubleOf(delivery)}
            badge={<Badge tone={TONES[delivery.status]} label={t(`status.${delivery.status}`)} />}
            onPress={() => shown.show(delivery)}
          />
        )}
      />
      <Sheet {...shown.props} title={shown.value?.event} footer={can('settings', 'edit') ? again : null}>
        {shown.value?.problem ? <Text>{troubleOf(shown.value)}</Text> : null}
        <Card>
          <Text selectable variant="detail">
            {shown.value && JSON.stringify(JSON.parse(shown.value.payload), null, 2)}
          </Text>
        </Card>
      </Sheet>
    </Section>
  );
}

export function WebhookScreen() {
  const { t } = useTranslation('integrations');
  const { id } = useLocalSearchParams();
  const [can, editing, remove, sendTest] = [useCan(), useSheet(), useDeleteWebhook(), useSendTest()];
  const deletion = {
    title: t('webhooks.deleteIt'),
    message: t('webhooks.deleteHelp'),
    onConfirm: () => remove.run(id),
  };
  const menu = (
    <RecordMenu
      title={t('webhooks.one')}
      edit={can('settings', 'edit') && { onPress: editing.show }}
      deletion={can('settings', 'delete') && deletion}
      onDeleted={() => goBack('/settings/webhooks')}
    />
  );
  return (
    <QueryScreen query={useWebhook(id)} title={t('webhooks.one')}>
      {(webhook) => (
        <Screen title={t('webhooks.one')} actions={menu}>
          <Card>
            <Text selectable variant="strong">
              {webhook.url}
            </Text>
            <Text variant="detail">{webhook.events.join(', ') || t('webhooks.allEvents')}</Text>
          </Card>
          {can('settings', 'edit') ? (
            <Button writes variant="secondary" title={t('webhooks.test')} onPress={() => sendTest.run(id)} />
          ) : null}
          <Deliveries webhookId={id} />
          <WebhookSheet {...editing.props} webhook={webhook} />
        </Screen>
      )}
    </QueryScreen>
  );
}
