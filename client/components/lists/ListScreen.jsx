import { useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { focusElement, pressElement } from '@/platform/keys';
import { useKeptInAddress, useSorting } from '../address';
import { Button, IconButton } from '../Button';
import { useColumnStyle, useHasRoomBeside, useIsWide } from '../layout';
import { Screen } from '../Screen';
import { useDebounced } from '../SearchBar';
import { useKeys } from '../useKeys';
import { ExportButton } from './ExportButton';
import { SelectionBar } from './many/SelectionBar';
import { useSelection } from './many/useSelection';
import { PagedList } from './PagedList';
import { RowContext } from '../rowContext';
import { TableHead, TableTotals } from './table/TableEdges';
import { useBeside } from './table/useBeside';
import { useColumns } from './table/useColumns';
import { useRowKeys } from './table/useRowKeys';

const textOf = (option) => String(option.value || 'all');

function useFiltersInAddress({ search, pills }) {
  const kept = pills?.inAddress === false ? undefined : pills;
  useKeptInAddress('q', useDebounced(search?.value), (text) => search?.onChange(text));
  useKeptInAddress('view', kept && textOf(kept), (text) => {
    const option = kept?.options.find((it) => textOf(it) === text);
    if (option) kept.onChange(option.value);
  });
}

// Rows that arrive in another order are drawn afresh. Reused, they would keep the old one for Tab and screen readers.
function useShownOrder({ isPlaceholderData }) {
  const asked = Object.values(useSorting()).join();
  const [shown, setShown] = useState(asked);
  if (shown !== asked && !isPlaceholderData) setShown(asked);
  return shown;
}

function CreateButton({ label, ...press }) {
  if (useIsWide()) return <Button small writes icon="add" title={label} className="ml-1" {...press} />;
  return <IconButton icon="add" variant="primary" writes label={label} {...press} />;
}

// Cards on a phone, and a table in a wide window. Its props are described in docs/developing/wide-windows.md.
export function ListScreen({ title, subtitle, back, actions, footer, create, empty, children, ...rest }) {
  const { columns: named, sortedBy, rowButtons, beside, many, cards, renderItem, search, ...list } = rest;
  const { t } = useTranslation();
  const [isWide, hasRoom, column, createId] = [useIsWide(), useHasRoomBeside(), useColumnStyle(true), useId()];
  const [record, selection, searchId] = [useBeside(beside), useSelection(list.query), useId()];
  const { items = [] } = list.query;
  const order = useShownOrder(list.query);
  const { listRef, restart, focusOf } = useRowKeys({
    items,
    order,
    onMove: record.id && record.open,
    onTick: many && selection.toggle,
  });
  useFiltersInAddress(rest);
  useKeys({
    '/': search && (() => focusElement(searchId)),
    n: create && (() => pressElement(createId)),
    Escape: selection.rows.length ? selection.clear : record.id && record.close,
  });

  const { sort, direction } = useSorting(named);
  const fits = ({ minor, key }) => !minor || key === sort || (hasRoom && !record.id);
  const fitting = isWide ? named?.filter((it) => it && fits(it)) : undefined;
  const columns = useColumns(fitting, list.query, Boolean(sortedBy));
  const table = isWide && !cards && { sorting: { sort: sort ?? sortedBy, direction }, columns, buttons: rowButtons };
  const hasColumns = Boolean(table.columns && items.length);
  const rowOf = (item, index) => ({
    item,
    index,
    table,
    ...focusOf(index),
    isLast: index === items.length - 1,
    isOpen: Boolean(record.id) && record.id === item.id,
    onOpen: record.open && (() => record.open(item)),
    isSelecting: selection.rows.length > 0,
    tick: many && {
      label: t('many.select', { name: many.nameOf(item) }),
      value: selection.has(item),
      onToggle: () => selection.toggle(item),
    },
  });
  const tickAll = many && { label: t('many.selectShown'), value: selection.isAll, onToggle: selection.toggleAll };
  const buttons = (
    <>
      {search || list.exportable === false ? null : <ExportButton query={list.query} />}
      {actions}
      {create ? <CreateButton {...create} id={createId} /> : null}
    </>
  );
  return (
    <Screen
      {...{ title, subtitle, back }}
      footer={footer && table ? <View className="w-full max-w-form self-end">{footer}</View> : footer}
      actions={buttons}
      aside={record.pane}
      scroll={false}
      fullWidth
      spread={!cards}
    >
      <PagedList
        {...list}
        spread={!cards}
        ref={listRef}
        order={order}
        search={search && { ...search, id: searchId, onFocus: restart }}
        tableHead={hasColumns ? <TableHead table={table} tick={tickAll} /> : null}
        renderItem={(item, index) => <RowContext value={rowOf(item, index)}>{renderItem(item, index)}</RowContext>}
        empty={{ action: create, ...empty }}
      />
      {hasColumns ? (
        <View style={column}>
          <TableTotals table={table} hasTicks={Boolean(many)} />
        </View>
      ) : null}
      {many ? <SelectionBar {...{ selection, many }} query={list.query} /> : null}
      {children}
    </Screen>
  );
}
