import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';

import type { DestinationFare } from '@/api/schema';
import { Divider } from '@/components/ui';

import { DestinationRow } from './DestinationRow';

// Otherwise the list stays anchored to a row while fares of other dates replace it.
const SCROLL_ANCHORING = { disabled: true };

interface DestinationListProps {
  fares: DestinationFare[];
  currency: string;
  /** The list scrolls to this destination. */
  selectedCode?: string;
  header: ReactElement;
  emptyState: ReactElement;
  bottomPadding: number;
  isRefreshing: boolean;
  onRefresh: () => void;
  onFarePress: (fare: DestinationFare) => void;
}

export function DestinationList({
  fares,
  currency,
  selectedCode,
  header,
  emptyState,
  bottomPadding,
  isRefreshing,
  onRefresh,
  onFarePress,
}: DestinationListProps) {
  const listRef = useRef<FlashListRef<DestinationFare>>(null);
  const selectedIndex = fares.findIndex(fare => fare.destination.code === selectedCode);

  useEffect(() => {
    if (selectedIndex >= 0) {
      listRef.current?.scrollToIndex({ index: selectedIndex });
    }
  }, [selectedIndex]);

  return (
    <FlashList
      ref={listRef}
      data={fares}
      keyExtractor={fare => fare.destination.code}
      renderItem={({ item, index }) => (
        <DestinationRow
          fare={item}
          currency={currency}
          isHighlighted={index === selectedIndex}
          onPress={() => onFarePress(item)}
        />
      )}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={{ paddingBottom: bottomPadding }}
    />
  );
}
