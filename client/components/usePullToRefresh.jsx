import { useState } from 'react';
import { Platform, RefreshControl } from 'react-native';
import { useOnline } from '@/store';
import { useColors } from './colors';

export function usePullToRefresh(onRefresh) {
  const [refreshing, setRefreshing] = useState(false);
  const online = useOnline();
  const { accent } = useColors();
  if (!onRefresh || Platform.OS === 'web') return undefined;

  async function refresh() {
    setRefreshing(true);
    await onRefresh();
    setRefreshing(false);
  }
  return <RefreshControl refreshing={refreshing && online} onRefresh={refresh} tintColor={accent} colors={[accent]} />;
}
