import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { SavedCard, TravellerRequirements, TravellerSummary } from '@/api/schema';

import { assignTravellers, chooseTraveller, type SlotAssignment } from '../travellerSlots';

export interface TravellerSelection {
  travellers: TravellerSummary[];
  assignments: SlotAssignment[];
  onChoose: (slotIndex: number, travellerId: string) => void;
  onAdd: (slotIndex: number) => void;
  onEdit: (travellerId: string) => void;
}

export interface CardSelection {
  cards: SavedCard[];
  card?: SavedCard;
  onChoose: (cardId: string) => void;
  onAdd: () => void;
}

/** Calls `onAdded` when `items` gains an item, as it does when a form above this screen is saved. */
function useAddedItem(items: { id: string }[], onAdded: (id: string) => void): void {
  const previousItemsRef = useRef(items);
  const handleAdded = useEffectEvent(onAdded);
  useEffect(() => {
    const addedItem = items.find(item => previousItemsRef.current.every(({ id }) => id !== item.id));
    previousItemsRef.current = items;
    if (addedItem) {
      handleAdded(addedItem.id);
    }
  }, [items]);
}

export function useTravellerSelection(
  requirements: TravellerRequirements,
  travellers: TravellerSummary[],
  initialIds: (string | undefined)[] = [],
): TravellerSelection {
  const navigation = useNavigation();
  const [chosenIds, setChosenIds] = useState(initialIds);
  const addingSlotIndexRef = useRef<number>(null);
  const assignments = assignTravellers(requirements, travellers, chosenIds);

  function onChoose(slotIndex: number, travellerId: string) {
    setChosenIds(chooseTraveller(assignments, slotIndex, travellerId));
  }

  function onAdd(slotIndex: number) {
    addingSlotIndexRef.current = slotIndex;
    navigation.navigate('TravellerForm');
  }

  useAddedItem(travellers, travellerId => {
    const hasSlot = assignments.some(({ traveller }) => traveller?.id === travellerId);
    if (!hasSlot && addingSlotIndexRef.current !== null) {
      onChoose(addingSlotIndexRef.current, travellerId);
    }
    addingSlotIndexRef.current = null;
  });

  return {
    travellers,
    assignments,
    onChoose,
    onAdd,
    onEdit: travellerId => navigation.navigate('TravellerForm', { travellerId }),
  };
}

export function useCardSelection(savedCards: SavedCard[]): CardSelection {
  const navigation = useNavigation();
  const [chosenId, setChosenId] = useState<string>();
  const cards = savedCards.filter(card => !card.isExpired);
  useAddedItem(savedCards, setChosenId);
  return {
    cards,
    card: cards.find(({ id }) => id === chosenId) ?? cards.at(0),
    onChoose: setChosenId,
    onAdd: () => navigation.navigate('CardForm'),
  };
}
