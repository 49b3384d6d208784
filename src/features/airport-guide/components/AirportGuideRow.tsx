import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';

import { IconTile, LinkRow } from '@/components/ui';
import { joinDetails } from '@/i18n/text';

import { findGate } from '../gateNames';
import { useAirportGuide } from '../hooks/useAirportGuide';
import { useSecurityWait } from '../hooks/useSecurityWaits';

interface AirportGuideRowProps {
  airport: { code: string; city: string };
  gate?: string | null;
  terminal?: string | null;
  showsSecurityWait: boolean;
  onPress: () => void;
}

/** The entry to an airport's guide. Showing it also caches that guide. */
export function AirportGuideRow({
  airport,
  gate,
  terminal,
  showsSecurityWait,
  onPress,
}: AirportGuideRowProps) {
  const { t } = useTranslation('airportGuide');
  const map = useAirportGuide(airport.code).data?.map;
  const wait = useSecurityWait(showsSecurityWait ? airport.code : null, terminal);
  const mapText = map && (findGate(map, gate) ? t('entryRoute', { gate }) : t('entryMap'));
  const waitText = wait && t(map ? 'entryWait' : 'entryWaitOnly', { minutes: wait.minutes });
  return (
    <LinkRow
      title={t('entryTitle', { city: airport.city })}
      subtitle={joinDetails(mapText, waitText) || undefined}
      leading={<IconTile icon={MapIcon} />}
      onPress={onPress}
    />
  );
}
