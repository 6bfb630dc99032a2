import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { APP_NAME } from '#domain/brand.js';
import { Card, IconSquare, MenuRow, Pill, ProfileCard, Screen, Text } from '@/components';
import { SignOutRow } from '@/features/auth/SignOutRow';
import { OtherWorkspaces } from '@/features/auth/OtherWorkspaces';
import { LockSwitch } from '@/features/lock/LockSwitch';
import { installedVersion } from '@/platform/device';
import { useMe } from '@/store';
import { useEntries } from '../registry/useEntries';

const GROUP_ICONS = {
  sales: 'people-outline',
  money: 'wallet-outline',
  inventory: 'cube-outline',
  team: 'id-card-outline',
  support: 'help-buoy-outline',
  insights: 'bar-chart-outline',
};

function Group({ name, rows }) {
  const { t } = useTranslation('home');
  if (!rows.length) return null;
  return (
    <Card outlined role="group" aria-label={t(`groups.${name}`)} className="gap-1 px-3 pb-2 pt-2.5">
      <View className="flex-row items-center gap-3">
        <IconSquare name={GROUP_ICONS[name]} />
        <Text variant="strong" className="flex-1">
          {t(`groups.${name}`)}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-x-2">
        {rows.map(({ key, label, href }) => (
          <Pill key={key} label={t(label)} href={href} />
        ))}
      </View>
    </Card>
  );
}

export function MoreScreen() {
  const { t } = useTranslation('home');
  const [me, rows] = [useMe(), useEntries('menuRows')];
  const about = [me.displayName && me.email, me.role?.name, me.workspace?.name].filter(Boolean).join(' · ');
  return (
    <Screen title={t('tabs.more')}>
      <ProfileCard name={me.displayName || me.email} subtitle={about} />
      <MenuRow icon="settings-outline" label={t('settings.title')} href="/settings" />
      <OtherWorkspaces />
      {Object.keys(GROUP_ICONS).map((name) => (
        <Group key={name} name={name} rows={rows.filter(({ group }) => group === name)} />
      ))}
      <LockSwitch />
      <SignOutRow />
      <Text variant="caption" className="text-center">{`${APP_NAME} ${installedVersion()}`}</Text>
    </Screen>
  );
}
