import { router, useGlobalSearchParams, usePathname } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import mark from '@/assets/splash.png';
import { Avatar, Badge, Divider, IconSquare, mayLeaveForms, Text, Touchable } from '@/components';
import { useMe } from '@/store';
import { useEntries } from '../registry/useEntries';
import { useStaffTabs } from './useStaffTabs';

const useNoCount = () => 0;

function Place({ place: { label, icon, person, useCount = useNoCount }, isCurrent, onPress }) {
  const count = useCount();
  return (
    <Touchable
      wide
      aria-label={count ? `${label} (${count})` : label}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      className={`min-h-11 web:min-h-9 flex-row items-center gap-3 rounded-lg px-2 ${isCurrent ? 'bg-tint' : ''}`}
    >
      {person ? (
        <Avatar name={person} size={28} />
      ) : (
        <IconSquare name={icon} size={28} tone={isCurrent ? 'accent' : 'plain'} />
      )}
      <Text variant="label" tone={isCurrent ? 'title' : 'body'} className="flex-1">
        {label}
      </Text>
      {count ? <Badge tone="accent" label={count} /> : null}
    </Touchable>
  );
}

// A screen that lies under no place, such as a document's, keeps the one that it was reached from.
function useCurrentHref(places) {
  const [path, { type }] = [usePathname(), useGlobalSearchParams()];
  const [current, setCurrent] = useState(null);
  const shown = places.find(
    ({ href, types }) =>
      href === path || path.startsWith(`${href}/`) || (path.startsWith('/documents') && types?.includes(type)),
  )?.href;
  if (shown && shown !== current) setCurrent(shown);
  return current;
}

// The screens of the last place are closed first. Left open, each would be read again after every change.
async function open({ href, name: tab }) {
  if (!(await mayLeaveForms())) return;
  router.dismissTo(tab ? href : '/');
  router.navigate(href);
}

// The tabs and Home's tiles, beside every screen of a wide window.
export function SideMenu() {
  const { t } = useTranslation('home');
  const [me, { top, bottom }] = [useMe(), useSafeAreaInsets()];
  const tabs = useStaffTabs().filter(({ hidden }) => !hidden);
  const modules = useEntries('tiles')
    .filter(({ href }) => !tabs.some((tab) => tab.href === href))
    .map(({ label, icon, href, types }) => ({ label: t(label), icon, href, types }));
  const settings = { label: t('settings.title'), icon: 'settings-outline', href: '/settings' };
  const current = useCurrentHref([...tabs, ...modules, settings]);
  const draw = (place) => (
    <Place key={place.href} place={place} isCurrent={place.href === current} onPress={() => open(place)} />
  );
  return (
    <View
      role="navigation"
      className="w-60 border-r border-line bg-card"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <View className="min-h-16 flex-row items-center gap-3 px-5">
        <Image aria-hidden source={mark} style={{ width: 32, height: 32 }} />
        <Text variant="strong" numberOfLines={2} className="flex-1">
          {me.workspace?.name}
        </Text>
      </View>
      <ScrollView contentContainerClassName="gap-1 px-3 pb-1">
        <View>{tabs.slice(0, -1).map(draw)}</View>
        <Divider />
        <View>{modules.map(draw)}</View>
      </ScrollView>
      <View className="border-t border-line px-3 py-2">{[settings, tabs.at(-1)].map(draw)}</View>
    </View>
  );
}
