import { ScrollView, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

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
export function Pills({ options, value, onChange, label, wrap, disabled }) {
  const pills = (
    <View role="radiogroup" aria-label={label} className={`flex-row gap-x-2 ${wrap ? 'flex-wrap' : 'px-4'}`}>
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
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </View>
  );
  if (wrap) return pills;
  return (
    <View className="-mx-4">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
        {pills}
      </ScrollView>
    </View>
  );
}

// Tabs that do not fit scroll sideways, unless they may `wrap`.
// Five or more that wrap go three to a row on a phone, so that none is left alone on the second.
export function SegmentedTabs({ options, value, onChange, label, wrap }) {
  const tabs = (
    <View role="tablist" aria-label={label} className={`grow flex-row ${wrap ? 'flex-wrap' : ''}`}>
      {options.map((option) => (
        <Touchable
          key={String(option.value)}
          role="tab"
          aria-selected={option.value === value}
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
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="grow">
          {tabs}
        </ScrollView>
      )}
    </View>
  );
}
