import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, MenuGroup, MenuRow, Screen, SearchBar } from '@/components';
import { usePlaces } from '../registry/usePlaces';

const GROUPS = ['workspace', 'account'];

export function SettingsScreen() {
  const { t } = useTranslation('home');
  const [text, setText] = useState('');
  const places = usePlaces(text);
  const groups = GROUPS.map((name) => [name, places.filter(({ group }) => group === name)]).filter(
    ([, rows]) => rows.length,
  );
  return (
    <Screen title={t('settings.title')} back="/more">
      <SearchBar value={text} onChange={setText} placeholder={t('settings.search')} />
      {groups.map(([name, rows]) => (
        <MenuGroup key={name} title={t(`groups.${name}`)}>
          {rows.map(({ key, icon, label, href }) => (
            <MenuRow key={key} {...{ icon, label, href }} />
          ))}
        </MenuGroup>
      ))}
      {groups.length ? null : <EmptyState icon="search-outline" title={t('noMatches.title')} />}
    </Screen>
  );
}
