import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pills } from '@/components';
import { useRecentChoices } from '../queries';

// The `kind` ("parties" or "items") of the latest documents of this type, each one tap away.
export const Recent = memo(function Recent({ type, kind, onPick }) {
  const { t } = useTranslation('documents');
  const records = useRecentChoices(type).data?.[kind] ?? [];
  if (records.length === 0) return null;
  return (
    <Pills
      label={t(`recent.${kind}`)}
      options={records.map(({ id, name }) => ({
        value: id,
        label: name,
        icon: kind === 'items' ? 'add' : 'time-outline',
      }))}
      onChange={(id) => onPick(records.find((record) => record.id === id))}
    />
  );
});
