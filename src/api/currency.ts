import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const useCurrencyStore = create<{ currency: string }>()(
  persist(() => ({ currency: 'USD' }), {
    name: 'farewing.currency',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The ISO 4217 code to request prices in: the account's currency, or a guest's choice. */
export function useCurrency(): string {
  return useCurrencyStore(state => state.currency);
}

export function setCurrency(currency: string): void {
  useCurrencyStore.setState({ currency });
}
