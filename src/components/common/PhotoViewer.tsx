import { Portal } from '@gorhom/portal';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import X from 'lucide-react-native/icons/x';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StatusBar, StyleSheet, View } from 'react-native';
import Gallery, { type GalleryRef, type RenderItemInfo } from 'react-native-awesome-gallery';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePhotoSource } from '@/api/usePhotoSource';
import { POPUP_HOST_NAME, useModalBehavior } from '@/components/modals/ModalHost';
import { Column, Icon, IconButton, Row, Text } from '@/components/ui';
import { photoColors, size, spacing } from '@/theme';

interface PhotoViewerProps {
  title: string;
  urls: string[];
  initialIndex?: number;
  onClose: () => void;
}

/** Full-screen photos with swipe and pinch to zoom. It is open while it is mounted. */
export function PhotoViewer(props: PhotoViewerProps) {
  useModalBehavior(true, props.onClose);
  return (
    <Portal hostName={POPUP_HOST_NAME}>
      <ViewerOverlay key="photo-viewer" {...props} />
    </Portal>
  );
}

function ViewerOverlay({ title, urls, initialIndex = 0, onClose }: PhotoViewerProps) {
  const { t } = useTranslation(['photos', 'common']);
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRef>(null);
  const [index, setIndex] = useState(initialIndex);

  function showPhoto(newIndex: number) {
    galleryRef.current?.setIndex(newIndex);
    setIndex(newIndex);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={t('gallery', { title })}
      onAccessibilityEscape={onClose}
      style={styles.overlay}
    >
      <StatusBar barStyle="light-content" />
      <Gallery
        ref={galleryRef}
        data={urls}
        initialIndex={initialIndex}
        keyExtractor={url => url}
        // The library's own image relies on StyleSheet.absoluteFillObject, which React Native has removed.
        renderItem={info => <ZoomablePhoto {...info} />}
        onIndexChange={setIndex}
        onSwipeToClose={onClose}
      />
      <Row gap="sm" style={[styles.bar, styles.topBar, { paddingTop: insets.top }]}>
        <Column fill>
          <Text variant="title" color="onFill" numberOfLines={1} isCompact>
            {title}
          </Text>
        </Column>
        <IconButton icon={X} label={t('common:close')} color="onFill" onPress={onClose} />
      </Row>
      <Row gap="lg" justify="center" style={[styles.bar, styles.bottomBar, { paddingBottom: insets.bottom }]}>
        <IconButton
          icon={ChevronLeft}
          label={t('previous')}
          color="onFill"
          disabled={index === 0}
          onPress={() => showPhoto(index - 1)}
        />
        <Text weight="semibold" color="onFill" isTabular aria-live="polite">
          {t('position', { position: index + 1, total: urls.length })}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('next')}
          color="onFill"
          disabled={index === urls.length - 1}
          onPress={() => showPhoto(index + 1)}
        />
      </Row>
    </View>
  );
}

function ZoomablePhoto({ item: url, setImageDimensions }: RenderItemInfo<string>) {
  const source = usePhotoSource(url);
  const [hasFailed, setHasFailed] = useState(false);
  if (!source || hasFailed) {
    return (
      <Column fill align="center" justify="center">
        <Icon icon={ImageOff} size={size.tile} color="onFill" strokeWidth={1.5} />
      </Column>
    );
  }
  return (
    <Image
      source={source}
      resizeMode="contain"
      onLoad={() => Image.getSize(source.uri, (width, height) => setImageDimensions({ width, height }))}
      onError={() => setHasFailed(true)}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    overflow: 'hidden',
    backgroundColor: photoColors.viewer,
  },
  bar: { position: 'absolute', left: 0, right: 0, backgroundColor: photoColors.labelBackground },
  topBar: { top: 0, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  bottomBar: { bottom: 0 },
});
