import { View } from 'react-native';
import { Content } from '../../Card';

export const cellProps = ({ flex = 1, minWidth = 0, align }) => ({
  className: `flex-row items-center px-2 ${align === 'right' ? 'justify-end' : ''}`,
  style: { flex, minWidth },
});

// `contentOf(column)` answers a text or an element.
export function Cells({ columns, contentOf, strong }) {
  return columns.map((column) => (
    <View key={column.key} {...cellProps(column)}>
      <Content
        variant={strong || column.strong ? 'label' : 'detail'}
        tone={strong || column.strong || column.align === 'right' ? 'title' : 'body'}
        tabular={column.align === 'right'}
        numberOfLines={column.lines ?? 1}
        className="shrink"
      >
        {contentOf(column)}
      </Content>
    </View>
  ));
}

const BUTTON_WIDTH = 44;

// Keeps a row's own buttons, or the lack of them, from pushing its cells out from under their headings.
export function ButtonRoom({ count = 0, children }) {
  if (!count && !children) return null;
  return (
    <View className="-my-0.5 items-end justify-center" style={{ minWidth: count * BUTTON_WIDTH }}>
      {children}
    </View>
  );
}
