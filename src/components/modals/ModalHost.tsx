import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { useEffect, type PropsWithChildren } from 'react';
import { Keyboard } from 'react-native';
import { create } from 'zustand';

import { Column } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';

export const POPUP_HOST_NAME = 'popups';

const useOpenModalStore = create(() => ({ openCount: 0 }));

/** While `isOpen`, Android's back action calls `onClose` and screen readers skip the screens underneath. */
export function useModalBehavior(isOpen: boolean, onClose: () => void): void {
  useBackHandler(isOpen, onClose);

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
