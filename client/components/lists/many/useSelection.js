import xor from 'lodash/xor';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { toast } from '@/store';

// The ticked rows of a list. Another filter starts with none, so that nothing is done to rows that are out of sight.
export function useSelection({ items = [], source }) {
  const { t } = useTranslation();
  const scope = JSON.stringify(source);
  const [ticked, setTicked] = useState({ scope, ids: [] });
  if (ticked.scope !== scope) setTicked({ scope, ids: [] });
  const ids = new Set(ticked.ids);
  const rows = ids.size ? items.filter(({ id }) => ids.has(id)) : [];

  function select(chosen) {
    if (chosen.length > LIMITS.pageSize) toast(t('many.atMost', { most: LIMITS.pageSize }), 'waiting');
    setTicked({ scope, ids: chosen.slice(0, LIMITS.pageSize).map(({ id }) => id) });
  }
  const isAll = rows.length > 0 && rows.length === Math.min(items.length, LIMITS.pageSize);
  return {
    rows,
    select,
    isAll,
    has: ({ id }) => ids.has(id),
    toggle: (item) => select(xor(rows, [item])),
    toggleAll: () => select(isAll ? [] : items),
    clear: () => select([]),
  };
}
