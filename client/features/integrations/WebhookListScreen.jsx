import { useTranslation } from 'react-i18next';
import { ListRow, ListScreen, useSheet } from '@/components';
import { useCan } from '@/store';
import { useWebhooks } from './queries';
import { SecretSheet } from './SecretSheet';
import { WebhookSheet } from './WebhookSheet';

export function WebhookListScreen() {
  const { t } = useTranslation('integrations');
  const [can, making, made] = [useCan(), useSheet(), useSheet()];
  return (
    <ListScreen
      title={t('webhooks.title')}
      query={useWebhooks()}
      exportable={false}
      create={can('settings', 'create') && { label: t('webhooks.new'), onPress: making.show }}
      empty={{ icon: 'git-network-outline', title: t('webhooks.empty'), message: t('webhooks.emptyHelp') }}
      renderItem={({ id, url, events }) => (
        <ListRow
          icon="git-network-outline"
          title={url}
          subtitle={events.join(', ') || t('webhooks.allEvents')}
          href={`/settings/webhooks/${id}`}
        />
      )}
    >
      <WebhookSheet {...making.props} onSaved={made.show} />
      <SecretSheet
        {...made.props}
        title={t('webhooks.secret')}
        secret={made.value?.secret}
        help={t('webhooks.shownOnce')}
      />
    </ListScreen>
  );
}
