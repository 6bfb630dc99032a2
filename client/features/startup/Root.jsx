import { QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsWide } from '@/components';
import { useColors, useScheme } from '@/components/colors';
import { Overlays } from '@/components/overlays/Overlays';
import { STACK_OPTIONS } from '@/components/StackLayout';
import { ListTabBar } from '@/features/home/ListTabBar';
import { SideMenu } from '@/features/home/SideMenu';
import { useEntries } from '@/features/registry/useEntries';
import { describePage } from '@/platform/page';
import { useSession } from '@/store/session';
import { useStartup } from '@/store/startup';
import { queryClient, useCurrentMe, useLiveUpdates } from './queries';
import { useGate } from './useGate';
import { useInterruption } from './useInterruption';
import { usePendingLink } from './usePendingLink';
import { SplashUntilLoaded, useStartupChecks } from './useStartupSequence';

function useNavigationTheme() {
  const [scheme, { page }] = [useScheme(), useColors()];
  const { language } = useTranslation().i18n;
  useEffect(() => describePage({ scheme, language }), [scheme, language]);
  return useMemo(() => {
    const theme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...theme, colors: { ...theme.colors, background: page } };
  }, [scheme, page]);
}

function WhileSignedIn() {
  useCurrentMe();
  return null;
}

function WhileOpen() {
  useLiveUpdates();
  return useEntries('background').map(({ key, Component }) => <Component key={key} />);
}

// The router falls back on the first group whose guard holds.
function Groups({ gate, member }) {
  const guards = {
    '(startup)': Boolean(gate),
    '(auth)': !gate && !member,
    '(tabs)': member === 'staff',
    '(portal)': member === 'client',
    '(staff)': member === 'staff',
    '(account)': Boolean(member),
    'reset-password': !gate,
    '+not-found': Boolean(member),
  };
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      {Object.entries(guards).map(([name, guard]) => (
        <Stack.Protected key={name} guard={guard}>
          <Stack.Screen name={name} />
        </Stack.Protected>
      ))}
    </Stack>
  );
}

export function Root() {
  const checked = useStartupChecks();
  const started = useStartup((state) => state.started);
  const theme = useNavigationTheme();
  const [anyGate, isWide] = [useGate(), useIsWide()];
  const isCovered = useInterruption(anyGate);
  const gate = isCovered ? null : anyGate;
  const userId = useSession(({ me }) => me?.id);
  const member = useSession(({ me }) => (!gate && me?.workspace ? me.kind : null));
  usePendingLink({ checked, isOpen: Boolean(member), isJoining: Boolean(userId && !gate && !member) });
  if (!checked) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={theme}>
        <View className="flex-1 flex-row bg-page">
          <StatusBar style="auto" />
          {isWide && member === 'staff' ? <SideMenu /> : null}
          <View className="flex-1">
            <Groups gate={gate} member={member} />
            {!isWide && member === 'staff' ? <ListTabBar /> : null}
          </View>
          {userId && (!gate || gate === 'two-step') ? <WhileSignedIn key={`me:${userId}`} /> : null}
          {member ? <WhileOpen key={userId} /> : null}
          {started ? null : <SplashUntilLoaded />}
          <Overlays />
        </View>
      </ThemeProvider>
    </QueryClientProvider>
  );
}
