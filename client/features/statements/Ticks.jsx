import { View } from 'react-native';
import { Checkbox, ListRow, useField } from '@/components';

// Rows to tick, whose ids the form holds under `name`. Each row has the props of a ListRow and an `id`.
export function Ticks({ name, rows, onTicked }) {
  const { value: ticked, onChange } = useField(name);
  function toggle(id) {
    const ids = ticked.includes(id) ? ticked.filter((it) => it !== id) : [...ticked, id];
    onChange(ids);
    onTicked?.(ids);
  }
  return (
    <View className="gap-2">
      {rows.map(({ id, ...row }) => (
        <ListRow
          key={id}
          {...row}
          leading={
            <Checkbox
              hideLabel
              className="-mx-2"
              label={row.title}
              value={ticked.includes(id)}
              onChange={() => toggle(id)}
            />
          }
        />
      ))}
    </View>
  );
}
