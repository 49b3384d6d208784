import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from '@/api/ApiContext';

import { buildGuideQuery, combineGuideSources, findBundledGuide } from '../guideQuery';

export function useAirportGuide(iata: string) {
  const { data, dataUpdatedAt, error, refetch } = useQuery(buildGuideQuery(useApi(), iata));
  const guideData = useMemo(
    () => combineGuideSources(data, dataUpdatedAt, findBundledGuide(iata)),
    [data, dataUpdatedAt, iata],
  );
  return { data: guideData, error, refetch };
}
