import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { useIsWide } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useChosenInView } from './useChosenInView';

export function Pill({ label, icon, trailingIcon, selected, ...props }) {
  const tone = selected ? 'on-accent' : 'body';
  return (
    <Touchable {...props} className="min-h-11 max-w-full justify-center">
      <View
        className={`min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1 ${selected ? 'bg-accent' : 'bg-chip'}`}
      >
        {icon ? <Icon name={icon} size={16} tone={tone} /> : null}
        <Text variant="label" tone={tone} className="shrink">
          {label}
        </Text>
        {trailingIcon ? <Icon name={trailingIcon} size={16} tone={tone} /> : null}
      </View>
    </Touchable>
  );
}

// One choice among `options`. The row scrolls sideways from edge to edge of the page, unless it may `wrap`.
// In a wide window it always wraps, as a mouse does not scroll sideways.
export function Pills({ options, value, onChange, label, wrap, disabled }) {
  const wraps = useIsWide() || wrap;
  const { scroller, measure } = useChosenInView(value);
  const pills = (
    <View
      role="radiogroup"
      aria-label={label}
      className={`flex-row gap-x-2 ${wraps ? 'max-w-full flex-wrap' : 'px-4'}`}
    >
      {options.map((option) => {
        const selected = (option.value ?? '') === (value ?? '');
        return (
          <Pill
            key={String(option.value)}
            role="radio"
            aria-checked={selected}
            {...{ selected, disabled }}
            label={option.label}
            icon={option.icon}
            onLayout={wraps ? undefined : measure(option.value)}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
  if (wraps) return pills;
  return (
    <View className="-mx-4">
      <ScrollView {...scroller}>{pills}</ScrollView>
    </View>
  );
}
