import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** Android limits AsyncStorage to 6 MB in total, which the guides share with the trips. */
const MAX_CACHE_BYTES = 2_500_000;

interface GuideState {
  isStepFree: boolean;
  /** Most recently fetched first. */
  cachedGuides: { iata: string; byteCount: number }[];
}

export const useGuideStore = create<GuideState>()(
  persist((): GuideState => ({ isStepFree: false, cachedGuides: [] }), {
    name: 'farewing.airportGuide',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setStepFree(isStepFree: boolean): void {
  useGuideStore.setState({ isStepFree });
}

async function waitForHydration(): Promise<void> {
  if (!useGuideStore.persist.hasHydrated()) {
    await useGuideStore.persist.rehydrate();
  }
}

export async function clearCachedGuideIndex(): Promise<void> {
  await waitForHydration();
  useGuideStore.setState({ cachedGuides: [] });
}

/** Records a cached guide. Returns the airports whose guides no longer fit, which the caller must remove. */
export async function recordCachedGuide(iata: string, byteCount: number): Promise<string[]> {
  await waitForHydration();
  const entries = [
    { iata, byteCount },
    ...useGuideStore.getState().cachedGuides.filter(entry => entry.iata !== iata),
  ];
  let totalByteCount = 0;
  const cachedGuides = entries.filter(entry => {
    totalByteCount += entry.byteCount;
    return totalByteCount <= MAX_CACHE_BYTES;
  });
  useGuideStore.setState({ cachedGuides });
  return entries.slice(cachedGuides.length).map(entry => entry.iata);
}
