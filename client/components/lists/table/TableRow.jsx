import { View } from 'react-native';
import { useFormat } from '@/store';
import { Content, Pane } from '../../Card';
import { Icon } from '../../Icon';
import { Tick } from '../many/Tick';
import { ButtonRoom, Cells } from './Cells';

// A list that names no columns gets these, filled from its ListRow.
const PLAIN_COLUMNS = [
  { key: 'title', flex: 3, strong: true, lines: 2 },
  { key: 'about', flex: 4 },
  { key: 'badge', flex: 1.6, align: 'right' },
  { key: 'figure', flex: 1.4, align: 'right' },
];

function About({ parts }) {
  return (
    <View className="flex-1 flex-row flex-wrap items-center gap-x-3">
      {parts.map((part, at) => (
        <Content key={at} variant="detail" tone="body" numberOfLines={2} className="shrink">
          {part}
        </Content>
      ))}
    </View>
  );
}

// The negative margin takes back the gap that the list leaves between cards.
export function TableRow({
  row,
  parts: { title, subtitle, detail, icon, leading, amount, currency, value, badge, trailing },
  ...press
}) {
  const { money } = useFormat();
  const { item, index, table, tick, isOpen, onOpen, id, onFocus } = row;
  const plain = {
    title,
    subtitle,
    detail,
    about: <About parts={[subtitle, detail]} />,
    badge,
    figure: typeof amount === 'number' ? money(amount, currency) : value,
  };
  const ground = isOpen ? 'bg-tint' : tick?.value ? 'bg-chip' : '';
  return (
    <View className={`flex-row border-b border-line ${row.isLast ? '' : '-mb-2'} ${ground}`}>
      {tick ? <Tick {...tick} /> : null}
      <Pane
        {...press}
        {...(press.href && { link: true, onOpen })}
        {...{ id, onFocus }}
        {...(!press.href && !press.onPress && { tabIndex: -1 })}
        aria-current={isOpen || undefined}
        className="table-link min-h-[39px] flex-1 flex-row items-center rounded-none py-1"
      >
        {table.columns ? null : (leading ?? (icon ? <Icon name={icon} size={18} /> : null))}
        <Cells
          columns={table.columns ?? PLAIN_COLUMNS}
          contentOf={({ key, part, cell }) => (part || !cell ? plain[part ?? key] : cell(item, index))}
        />
      </Pane>
      <ButtonRoom count={table.buttons}>{trailing}</ButtonRoom>
    </View>
  );
}
