import { ScrollView, View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useChosenInView } from './useChosenInView';

// Tabs that do not fit scroll sideways, unless they may `wrap`.
// Five or more that wrap go three to a row on a phone, so that none is left alone on the second.
export function SegmentedTabs({ options, value, onChange, label, wrap }) {
  const { scroller, measure } = useChosenInView(value);
  const tabs = (
    <View role="tablist" aria-label={label} className={`grow flex-row ${wrap ? 'flex-wrap' : ''}`}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
          onLayout={measure(option.value)}
          onPress={() => onChange(option.value)}
          className={`min-h-11 grow p-1 ${wrap && options.length > 4 ? 'min-w-[26%] sm:min-w-0' : ''}`}
        >
          <View
            className={`grow items-center justify-center rounded-md px-2 ${option.value === value ? 'bg-accent' : ''}`}
          >
            <Text variant="label" tone={option.value === value ? 'on-accent' : 'body'}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
  return (
    <View className="overflow-hidden rounded-lg bg-chip">
      {wrap ? (
        tabs
      ) : (
        <ScrollView {...scroller} contentContainerClassName="grow">
          {tabs}
        </ScrollView>
      )}
    </View>
  );
}
