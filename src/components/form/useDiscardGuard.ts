import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { DiscardDialogProps } from './DiscardDialog';

/**
 * Holds back any navigation that would remove the screen while `hasUnsavedInput`. Pass `dialogProps` to
 * DiscardDialog, and call `allowLeaving` before navigating after a save.
 */
export function useDiscardGuard(hasUnsavedInput: boolean) {
  const navigation = useNavigation();
  const isLeavingAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data: { action } }) => {
    if (isLeavingAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      Keyboard.dismiss();
      setPendingAction(action);
    }
  });

  function allowLeaving() {
    isLeavingAllowedRef.current = true;
  }

  function discardInput() {
    setPendingAction(null);
    if (pendingAction) {
      navigation.dispatch(pendingAction);
    }
  }

  const dialogProps: DiscardDialogProps = {
    isOpen: pendingAction !== null,
    onDiscard: discardInput,
    onClose: () => setPendingAction(null),
  };
  return { dialogProps, allowLeaving };
}
