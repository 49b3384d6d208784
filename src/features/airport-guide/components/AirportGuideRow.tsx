import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { Icon, IconTile, ListRow } from '@/components/ui';
import { joinDetails } from '@/i18n/text';

import { findGate } from '../gateNames';
import { useAirportGuide } from '../hooks/useAirportGuide';
import { useSecurityWait } from '../hooks/useSecurityWaits';

interface AirportGuideRowProps {
  airport: { code: string; city: string };
  gate?: string | null;
  terminal?: string | null;
  onPress: () => void;
}

/** The entry to an airport's guide. Showing it also caches that guide. */
export function AirportGuideRow({ airport, gate, terminal, onPress }: AirportGuideRowProps) {
  const { t } = useTranslation('airportGuide');
  const map = useAirportGuide(airport.code).data?.map;
  const wait = useSecurityWait(airport.code, terminal);
  const mapText = map && (findGate(map, gate) ? t('entryRoute', { gate }) : t('entryMap'));
  const waitText = wait && t(map ? 'entryWait' : 'entryWaitOnly', { minutes: wait.minutes });
  return (
    <ListRow
      title={t('entryTitle', { city: airport.city })}
      subtitle={joinDetails(mapText, waitText) || undefined}
      leading={<IconTile icon={MapIcon} />}
      trailing={<Icon icon={ChevronRight} color="caption" />}
      onPress={onPress}
    />
  );
}
