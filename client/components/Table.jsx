import { ScrollView, View } from 'react-native';
import { Content, Pane } from './Card';

function Row({ columns, cellOf, cellRole = 'cell', variant = 'detail', tone = 'title', className, ...press }) {
  const isPressable = Boolean(press.onPress || press.href);
  return (
    <Pane
      {...press}
      role="row"
      className={`flex-row items-center gap-3 px-3 py-2.5 ${isPressable ? 'min-h-11' : ''} ${className}`}
    >
      {columns.map((column, index) => (
        <View
          key={column.key}
          role={cellRole}
          className={column.align === 'right' ? 'items-end' : ''}
          style={{ width: column.width ?? (index ? 96 : 120), flexGrow: index ? 1 : 3 }}
        >
          <Content
            variant={variant}
            tone={tone}
            tabular={column.align === 'right'}
            className={column.align === 'right' ? 'text-right' : ''}
          >
            {cellOf(column)}
          </Content>
        </View>
      ))}
    </Pane>
  );
}

// A column is { key, label, align, width, render }. A table that is too wide scrolls sideways.
export function Table({ columns, rows, footer, label, hrefOf }) {
  const cellsOf = (row) => (column) => (column.render ? column.render(row) : row[column.key]);
  return (
    <View className="overflow-hidden rounded-xl border border-line">
      <ScrollView horizontal tabIndex={0} contentContainerClassName="grow">
        <View role="table" aria-label={label} className="grow">
          <Row
            columns={columns}
            cellOf={(column) => column.label}
            cellRole="columnheader"
            variant="label"
            tone="body"
            className="bg-card"
          />
          {rows.map((row, index) => (
            <Row
              key={row.id ?? index}
              columns={columns}
              cellOf={cellsOf(row)}
              href={hrefOf?.(row)}
              className="border-t border-line"
            />
          ))}
          {footer ? (
            <Row
              columns={columns}
              cellOf={({ key }) => footer[key]}
              variant="label"
              className="border-t border-line bg-card"
            />
          ) : null}
        </View>
      </ScrollView>
    </View>
  );
}
