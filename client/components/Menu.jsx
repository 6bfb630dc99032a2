import { View } from 'react-native';
import { Content, Pane, Section } from './Card';
import { Icon, IconSquare } from './Icon';
import { Text } from './Text';

export function MenuGroup({ title, children }) {
  return (
    <Section title={title}>
      <View className="gap-2">{children}</View>
    </Section>
  );
}

export function MenuRow({ icon, label, detail, value, danger, chevron = true, ...props }) {
  return (
    <Pane {...props} className="min-h-14 flex-row items-center gap-3 rounded-xl border border-line bg-page px-3 py-2">
      {icon ? <IconSquare name={icon} tone={danger ? 'bad' : 'accent'} /> : null}
      <View className="flex-1">
        <Text variant="strong" tone={danger ? 'bad' : 'title'}>
          {label}
        </Text>
        <Content variant="detail">{detail}</Content>
      </View>
      <Content variant="detail" className="max-w-[40%] text-right">
        {value}
      </Content>
      {chevron && !danger && (props.onPress || props.href) ? <Icon name="chevron-forward" size={18} /> : null}
    </Pane>
  );
}
