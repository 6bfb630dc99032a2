import { View } from 'react-native';
import { Avatar } from '../Avatar';
import { Content, Pane } from '../Card';
import { IconSquare } from '../Icon';
import { Amount, Text } from '../Text';
import { useLargeText } from '../layout';

// `trailing` sits outside the pressable part, so it may hold a button of its own.
export function ListRow({ title, subtitle, detail, icon, avatar, leading, amount, value, badge, trailing, ...props }) {
  const hasAmount = typeof amount === 'number';
  const isLarge = useLargeText();
  const figures =
    hasAmount || badge || value !== undefined ? (
      <View className={isLarge ? 'flex-row flex-wrap items-center gap-x-3 gap-y-1' : 'max-w-[55%] items-end gap-1'}>
        {hasAmount ? <Amount value={amount} /> : null}
        <Content variant="strong" tabular>
          {value}
        </Content>
        <Content variant="caption">{badge}</Content>
      </View>
    ) : null;
  return (
    <View className="flex-row items-center rounded-xl bg-card">
      <Pane {...props} className="min-h-16 flex-1 flex-row items-center gap-3 rounded-xl px-4 py-2.5">
        {leading}
        {avatar ? <Avatar name={avatar} /> : null}
        {icon ? <IconSquare name={icon} tone="tint" /> : null}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={hasAmount && !isLarge ? 1 : 2}>
            {title}
          </Text>
          <Content variant="detail" numberOfLines={2}>
            {subtitle}
          </Content>
          <Content variant="caption" numberOfLines={2}>
            {detail}
          </Content>
          {isLarge ? figures : null}
        </View>
        {isLarge ? null : figures}
      </Pane>
      {trailing ? <View className="pr-2">{trailing}</View> : null}
    </View>
  );
}
