import { useTranslation } from 'react-i18next';
import { confirm, IconButton, ListRow, QueryState, Section } from '@/components';
import { useFormat } from '@/store';
import { useDevices, useSignOutDevice } from './queries';

function DeviceRow({ device: { id, name, lastUsedAt, isCurrent } }) {
  const { t } = useTranslation('security');
  const [{ instant }, signOut] = [useFormat(), useSignOutDevice()];
  const title = name || t('devices.unknown');
  const label = t('devices.signOut', { name: title });
  const ask = () =>
    confirm({ title: label, confirmLabel: t('signOut'), danger: true, onConfirm: () => signOut.run(id) });
  return (
    <ListRow
      icon="phone-portrait-outline"
      title={title}
      subtitle={isCurrent ? t('devices.current') : t('devices.lastUsed', { time: instant(lastUsedAt) })}
      trailing={isCurrent ? null : <IconButton writes icon="log-out-outline" label={label} onPress={ask} />}
    />
  );
}

export function Devices() {
  const { t } = useTranslation('security');
  return (
    <Section title={t('devices.title')}>
      <QueryState query={useDevices()}>
        {({ items }) => items.map((device) => <DeviceRow key={device.id} device={device} />)}
      </QueryState>
    </Section>
  );
}
