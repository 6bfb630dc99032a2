import { useTranslation } from 'react-i18next';
import { APP_NAME } from '#domain/brand.js';
import { Fact, MenuGroup, MenuRow, ProfileCard, Screen, Text } from '@/components';
import { SignOutRow } from '@/features/auth/SignOutRow';
import { OtherWorkspaces } from '@/features/auth/OtherWorkspaces';
import { LockSwitch } from '@/features/lock/LockSwitch';
import { installedVersion } from '@/platform/device';
import { useMe } from '@/store';
import { useEntries } from '../registry/useEntries';

const GROUPS = ['sales', 'money', 'inventory', 'team', 'support', 'insights', 'workspace', 'account'];

export function MoreScreen() {
  const { t } = useTranslation('home');
  const me = useMe();
  const rows = useEntries('menuRows');
  const groups = GROUPS.map((name) => [name, rows.filter(({ group }) => group === name)]).filter(
    ([, own]) => own.length,
  );
  return (
    <Screen title={t('tabs.more')}>
      <ProfileCard name={me.displayName || me.email} subtitle={me.displayName ? me.email : null}>
        <Fact icon="business-outline" label={t('workspace')} value={me.workspace?.name} />
        <Fact icon="shield-checkmark-outline" label={t('role')} value={me.role?.name} />
      </ProfileCard>
      <OtherWorkspaces />
      {groups.map(([name, own]) => (
        <MenuGroup key={name} title={t(`groups.${name}`)}>
          {own.map(({ key, icon, label, href }) => (
            <MenuRow key={key} icon={icon} label={t(label)} href={href} />
          ))}
        </MenuGroup>
      ))}
      <MenuGroup>
        <LockSwitch />
        <SignOutRow />
      </MenuGroup>
      <Text variant="caption" className="text-center">{`${APP_NAME} ${installedVersion()}`}</Text>
    </Screen>
  );
}
