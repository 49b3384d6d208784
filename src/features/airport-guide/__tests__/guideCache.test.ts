import AsyncStorage from '@react-native-async-storage/async-storage';

import { createApiClient } from '@/api/client';
import { createQueryClient } from '@/api/queryClient';
import { BUNDLED_AIRPORTS } from '@/assets/airports/bundledAirports';
import { createInMemoryApi } from '@dev/api/inMemoryApi';
import { bostonGuide, bostonMap } from '@dev/fixtures/airportGuides';
import { noop } from '@dev/stories/noop';

import { buildGuideQuery, combineGuideSources } from '../guideQuery';
import { useGuideStore } from '../guideStore';
import storedStateV1 from './guideStore.v1.json';

const bundledGuide = { guide: bostonGuide, map: bostonMap, savedAt: 1000 };

function createGuideFetcher() {
  const server = createInMemoryApi();
  const api = createApiClient(server.connection, noop);
  const queryClient = createQueryClient();
  return {
    server,
    fetchGuide: (iata = 'BOS') => queryClient.fetchQuery({ ...buildGuideQuery(api, iata), staleTime: 0 }),
    countMapDownloads: () =>
      server.requests.filter(({ route }) => route === 'get /airports/{iata}/map').length,
  };
}

beforeEach(() => {
  delete BUNDLED_AIRPORTS.BOS;
});

it('downloads an unchanged map only once', async () => {
  const { fetchGuide, countMapDownloads } = createGuideFetcher();

  await fetchGuide();
  await fetchGuide();

  expect(countMapDownloads()).toBe(1);
});

it('downloads the map again when its version changes', async () => {
  const { server, fetchGuide } = createGuideFetcher();
  await fetchGuide();
  server.handlers['get /airports/{iata}'] = () => ({ ...bostonGuide, mapVersion: 'newer' });
  server.handlers['get /airports/{iata}/map'] = () => ({ ...bostonMap, version: 'newer' });

  expect((await fetchGuide()).downloadedMap?.version).toBe('newer');
});

it('does not download a map that is bundled', async () => {
  BUNDLED_AIRPORTS.BOS = () => bundledGuide;
  const { fetchGuide, countMapDownloads } = createGuideFetcher();

  const cachedGuide = await fetchGuide();

  expect(countMapDownloads()).toBe(0);
  expect(combineGuideSources(cachedGuide, 2000, bundledGuide)?.map).toBe(bostonMap);
});

it('opens the bundled guide when nothing is cached', () => {
  expect(combineGuideSources(undefined, 0, bundledGuide)).toBe(bundledGuide);
});

it('does not pair cached venues with a bundled map of another version', () => {
  const cachedGuide = { guide: { ...bostonGuide, mapVersion: 'older' }, downloadedMap: null };

  expect(combineGuideSources(cachedGuide, 2000, bundledGuide)).toBe(bundledGuide);
});

it('removes the least recently fetched guide from storage when the cache is full', async () => {
  const { server, fetchGuide } = createGuideFetcher();
  server.handlers['get /airports/{iata}'] = () => bostonGuide;
  server.handlers['get /airports/{iata}/map'] = () => ({ ...bostonMap, outlinePath: 'M0 0'.repeat(350_000) });
  await fetchGuide('BOS');

  await fetchGuide('OSL');

  const guideKeys = (await AsyncStorage.getAllKeys()).filter(key => key.includes('"airportGuide"'));
  expect(guideKeys).toEqual([expect.stringContaining('OSL')]);
});

it('opens version 1 of the stored state', async () => {
  await AsyncStorage.setItem('farewing.airportGuide', JSON.stringify(storedStateV1));

  await useGuideStore.persist.rehydrate();

  expect(useGuideStore.getState()).toEqual({
    isStepFree: true,
    cachedGuides: [{ iata: 'BOS', byteCount: 21000 }],
  });
});
