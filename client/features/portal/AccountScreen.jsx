import { useTranslation } from 'react-i18next';
import { isModuleOn } from '#domain/permissions.js';
import { Fact, MenuGroup, MenuRow, Notice, ProfileCard, Screen } from '@/components';
import { SignOutRow } from '@/features/auth/SignOutRow';
import { OtherWorkspaces } from '@/features/auth/OtherWorkspaces';
import { useEntries } from '@/features/registry/useEntries';
import { LockSwitch } from '@/features/lock/LockSwitch';
import { useMe } from '@/store';
import { portalHas } from './PortalTabs';
import { useMyAccount } from './queries';

export function AccountScreen() {
  const { t } = useTranslation('portal');
  const me = useMe();
  const account = useMyAccount(portalHas(me, 'accounting')).data;
  const { name, email, phone } = me.workspace ?? {};
  return (
    <Screen title={t('tabs.account')}>
      {isModuleOn(me.workspace, 'portal') ? null : <Notice tone="waiting" message={t('switchedOff', { name })} />}
      <ProfileCard name={me.displayName || me.email} subtitle={me.email}>
        <Fact icon="person-outline" label={t('account.client')} value={account?.name} />
        <Fact
          icon="business-outline"
          label={t('account.firm')}
          value={[name, email, phone].filter(Boolean).join('\n')}
        />
      </ProfileCard>
      <OtherWorkspaces />
      <MenuGroup>
        {useEntries('portalRows').map(({ key, icon, label, href }) => (
          <MenuRow key={key} icon={icon} label={t(label)} href={href} />
        ))}
      </MenuGroup>
      <MenuGroup>
        <LockSwitch />
        <SignOutRow />
      </MenuGroup>
    </Screen>
  );
}
