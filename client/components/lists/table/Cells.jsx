import { View } from 'react-native';
import { Content } from '../../Card';

export const cellProps = ({ flex = 1, align }) => ({
  className: `flex-row items-center px-2 ${align === 'right' ? 'justify-end' : ''}`,
  style: { flex, minWidth: 0 },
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
