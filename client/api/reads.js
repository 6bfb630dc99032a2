import { hashKey, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOnline } from '@/store/connection';
import { marksIn, noteDependencies } from './freshness';
import { respond } from './http';
import { isWithdrawn } from './queryClient';
import { searchSavedList } from './savedSearch';

const SEARCH_KEPT_FOR = 60_000;

const withoutBlanks = (params = {}) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => ![undefined, null, ''].includes(value)));

const filtersOf = (params) => hashKey([withoutBlanks({ ...params, sort: null, direction: null })]);

// Answers are saved for offline reading, searches aside.
function describe(kind, url, allParams, { enabled = true, save = true, ...options } = {}) {
  const params = withoutBlanks(allParams);
  return {
    queryKey: [url, params, kind],
    async queryFn({ queryKey, pageParam, signal }) {
      const cursor = pageParam ?? params.cursor;
      const { data, headers } = await respond({ url, params: { ...params, cursor }, signal });
      noteDependencies(queryKey, marksIn(headers['depends-on']), { isLaterPage: Boolean(pageParam) });
      return data;
    },
    enabled: Boolean(url) && enabled,
    meta: { save: save && !params.q },
    ...(params.q && { gcTime: SEARCH_KEPT_FOR }),
    ...options,
  };
}

// One GET. A null `url` waits.
export const useRecord = (url, params, options) => useQuery(describe('record', url, params, options));

// A list of { items, nextCursor }. `items` holds every page so far, and is undefined until there is one.
export function usePagedList(url, params, options) {
  const query = useInfiniteQuery({
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Rows stay in place while the next search or order is on its way.
    placeholderData: (previous, before) =>
      before?.queryKey[0] === url && (params?.q || filtersOf(before.queryKey[1]) === filtersOf(params))
        ? previous
        : undefined,
    ...describe('list', url, params, options),
  });
  const isHidden = isWithdrawn(query.error) || (query.isPlaceholderData && query.isPaused);
  const pages = isHidden ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const source = { url, params: withoutBlanks(params) };
  const online = useOnline();
  const { q, ...filters } = source.params;
  if (online || items || !q) return { ...query, items, source };
  return { ...query, items: searchSavedList([url, filters, 'list'], q), hasNextPage: false, isSavedOnly: true, source };
}
