import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { IdeaCard } from './IdeaCard';
import type { TripIdea } from './useTripIdeas';

const MIN_CARD_HEIGHT = 76;
const MAX_CARD_HEIGHT = 178;
// The header, the search card, its button and the tab bar, which have to stay visible on a short phone.
const RESERVED_SCREEN_HEIGHT = 585;
const FORM_ROW_HEIGHT = 60;

interface IdeaCarouselProps {
  ideas: TripIdea[];
  /** The rows of the search card beyond the usual four. */
  extraFormRowCount: number;
  onSelect: (idea: TripIdea) => void;
}

export function IdeaCarousel({ ideas, extraFormRowCount, onSelect }: IdeaCarouselProps) {
  const { t } = useTranslation('fares');
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [carouselWidth, setCarouselWidth] = useState(window.width);
  const [pageIndex, setPageIndex] = useState(0);

  const reservedHeight = RESERVED_SCREEN_HEIGHT + extraFormRowCount * FORM_ROW_HEIGHT;
  const availableHeight = window.height - insets.top - insets.bottom - reservedHeight;
  const cardSize = {
    width: carouselWidth - 2 * spacing.lg,
    minHeight: Math.max(MIN_CARD_HEIGHT, Math.min(availableHeight, MAX_CARD_HEIGHT)),
  };
  const pageWidth = cardSize.width + spacing.sm;
  const pageNumber = Math.max(1, Math.min(pageIndex + 1, ideas.length));
  const origin = ideas[0].fare?.origin;

  return (
    <Column gap="sm">
      <ScrollView
        horizontal
        snapToInterval={pageWidth}
        decelerationRate="fast"
        disableIntervalMomentum
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={event => setCarouselWidth(event.nativeEvent.layout.width)}
        onScroll={event => setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))}
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {ideas.map(idea => (
          <IdeaCard key={idea.destination.code} idea={idea} style={cardSize} onPress={() => onSelect(idea)} />
        ))}
      </ScrollView>
      <Row gap="md" justify="space-between">
        <Text variant="caption" color="caption" isCompact>
          {origin ? t('ideas.fromOrigin', { city: origin.city }) : t('ideas.withoutFares')}
        </Text>
        <ProgressBar
          label={t('ideas.position', { number: pageNumber, count: ideas.length })}
          fraction={pageNumber / ideas.length}
          style={styles.position}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  position: { width: 56 },
});
