import { FlashList } from '@/platform/FlashList';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../Button';
import { READABLE, useColumnStyle } from '../layout';
import { Pills } from '../Pills';
import { SearchBar } from '../SearchBar';
import { ExportButton } from './ExportButton';
import { EmptyState, NoAnswer, Skeleton } from './states';
import { usePullToRefresh } from '../usePullToRefresh';

const NO_ITEMS = [];
const CONTENT = { paddingLeft: 16, paddingRight: 16, paddingBottom: 24 };
// New records arrive at the top, and should be seen there.
const STAY_AT_TOP = { disabled: true };
const TABLE = { spread: true, table: true };
const Gap = () => <View className="h-2" />;
const byId = (item, index) => String(item.id ?? index);

function Nothing({ query, empty, isFiltered }) {
  const { t } = useTranslation();
  if (!query.items) return <NoAnswer query={query} rows={6} />;
  if (isFiltered) {
    const message = t(query.isSavedOnly ? 'noMatches.savedOnly' : 'noMatches.message');
    return <EmptyState icon="search-outline" title={t('noMatches.title')} message={message} />;
  }
  return <EmptyState title={t('nothingYet')} {...empty} />;
}

export function LoadMore({ query }) {
  const { t } = useTranslation();
  if (!query.hasNextPage || !query.items) return null;
  return <Button small writes variant="secondary" title={t('loadMore')} onPress={() => query.fetchNextPage()} />;
}

// Fills a <Screen scroll={false} fullWidth>, so that a mouse scrolls it from beside its rows too.
// `query` comes from usePagedList.
export function PagedList({
  query,
  renderItem,
  search,
  pills,
  filters,
  tools,
  header,
  empty,
  filtered,
  exportable = true,
  spread,
  tableHead,
  order,
  ...props
}) {
  const column = useColumnStyle(spread);
  const isTable = column !== READABLE;
  const refreshControl = usePullToRefresh(query.refetch);
  const isFiltered = filtered ?? Boolean(search?.value || (pills?.value && pills.value !== pills.options[0].value));
  const loadMore = () => query.hasNextPage && !query.isError && query.fetchNextPage({ cancelRefetch: false });
  return (
    <View className="flex-1">
      {search || pills || filters ? (
        <View
          className={`px-4 pb-2 ${isTable ? 'flex-row flex-wrap items-center gap-x-4 gap-y-1' : 'gap-1'}`}
          style={column}
        >
          {search ? (
            <View className={`flex-row items-center gap-2 ${isTable ? (tools ? 'w-[412px]' : 'w-[360px]') : ''}`}>
              <View className="flex-1">
                <SearchBar {...search} />
              </View>
              {tools}
              {exportable ? <ExportButton query={query} variant="secondary" /> : null}
            </View>
          ) : null}
          {pills ? <Pills {...pills} /> : null}
          {filters}
        </View>
      ) : null}
      {tableHead && !header ? <View style={column}>{tableHead}</View> : null}
      <FlashList
        key={order}
        data={query.items ?? NO_ITEMS}
        renderItem={({ item, index }) => renderItem(item, index)}
        keyExtractor={byId}
        ItemSeparatorComponent={Gap}
        ListHeaderComponent={
          header ? (
            <>
              <View className={`gap-3 pb-3 ${isTable ? 'side-by-side' : ''}`}>{header}</View>
              {tableHead}
            </>
          ) : null
        }
        ListEmptyComponent={<Nothing {...{ query, empty, isFiltered }} />}
        ListFooterComponent={
          <View className="pt-2">{query.isFetchingNextPage ? <Skeleton rows={1} /> : <LoadMore query={query} />}</View>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={STAY_AT_TOP}
        contentContainerStyle={{ ...CONTENT, ...column }}
        dataSet={isTable ? TABLE : undefined}
        tabIndex={0}
        {...props}
      />
    </View>
  );
}

// The same list as plain rows, for a part of a page that already scrolls.
export function InlineList({ query, renderItem, empty, filtered, keyExtractor = byId }) {
  if (!query.items?.length) return <Nothing query={query} empty={empty} isFiltered={filtered} />;
  return (
    <View className="gap-2">
      {query.items.map((item, index) => (
        <View key={keyExtractor(item, index)}>{renderItem(item, index)}</View>
      ))}
      <LoadMore query={query} />
    </View>
  );
}
