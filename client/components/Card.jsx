import { View } from 'react-native';
import { Text } from './Text';
import { useLargeText } from './layout';
import { Touchable } from './Touchable';

const isBlank = (value) => [null, undefined, '', false].includes(value);

// A plain view until it is given somewhere to go.
export function Pane({ onPress, href, writes, disabled, ...props }) {
  return onPress || href ? <Touchable wide {...{ onPress, href, writes, disabled }} {...props} /> : <View {...props} />;
}

export function Card({ outlined, className = '', ...props }) {
  return (
    <Pane {...props} className={`rounded-xl p-4 ${outlined ? 'border border-line bg-page' : 'bg-card'} ${className}`} />
  );
}

export function Section({ title, action, children, className = '' }) {
  return (
    <View className={`gap-3 pt-3 ${className}`}>
      {title || action ? (
        <View className="flex-row flex-wrap items-center justify-between gap-3">
          <Text variant="group" className="shrink">
            {title}
          </Text>
          {action ? <View className="-my-3 -mr-3">{action}</View> : null}
        </View>
      ) : null}
      {children}
    </View>
  );
}

export const Divider = () => <View className="h-px bg-line" />;

// Shows text and numbers in the given look, and elements as they are.
export function Content({ children, ...look }) {
  if (isBlank(children)) return null;
  return typeof children === 'object' ? children : <Text {...look}>{children}</Text>;
}

// A row that can be pressed is taller. Those that stand among such rows are `tall` too.
export function KeyValue({ label, value, strong, tone, tall, ...props }) {
  const isLarge = useLargeText();
  if (isBlank(value)) return null;
  return (
    <Pane
      {...props}
      className={`flex-row items-center justify-between gap-x-4 ${isLarge ? 'flex-wrap' : ''} ${tall || props.onPress || props.href ? 'min-h-11' : ''} py-1`}
    >
      <Text variant={strong ? 'strong' : 'body'} className="shrink">
        {label}
      </Text>
      <Content
        variant={strong ? 'strong' : 'body'}
        tone={tone ?? 'title'}
        tabular
        className={`text-right ${isLarge ? 'shrink grow' : 'max-w-[65%]'}`}
      >
        {value}
      </Content>
    </Pane>
  );
}
