import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Text } from '@/components/ui';
import { photoColors, radius, spacing } from '@/theme';

import { PhotoViewer } from './PhotoViewer';
import { RemotePhoto } from './RemotePhoto';

interface PhotoGalleryProps {
  /** What the photos show. */
  title: string;
  urls: string[];
  /** Must give a height or an aspect ratio. */
  style: StyleProp<ViewStyle>;
}

/** Photos that page horizontally. A tap opens them full screen. */
export function PhotoGallery({ title, urls, style }: PhotoGalleryProps) {
  const { t } = useTranslation('photos');
  const [width, setWidth] = useState(0);
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const total = urls.length;
  if (total === 0) {
    return <RemotePhoto style={style} />;
  }
  return (
    <View style={[styles.frame, style]} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={event =>
          setVisibleIndex(Math.round(event.nativeEvent.contentOffset.x / Math.max(width, 1)))
        }
      >
        {urls.map((url, index) => (
          <Pressable
            key={url}
            role="button"
            aria-label={t('label', { title, position: index + 1, total })}
            onPress={() => setOpenedIndex(index)}
            style={({ pressed }) => [styles.page, { width }, pressed && styles.pressed]}
          >
            {/* Only the visible photo and its neighbours are downloaded. */}
            <RemotePhoto
              url={Math.abs(index - visibleIndex) <= 1 ? url : undefined}
              style={StyleSheet.absoluteFill}
            />
          </Pressable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View aria-hidden style={styles.counter}>
          <Text variant="caption" weight="semibold" color="onFill" isTabular isCompact>
            {t('position', { position: visibleIndex + 1, total })}
          </Text>
        </View>
      )}
      {openedIndex !== null && (
        <PhotoViewer
          title={title}
          urls={urls}
          initialIndex={openedIndex}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  page: { height: '100%' },
  pressed: { opacity: 0.85 },
  counter: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: photoColors.labelBackground,
    pointerEvents: 'none',
  },
});
