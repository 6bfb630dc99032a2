import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Button } from '../Button';
import { Content } from '../Card';
import { Icon } from '../Icon';
import { useIsWide } from '../layout';
import { PagedList } from '../lists/PagedList';
import { Sheet } from '../overlays/Sheet';
import { useSearch } from '../SearchBar';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { usePickerKeys } from './usePickerKeys';

export function OptionRow({ label, detail, value, selected, isMarked, onPress }) {
  return (
    <Touchable
      wide
      onPress={onPress}
      className={`min-h-[52px] flex-row items-center gap-3 rounded-xl px-4 py-2 ${selected ? 'bg-tint' : 'bg-card'} ${isMarked ? 'web:outline web:outline-2 web:-outline-offset-2 web:outline-accent-icon' : ''}`}
    >
      <View className="flex-1">
        <Text tone="title" weight={selected ? 'semibold' : 'regular'}>
          {label}
        </Text>
        <Content variant="detail" tone="body" numberOfLines={1}>
          {detail}
        </Content>
      </View>
      <Content variant="label" tabular>
        {value}
      </Content>
      {selected ? <Icon name="checkmark" tone="accent-icon" /> : null}
    </Touchable>
  );
}

// A browser measures rows a moment after drawing them, and FlashList throws for one that typing has removed meanwhile.
// So a short list is drawn afresh when its length changes.
const SHORT_LIST = 20;

const byName = (record) => ({ label: record.name });

function OpenPicker({
  title,
  onClose,
  useOptions,
  describe = byName,
  selectedId,
  onPick,
  noneLabel,
  addLabel,
  onAdd,
  children,
}) {
  const { t } = useTranslation();
  const { search, q } = useSearch();
  const query = useOptions({ q });
  const closeAnd = (next, input) => () => {
    onClose();
    return next(input);
  };
  const hasKeys = useIsWide() && Platform.OS === 'web';
  const { listRef, marked, enter } = usePickerKeys({
    text: search.value,
    q,
    query,
    onPick: (record) => (record ? closeAnd(onPick, record)() : onAdd && closeAnd(onAdd, q)()),
  });
  const add = onAdd ? (
    <Button
      writes
      variant="secondary"
      icon="add"
      title={addLabel ?? t('form.addNew')}
      onPress={closeAnd(onAdd, search.value.trim())}
    />
  ) : null;
  return (
    <Sheet tall scroll={false} title={title} onClose={onClose} footer={add}>
      <PagedList
        exportable={false}
        query={query}
        ref={listRef}
        order={hasKeys ? Math.min(query.items?.length ?? 0, SHORT_LIST) : undefined}
        search={hasKeys ? { ...search, autoFocus: true, blurOnSubmit: false, onSubmitEditing: enter } : search}
        filters={children}
        header={
          noneLabel && !search.value ? (
            <OptionRow label={noneLabel} selected={!selectedId} onPress={closeAnd(onPick, null)} />
          ) : null
        }
        renderItem={(record, index) => (
          <OptionRow
            {...describe(record)}
            selected={record.id === selectedId}
            isMarked={hasKeys && index === marked}
            onPress={closeAnd(onPick, record)}
          />
        )}
      />
    </Sheet>
  );
}

// `useOptions({ q })` is a hook that answers a paged list. It runs only while the sheet is open.
export const PickerSheet = ({ open = true, ...props }) => (open ? <OpenPicker {...props} /> : null);
