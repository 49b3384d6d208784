import { queryOptions, type QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/client';
import { buildPersistedKey, removePersistedQueries } from '@/api/persistedQueries';
import { HOUR_MS } from '@/api/queryClient';
import type { AirportGuide, TerminalMap } from '@/api/schema';
import { getAccountId } from '@/api/session';
import { BUNDLED_AIRPORTS } from '@/assets/airports/bundledAirports';

import { clearCachedGuideIndex, recordCachedGuide } from './guideStore';

const MAX_PREFETCHED_COUNT = 6;

export interface GuideData {
  guide: AirportGuide;
  map: TerminalMap | null;
  /** When the guide was fetched or bundled, in epoch milliseconds. */
  savedAt: number;
}

/** The guide and its map are one row, because the venues refer to the map's nodes by index. */
interface CachedGuide {
  guide: AirportGuide;
  /** Null when the airport has no map, or the bundled one is current. */
  downloadedMap: TerminalMap | null;
}

export function findBundledGuide(iata: string): GuideData | undefined {
  return BUNDLED_AIRPORTS[iata]?.() as GuideData | undefined;
}

/** Falls back to the bundled guide when nothing is cached, or when an app update has replaced the map. */
export function combineGuideSources(
  cached: CachedGuide | undefined,
  cachedAt: number,
  bundled: GuideData | undefined,
): GuideData | undefined {
  if (!cached) {
    return bundled;
  }
  const { guide, downloadedMap } = cached;
  const map = [downloadedMap, bundled?.map].find(each => each?.version === guide.mapVersion) ?? null;
  return guide.mapVersion && !map && bundled ? bundled : { guide, map, savedAt: cachedAt };
}

function buildGuideKey(iata: string) {
  return buildPersistedKey(null, 'airportGuide', iata);
}

export function buildGuideQuery(api: ApiClient, iata: string) {
  return queryOptions({
    queryKey: buildGuideKey(iata),
    staleTime: HOUR_MS,
    async queryFn({ client, queryKey, signal }): Promise<CachedGuide> {
      const input = { path: { iata }, signal };
      let guide = await api.get('/airports/{iata}', input);
      let downloadedMap = client.getQueryData<CachedGuide>(queryKey)?.downloadedMap ?? null;
      if (!guide.mapVersion || guide.mapVersion === findBundledGuide(iata)?.map?.version) {
        downloadedMap = null;
      } else if (guide.mapVersion !== downloadedMap?.version) {
        downloadedMap = await api.get('/airports/{iata}/map', input);
        // The airport was imported again between the two requests.
        if (downloadedMap.version !== guide.mapVersion) {
          guide = await api.get('/airports/{iata}', input);
        }
      }

      const cachedGuide = { guide, downloadedMap };
      const evictedCodes = await recordCachedGuide(iata, JSON.stringify(cachedGuide).length);
      await Promise.all(evictedCodes.map(code => removePersistedQueries(client, buildGuideKey(code))));
      return cachedGuide;
    },
  });
}

/** Caches the guides of `airportCodes`, which are in the order that the user will need them. Never rejects. */
export async function prefetchGuides(
  queryClient: QueryClient,
  api: ApiClient,
  airportCodes: string[],
): Promise<void> {
  const accountId = getAccountId();
  // The cache evicts the least recently fetched guide, so the first airport is fetched last.
  for (const iata of [...new Set(airportCodes)].slice(0, MAX_PREFETCHED_COUNT).reverse()) {
    if (accountId !== getAccountId()) {
      return;
    }
    await queryClient.prefetchQuery(buildGuideQuery(api, iata));
  }
}

/** Guides and security waits are public, but the set of cached airports reveals an account's trips. */
export async function clearCachedGuides({ queryClient }: { queryClient: QueryClient }): Promise<void> {
  await Promise.all([
    removePersistedQueries(queryClient, buildPersistedKey(null, 'airportGuide')),
    removePersistedQueries(queryClient, buildPersistedKey(null, 'securityWaits')),
    clearCachedGuideIndex(),
  ]);
}
