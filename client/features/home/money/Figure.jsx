import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';

// A label over its figure, which opens exactly the records that it counts. Children go beside the figure.
export function Figure({ label, text, href, variant = 'stat', tone, children }) {
  return (
    <Touchable wide href={href} className="gap-0.5 rounded-xl px-4 pb-1 pt-3">
      <View className="flex-row items-center gap-1">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Icon name="chevron-forward" size={16} />
      </View>
      <View className="min-h-9 flex-row flex-wrap items-center justify-between gap-x-3">
        {text === undefined ? (
          <View className="h-5 w-32 rounded-full bg-line" />
        ) : (
          <Text {...{ variant, tone }} tabular numberOfLines={1} adjustsFontSizeToFit>
            {text}
          </Text>
        )}
        {children}
      </View>
    </Touchable>
  );
}

// A second figure of the same card, with records of its own.
export function SideFigure({ label, text, href, tone = 'body' }) {
  return (
    <Touchable
      wide
      href={href}
      className="min-h-11 flex-row flex-wrap content-center justify-between gap-x-3 rounded-xl px-4"
    >
      <Text variant="detail" tone={tone}>
        {label}
      </Text>
      <Text variant="label" tone={tone} tabular>
        {text}
      </Text>
    </Touchable>
  );
}

export function FigureCard({ children }) {
  return <View className="grow basis-72 justify-between rounded-xl bg-card pb-1">{children}</View>;
}
