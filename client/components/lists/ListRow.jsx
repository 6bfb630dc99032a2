import { use } from 'react';
import { View } from 'react-native';
import { Avatar } from '../Avatar';
import { Content, Pane } from '../Card';
import { IconSquare } from '../Icon';
import { Amount, Text } from '../Text';
import { useLargeText } from '../layout';
import { TickMark } from './many/Tick';
import { RowContext } from '../rowContext';
import { TableRow } from './table/TableRow';

// A long press ticks a card, and from then on so does a tap.
function tickingOf({ tick, isSelecting }) {
  if (!isSelecting) return { onLongPress: tick.onToggle };
  return { role: 'checkbox', 'aria-checked': tick.value, href: undefined, onPress: tick.onToggle };
}

// `trailing` sits outside the pressable part, so it may hold a button of its own.
export function ListRow({ title, subtitle, detail, icon, avatar, leading, trailing, ...rest }) {
  const { amount, currency, value, badge, ...props } = rest;
  const hasAmount = typeof amount === 'number';
  const [isLarge, row] = [useLargeText(), use(RowContext)];
  if (row?.table) {
    const parts = { title, subtitle, detail, icon, leading, amount, currency, value, badge, trailing };
    return <TableRow {...{ row, parts }} {...props} />;
  }
  const figures =
    hasAmount || badge || value !== undefined ? (
      <View className={isLarge ? 'flex-row flex-wrap items-center gap-x-3 gap-y-1' : 'max-w-[55%] items-end gap-1'}>
        {hasAmount ? <Amount value={amount} currency={currency} /> : null}
        <Content variant="strong" tabular>
          {value}
        </Content>
        <Content variant="caption">{badge}</Content>
      </View>
    ) : null;
  return (
    <View className="flex-row items-center rounded-xl bg-card">
      <Pane
        {...props}
        {...(row?.tick && tickingOf(row))}
        className="min-h-16 flex-1 flex-row items-center gap-3 rounded-xl px-4 py-2.5"
      >
        {row?.isSelecting ? <TickMark value={row.tick.value} size={24} /> : leading}
        {avatar ? <Avatar name={avatar} /> : null}
        {icon ? <IconSquare name={icon} tone="tint" /> : null}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2}>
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
