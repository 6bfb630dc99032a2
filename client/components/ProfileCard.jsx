import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Card, Content, Pane } from './Card';
import { IconSquare } from './Icon';
import { Text } from './Text';

export function ProfileCard({ name, subtitle, badge, children, ...props }) {
  return (
    <Card outlined className="gap-3" {...props}>
      <View className="flex-row items-center gap-4">
        <Avatar name={name} size={56} />
        <View className="flex-1 gap-0.5">
          <Text variant="heading">{name}</Text>
          <Content variant="detail">{subtitle}</Content>
          {badge}
        </View>
      </View>
      {children}
    </Card>
  );
}

export function Fact({ icon, label, value, ...props }) {
  if (value === null || value === undefined || value === '') return null;
  return (
    <Pane {...props} className="min-h-11 flex-row items-center gap-3">
      <IconSquare name={icon} tone="tint" />
      <View className="flex-1">
        <Text variant="caption">{label}</Text>
        <Content tone={props.onPress || props.href ? 'accent' : 'title'}>{value}</Content>
      </View>
    </Pane>
  );
}
