import { useTranslation } from 'react-i18next';
import { ListRow, ListScreen, useSheet, useSorting } from '@/components';
import { useCan } from '@/store';
import { useWebhooks } from './queries';
import { SecretSheet } from './SecretSheet';
import { WebhookSheet } from './WebhookSheet';

const COLUMNS = [
  { key: 'url', kind: 'name', heading: 'address', flex: 3.5 },
  { key: 'subtitle', kind: 'text', heading: 'events', flex: 3.5 },
  { key: 'createdAt', kind: 'time', heading: 'created' },
];

export function WebhookListScreen() {
  const { t } = useTranslation('integrations');
  const [can, making, made] = [useCan(), useSheet(), useSheet()];
  return (
    <ListScreen
      title={t('webhooks.title')}
      query={useWebhooks(useSorting())}
      exportable={false}
      create={can('settings', 'create') && { label: t('webhooks.new'), onPress: making.show }}
      empty={{ icon: 'git-network-outline', title: t('webhooks.empty'), message: t('webhooks.emptyHelp') }}
      columns={COLUMNS}
      sortedBy="createdAt"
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
