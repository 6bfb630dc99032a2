import { router, usePathname } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TabRow } from '@/components';
import { useEntries } from '../registry/useEntries';
import { useStaffTabs } from './useStaffTabs';

// The lists behind Home's tiles are pushed over the tabs, and keep their bar.
export function ListTabBar() {
  const [path, tabs, tiles, { bottom }] = [usePathname(), useStaffTabs(), useEntries('tiles'), useSafeAreaInsets()];
  const isHere = ({ href }) => href.split('?')[0] === path;
  if (!tiles.some(isHere) || tabs.some(isHere)) return null;
  // The screen above has left room for the home bar already.
  return (
    <View style={{ marginTop: -bottom }}>
      <TabRow tabs={tabs} onOpen={({ href }) => router.dismissTo(href)} />
    </View>
  );
}
