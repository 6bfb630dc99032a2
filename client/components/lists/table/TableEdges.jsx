import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddress } from '../../address';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { Tick } from '../many/Tick';
import { ButtonRoom, cellProps, Cells } from './Cells';

const OPPOSITE = { asc: 'desc', desc: 'asc' };

function Heading({ column, sorting }) {
  const { t } = useTranslation();
  const [, change] = useAddress();
  const isSorted = column.sorts && sorting.sort === column.key;
  const direction = isSorted ? (OPPOSITE[OPPOSITE[sorting.direction]] ?? column.sorts) : null;
  const label = (
    <Text
      variant="caption"
      weight="semibold"
      tone={isSorted ? 'title' : 'body'}
      numberOfLines={2}
      className={`shrink ${column.align === 'right' ? 'text-right' : ''}`}
    >
      {column.label}
    </Text>
  );
  const { className, style } = cellProps(column);
  if (!column.sorts) return <View {...{ className, style }}>{label}</View>;
  return (
    <Touchable
      wide
      aria-label={t(`table.sort.${direction ?? 'by'}`, { column: column.label })}
      onPress={() => change({ sort: column.key, direction: OPPOSITE[direction] ?? column.sorts })}
      className={`${className} gap-1 rounded-none`}
      style={style}
    >
      {label}
      {direction ? <Icon name={direction === 'asc' ? 'arrow-up' : 'arrow-down'} size={14} tone="accent-icon" /> : null}
    </Touchable>
  );
}

export function TableHead({ table: { columns, sorting, buttons }, tick }) {
  return (
    <View className="min-h-10 flex-row rounded-t-lg border-b border-line bg-card">
      {tick ? <Tick {...tick} /> : null}
      {columns.map((column) => (
        <Heading key={column.key} {...{ column, sorting }} />
      ))}
      <ButtonRoom count={buttons} />
    </View>
  );
}

export function TableTotals({ table: { columns, buttons }, hasTicks }) {
  if (!columns.some(({ total }) => total)) return null;
  return (
    <View testID="totals" className={`min-h-11 flex-row border-t border-line bg-card ${hasTicks ? 'pl-10' : ''}`}>
      <Cells strong columns={columns} contentOf={({ total }) => total} />
      <ButtonRoom count={buttons} />
    </View>
  );
}
