import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkRenewal } from '../../context/LinkRenewalContext';
import useRefresh from '../../hooks/useRefresh';
import { readableWidth, space } from '../../styles/tokens';
import { itemsOf } from '../../utils/pages';
import Spinner from '../ui/Spinner';
import BlankCards from './BlankCards';
import LongList from './LongList';
import { AwaitingData, isStale, StaleNotice, usableData } from './queryState';
import SteadyCard from './SteadyCard';

const CLEAR_OF_CREATE_BUTTON = 80;
export const idOf = (item) => item.id ?? item.userId;

/**
 * A list reports its end only once, perhaps while it is being renewed or is offline. So the wish
 * for more stands until the list has grown, which also carries it past a page with nothing new.
 */
function useNextPage({ hasNextPage, isFetching, isFetchNextPageError, fetchNextPage }, length) {
  const [endSeenAt, setEndSeenAt] = useState(0);
  if (endSeenAt !== 0 && endSeenAt !== length) setEndSeenAt(0);
  const isDue = endSeenAt === length && hasNextPage && !isFetching && !isFetchNextPageError;
  useEffect(() => {
    if (isDue) fetchNextPage();
  });
  return () => setEndSeenAt(length);
}

/** Every list: loading, failure with retry, empty, the saved copy, refresh and the next page. */
export default function PagedList({
  query,
  renderItem,
  header,
  footer,
  empty,
  keyOf = idOf,
  freshForMs,
  ...props
}) {
  const refreshControl = useRefresh(query, freshForMs);
  const data = usableData(query);
  const items = useMemo(() => {
    // An item that moved between two pages' fetches comes twice.
    const byKey = new Map(itemsOf(data).map((item) => [keyOf(item), item]));
    return [...byKey.values()];
  }, [data, keyOf]);

  const loadMore = useNextPage(query, items.length);

  return (
    <LinkRenewal query={query}>
      <LongList
        data={items}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <View style={styles.item}>
            <SteadyCard>{renderItem(item)}</SteadyCard>
          </View>
        )}
        ListHeaderComponent={
          <View style={[styles.part, (header || isStale(query)) && styles.item]}>
            {header}
            {data && !query.isFetchNextPageError && (
              <StaleNotice query={query} onRetry={query.refetch} />
            )}
          </View>
        }
        ListEmptyComponent={data ? empty : <AwaitingData query={query} Loading={BlankCards} />}
        ListFooterComponent={
          <View style={styles.part}>
            {data && query.hasNextPage && query.isFetching && <Spinner size="small" />}
            {query.isFetchNextPageError && (
              <StaleNotice query={query} onRetry={query.fetchNextPage} />
            )}
            {footer}
          </View>
        }
        onEndReached={loadMore}
        onEndReachedThreshold={1}
        windowSize={9}
        // Android would detach a row that the keyboard pushes out of sight, and so close its sheet.
        removeClippedSubviews={false}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...props}
      />
    </LinkRenewal>
  );
}

const styles = StyleSheet.create({
  content: {
    ...readableWidth,
    flexGrow: 1,
    padding: space.m,
    paddingBottom: CLEAR_OF_CREATE_BUTTON,
  },
  item: { paddingBottom: space.m },
  part: { gap: space.s },
});
