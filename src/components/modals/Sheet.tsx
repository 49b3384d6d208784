import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenFooter } from '@/components/common';
import { Column } from '@/components/ui';
import { createStyles, floatingShadow, motion, radius, spacing } from '@/theme';

import { ModalHeader } from './ModalHeader';
import { useModalBehavior } from './ModalHost';

const ENTER_TIMING = { duration: motion.sheetEnterMs, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: motion.sheetExitMs, easing: Easing.in(Easing.cubic) };
const TALL_SNAP_POINTS = ['94%'];
// Leaves horizontal drags to sliders and chip rows.
const VERTICAL_DRAG_THRESHOLD: [number, number] = [-spacing.md, spacing.md];

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** With a footer the sheet is tall and only its content scrolls; without one it fits its content. */
  footer?: ReactNode;
  onClose: () => void;
}

export function Sheet({ isOpen, title, subtitle, headerAction, footer, onClose, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isPresentedRef = useRef(false);
  useModalBehavior(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      sheetRef.current?.present();
    } else if (isPresentedRef.current) {
      sheetRef.current?.dismiss(EXIT_TIMING);
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleDismiss() {
    isPresentedRef.current = false;
    if (isOpen) {
      onClose();
    }
  }

  const header = <ModalHeader title={title} subtitle={subtitle} action={headerAction} onClose={onClose} />;
  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      topInset={insets.top}
      snapPoints={footer ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!footer}
      activeOffsetY={VERTICAL_DRAG_THRESHOLD}
      animationConfigs={ENTER_TIMING}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      {footer ? (
        <Column fill role="dialog" aria-label={title}>
          {header}
          <BottomSheetScrollView contentContainerStyle={styles.content}>{children}</BottomSheetScrollView>
          <ScreenFooter>{footer}</ScreenFooter>
        </Column>
      ) : (
        <BottomSheetScrollView>
          <View role="dialog" aria-label={title} style={{ paddingBottom: insets.bottom }}>
            {header}
            <View style={styles.content}>{children}</View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles(colors => ({
  background: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
    pointerEvents: 'none',
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.strongBorder,
  },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
