import { Tabs } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { initialsOf } from './Avatar';
import { Count } from './Button';
import { Icon } from './Icon';
import { READABLE } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const useNoCount = () => 0;

function Tab({ tab: { label, icon, person, useCount = useNoCount }, isActive, onPress }) {
  const count = useCount();
  const tone = isActive ? 'on-accent' : 'body';
  const disc = isActive ? '-mt-1.5 mb-1.5 bg-accent' : '';
  return (
    <Touchable
      role="tab"
      aria-label={count ? `${label} (${count})` : label}
      aria-selected={isActive}
      onPress={onPress}
      className="flex-1 items-center pb-1.5 pt-2.5"
    >
      <View className={`h-10 w-10 items-center justify-center rounded-full ${disc}`}>
        {person ? (
          <View className={`h-8 w-8 items-center justify-center rounded-full ${isActive ? '' : 'bg-chip'}`}>
            <Text variant="label" weight="bold" tone={tone} allowFontScaling={false}>
              {initialsOf(person)}
            </Text>
          </View>
        ) : (
          <Icon name={icon} size={24} tone={isActive ? tone : 'muted'} />
        )}
        <Count count={count} />
      </View>
      <Text
        variant="caption"
        weight={isActive ? 'semibold' : 'regular'}
        tone={isActive ? 'title' : 'muted'}
        maxFontSizeMultiplier={1.3}
        className="-mt-1 text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

export function TabRow({ tabs, activeName, onOpen }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="border-t border-line bg-page" style={{ paddingBottom: bottom }}>
      <View role="tablist" className="flex-row" style={READABLE}>
        {tabs.map((tab) =>
          tab.hidden ? null : (
            <Tab key={tab.name} tab={tab} isActive={tab.name === activeName} onPress={() => onOpen(tab)} />
          ),
        )}
      </View>
    </View>
  );
}

function TabBar({ tabs, hideBar, state, navigation }) {
  const { bottom } = useSafeAreaInsets();
  if (hideBar) return <View className="bg-page" style={{ height: bottom }} />;
  return (
    <TabRow
      tabs={tabs.filter(({ name }) => state.routeNames.includes(name))}
      activeName={state.routes[state.index].name}
      onOpen={({ name }) => navigation.navigate(name)}
    />
  );
}

// A group's layout. Each tab is { name, label, icon or person, hidden, useCount }, named after its route file.
export function TabLayout({ tabs, hideBar }) {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} {...{ tabs, hideBar }} />}>
      {tabs.map(({ name, hidden }) => (
        <Tabs.Protected key={name} guard={!hidden}>
          <Tabs.Screen name={name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
