import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { FlightForm } from '../flights/flightForm';
import { MIN_LEG_COUNT } from '../multi-city/legDrafts';

const MIN_CARD_HEIGHT = 76;
const MAX_CARD_HEIGHT = 178;
// The header, the carousel's caption, a search card with four rows, its button and the tab bar.
const RESERVED_SCREEN_HEIGHT = 585;
const FORM_ROW_HEIGHT = 60;

function countExtraFormRows(form: FlightForm): number {
  const addedLegCount = form.tripType === 'multiCity' ? form.legs.length - MIN_LEG_COUNT : 0;
  // The budget row and the nearby-airports row are never shown together.
  return addedLegCount + Number(form.isAnywhere || form.includeNearbyAirports);
}

/**
 * Keeps the search button on screen: the ideas shrink as the form grows, and follow the form where the screen has
 * no room above it. Only the flight form counts, so that switching to hotels or cars does not move the tabs.
 */
export function useIdeaLayout(flightForm: FlightForm): { isAboveForm: boolean; cardHeight: number } {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const hasLargeText = useHasLargeText();
  const availableHeight = height - insets.top - insets.bottom - RESERVED_SCREEN_HEIGHT;
  if (hasLargeText || availableHeight < MIN_CARD_HEIGHT) {
    return { isAboveForm: false, cardHeight: MAX_CARD_HEIGHT };
  }
  const remainingHeight = availableHeight - countExtraFormRows(flightForm) * FORM_ROW_HEIGHT;
  return {
    isAboveForm: true,
    cardHeight: Math.max(MIN_CARD_HEIGHT, Math.min(remainingHeight, MAX_CARD_HEIGHT)),
  };
}
