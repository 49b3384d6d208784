import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Column, ProgressBar, Row, Text } from '@/components/ui';
import { spacing } from '@/theme';

import { IdeaCard } from './IdeaCard';
import type { TripIdea } from './useTripIdeas';

interface IdeaCarouselProps {
  ideas: TripIdea[];
  cardHeight: number;
  onSelect: (idea: TripIdea) => void;
}

export function IdeaCarousel({ ideas, cardHeight, onSelect }: IdeaCarouselProps) {
  const { t } = useTranslation('fares');
  const window = useWindowDimensions();
  const [carouselWidth, setCarouselWidth] = useState(window.width);
  const [pageIndex, setPageIndex] = useState(0);

  const cardSize = { width: carouselWidth - 2 * spacing.lg, minHeight: cardHeight };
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
