import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { Column } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';

export const POPUP_HOST_NAME = 'popups';

const useOpenModalStore = create(() => ({ openCount: 0 }));

/**
 * While `isOpen`, screen readers skip the screens underneath, and `onClose` is called on Android's back action
 * and when the modal's screen loses focus.
 */
export function useModalBehavior(isOpen: boolean, onClose: () => void): void {
  // Undefined inside another modal, because a portal renders outside the navigator.
  const navigation = useContext(NavigationContext);
  const handleBlur = useEffectEvent(onClose);
  useBackHandler(isOpen, onClose);

  // A modal would cover the screen that a notification, a link or a 401 opens.
  useEffect(() => {
    if (isOpen) {
      return navigation?.addListener('blur', () => handleBlur());
    }
  }, [isOpen, navigation]);

  useEffect(() => {
    if (!isOpen) {
      return;
    }
    // A keyboard that is already open would cover the modal, which reacts only to later keyboard events.
    Keyboard.dismiss();
    useOpenModalStore.setState(state => ({ openCount: state.openCount + 1 }));
    return () => useOpenModalStore.setState(state => ({ openCount: state.openCount - 1 }));
  }, [isOpen]);
}

/**
 * Renders sheets and popups above `children`. They are portals instead of native modals, because iOS cannot
 * present a modal while the previous one is still closing, which chained pickers need.
 */
export function ModalHost({ children }: PropsWithChildren) {
  const hasOpenModal = useOpenModalStore(state => state.openCount > 0);
  return (
    <Column fill collapsable={false}>
      <BottomSheetModalProvider>
        <Column fill collapsable={false} aria-hidden={hasOpenModal}>
          {children}
        </Column>
        <PortalHost name={POPUP_HOST_NAME} />
      </BottomSheetModalProvider>
    </Column>
  );
}
