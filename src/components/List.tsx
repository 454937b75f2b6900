import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { useColors } from '../theme/colors';
import { space } from '../theme/tokens';
import { isUnreachable, type Failure } from '../utils/http/failure';
import { describeFailure } from '../utils/i18n/problems';
import { Waiting } from './Message';
import { PullToRefresh } from './PullToRefresh';
import { Trouble } from './Trouble';

export type ListSource = {
  failure?: Failure;
  hasMore?: boolean;
  loadMore?: () => void;
  refresh: () => Promise<unknown>;
  retry: () => void;
};

type Props<Row> = Pick<FlashListProps<Row>, 'renderItem' | 'getItemType'> & {
  /** Undefined until there is something to show. */
  rows: Row[] | undefined;
  source: ListSource;
  empty: ReactElement;
};

const idOf = (row: { id: string }): string => row.id;

/** A recycling list with its loading, empty and failed states, pull to refresh and paging. */
export function List<Row extends { id: string }>({
  rows,
  source,
  empty,
  ...list
}: Props<Row>): ReactElement {
  const { failure, hasMore, loadMore, retry } = source;
  const colors = useColors();
  const ref = useRef<FlashListRef<Row>>(null);
  useScrollToTop(ref);

  const [isRefreshing, setIsRefreshing] = useState(false);
  function refresh(): void {
    setIsRefreshing(true);
    void source.refresh().then(() => setIsRefreshing(false));
  }
  const refreshControl = <PullToRefresh refreshing={isRefreshing} onRefresh={refresh} />;

  if (!rows?.length) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.fill}>
        {rows ? empty : <Waiting failure={failure} retry={retry} />}
      </ScrollView>
    );
  }
  return (
    <>
      {/* The Offline banner already speaks for an unreachable server. */}
      {failure && !isUnreachable(failure) && (
        <View style={styles.content}>
          <Trouble text={describeFailure(failure)} onAction={retry} />
        </View>
      )}
      <FlashList
        {...list}
        ref={ref}
        data={rows}
        keyExtractor={idOf}
        refreshControl={refreshControl}
        onEndReached={loadMore}
        onEndReachedThreshold={3}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          <View style={styles.footer}>
            {hasMore && failure && <Trouble text={describeFailure(failure)} onAction={retry} />}
            {hasMore && !failure && <ActivityIndicator color={colors.accentText} />}
          </View>
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  content: { paddingHorizontal: space.lg },
  footer: { paddingVertical: space.md },
});
