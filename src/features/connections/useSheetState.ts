import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

/** A sheet covers every screen, so it closes when a notification opens another one. */
export function useSheetState() {
  const [isOpen, setIsOpen] = useState(false);
  useFocusEffect(useCallback(() => () => setIsOpen(false), []));
  return [isOpen, setIsOpen] as const;
}
