import { Portal } from '@gorhom/portal';
import { useEffect, useId, useState, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, floatingShadow, motion, radius, size, spacing } from '@/theme';

import { POPUP_HOST_NAME, useModalBehavior } from './ModalHost';

const ENTER_TIMING = { duration: motion.popupEnterMs, easing: Easing.out(Easing.quad) };
const EXIT_TIMING = { duration: motion.popupExitMs, easing: Easing.in(Easing.quad) };

interface PopupFrameProps extends PropsWithChildren {
  isOpen: boolean;
  label: string;
  onClose: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A centred card over a backdrop. `children` mount when it opens and unmount after it has faded out. */
export function PopupFrame(props: PopupFrameProps) {
  const { isOpen, onClose } = props;
  const popupId = useId();
  const [wasRecentlyOpen, setWasRecentlyOpen] = useState(isOpen);
  useModalBehavior(isOpen, onClose);

  useEffect(() => {
    if (isOpen) {
      setWasRecentlyOpen(true);
    } else if (wasRecentlyOpen) {
      const timer = setTimeout(() => setWasRecentlyOpen(false), motion.popupExitMs);
      return () => clearTimeout(timer);
    }
  }, [isOpen, wasRecentlyOpen]);

  if (!isOpen && !wasRecentlyOpen) {
    return null;
  }
  return (
    <Portal hostName={POPUP_HOST_NAME}>
      {/* The host renders its portals as an array; without a key, a popup inherits the state of a closed one. */}
      <AnimatedOverlay key={popupId} {...props} />
    </Portal>
  );
}

function AnimatedOverlay({ isOpen, label, onClose, style, children }: PopupFrameProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const visibility = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: visibility.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - visibility.get()) * spacing.md }],
  }));

  useEffect(
    () => visibility.set(isOpen ? withTiming(1, ENTER_TIMING) : withTiming(0, EXIT_TIMING)),
    [isOpen, visibility],
  );

  return (
    <Animated.View aria-hidden={!isOpen} style={[styles.overlay, !isOpen && styles.closing, fadeStyle]}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <KeyboardAvoidingView behavior="padding" style={styles.keyboardArea}>
        <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Animated.View
            role="dialog"
            aria-modal
            aria-label={label}
            onAccessibilityEscape={onClose}
            style={[styles.card, style, slideStyle]}
          >
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles(colors => ({
  overlay: { position: 'absolute', inset: 0, zIndex: 1, backgroundColor: colors.backdrop },
  closing: { pointerEvents: 'none' },
  keyboardArea: { flex: 1, pointerEvents: 'box-none' },
  safeArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  card: {
    width: '100%',
    maxWidth: size.popupWidth,
    flexShrink: 1,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.card,
    boxShadow: floatingShadow,
  },
}));
