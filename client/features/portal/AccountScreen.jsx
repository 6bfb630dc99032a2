import { useTranslation } from 'react-i18next';
import { isModuleOn } from '#domain/permissions.js';
import { Fact, MenuGroup, MenuRow, Notice, ProfileCard, Screen, SelectInput } from '@/components';
import { LANGUAGE_OPTIONS } from '@/config/options';
import { SignOutRow } from '@/features/auth/SignOutRow';
import { useEntries } from '@/features/home/useEntries';
import { LockSwitch } from '@/features/startup/LockSwitch';
import { useMe } from '@/store';
import { portalHas } from './PortalTabs';
import { useChangeLanguage, useMyAccount } from './queries';

export function AccountScreen() {
  const { t } = useTranslation('portal');
  const [me, changeLanguage] = [useMe(), useChangeLanguage()];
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
      <MenuGroup>
        {useEntries('portalRows').map(({ key, icon, label, href }) => (
          <MenuRow key={key} icon={icon} label={t(label)} href={href} />
        ))}
      </MenuGroup>
      <SelectInput
        writes
        label={t('account.language')}
        options={LANGUAGE_OPTIONS}
        value={me.language}
        onChange={changeLanguage.run}
      />
      <MenuGroup>
        <LockSwitch />
        <SignOutRow />
      </MenuGroup>
    </Screen>
  );
}
