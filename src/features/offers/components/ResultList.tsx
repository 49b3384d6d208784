import { FlashList, type FlashListRef } from '@shopify/flash-list';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {
  memo,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ComponentType,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Column } from '@/components/ui';
import { formatPrice } from '@/i18n/money';
import { floatingShadow, spacing } from '@/theme';

import { useFrozenValue } from '../hooks/useFrozenValue';
import type { RowCardProps } from '../resultKind';
import { CHEAPEST_SORT, findTopRow, type ResultRow } from '../resultRows';
import type { SearchResults } from '../searchResults';
import { LockedDealsBanner } from './LockedDealsBanner';

const SCROLLED_OFFSET_THRESHOLD = 8;

interface ResultListProps<Row> {
  /** A change of this value is the user's own action: it shows the latest rows from the top. */
  resetKey: string;
  results: SearchResults;
  rows: Row[];
  RowCard: ComponentType<RowCardProps<Row>>;
  /** Receives the results that the rows on screen came from. */
  renderHeader: (shownResults: SearchResults) => ReactNode;
  emptyState: ReactElement;
  isRefreshing: boolean;
  onRefresh: () => void;
  onRowPress: (row: Row) => void;
  onSignIn: () => void;
}

/** Each page and each filter change creates new row objects, but keeps the offer objects that determine them. */
function areCardPropsEqual<Row extends ResultRow>(
  previous: RowCardProps<Row>,
  next: RowCardProps<Row>,
): boolean {
  return (
    previous.onPress === next.onPress &&
    previous.row.offers.length === next.row.offers.length &&
    previous.row.offers.every((offer, index) => offer === next.row.offers[index])
  );
}

/** While the list is touched or scrolled, new results are deferred so that no row moves. A button shows them. */
export function ResultList<Row extends ResultRow>(props: ResultListProps<Row>) {
  const { results, rows, RowCard, onRowPress, onSignIn } = props;
  const { t } = useTranslation('offers');
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [isTouched, setIsTouched] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);
  const MemoizedRowCard = useMemo(() => memo(RowCard, areCardPropsEqual), [RowCard]);
  const latest = useMemo(() => ({ results, rows }), [results, rows]);
  const [shown, showLatest] = useFrozenValue(latest, isTouched || isScrolled);
  const cheapestDeferredRow = isScrolled && shown !== latest ? findTopRow(rows, CHEAPEST_SORT) : undefined;

  function showLatestFromTop() {
    showLatest();
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  const handleReset = useEffectEvent(showLatestFromTop);
  useEffect(() => handleReset(), [props.resetKey]);

  return (
    <Column
      fill
      testID="result-list"
      onTouchStart={() => setIsTouched(true)}
      onTouchEnd={() => setIsTouched(false)}
      onTouchCancel={() => setIsTouched(false)}
    >
      <FlashList
        ref={listRef}
        data={shown.rows}
        keyExtractor={row => row.id}
        renderItem={({ item, index }) => (
          <Column gap="md" style={styles.item}>
            <MemoizedRowCard row={item} onPress={onRowPress} />
            {index === 0 && <LockedDealsBanner count={shown.results.lockedDealCount} onSignIn={onSignIn} />}
          </Column>
        )}
        ListHeaderComponent={
          <Column gap="md" style={styles.item}>
            {props.renderHeader(shown.results)}
          </Column>
        }
        ListEmptyComponent={
          <Column gap="md" style={styles.item}>
            {props.emptyState}
            <LockedDealsBanner count={shown.results.lockedDealCount} onSignIn={onSignIn} />
          </Column>
        }
        // At the top, cheaper rows must appear on screen instead of above it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
        refreshing={props.isRefreshing}
        onRefresh={props.onRefresh}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > SCROLLED_OFFSET_THRESHOLD)}
      />
      {cheapestDeferredRow && (
        <View style={styles.buttonArea}>
          <Button
            size="small"
            icon={ArrowUp}
            label={t('newResults', {
              price: formatPrice(cheapestDeferredRow.price, results.search.query.currency),
            })}
            onPress={showLatestFromTop}
            style={styles.button}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  buttonArea: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { boxShadow: floatingShadow },
});
