import { useTranslation } from 'react-i18next';

import { ErrorCard, OfflineBanner, Screen, ScreenBody, StackHeader } from '@/components/common';
import { formatInstant } from '@/i18n/dates';
import { joinDetails } from '@/i18n/text';

import { GuideSkeleton } from '../components/GuideSkeleton';
import { MappedGuide, type MappedGuideProps } from '../components/MappedGuide';
import { UnmappedGuide } from '../components/UnmappedGuide';
import { findGate } from '../gateNames';
import type { GuideData } from '../guideQuery';

interface GuideBodyProps extends Omit<MappedGuideProps, 'guide' | 'map'> {
  data: GuideData | undefined;
  error: Error | null;
  onRetry: () => void;
}

interface AirportGuideScreenViewProps extends GuideBodyProps {
  iata: string;
  isOffline: boolean;
  onBack: () => void;
}

function GuideBody({ data, error, onRetry, ...guideProps }: GuideBodyProps) {
  if (data?.map) {
    return <MappedGuide key={data.map.version} guide={data.guide} map={data.map} {...guideProps} />;
  }
  if (data) {
    const { waits, waitsError, now } = guideProps;
    return <UnmappedGuide guide={data.guide} waits={waits} waitsError={waitsError} now={now} />;
  }
  if (error) {
    return (
      <ScreenBody>
        <ErrorCard error={error} onRetry={onRetry} />
      </ScreenBody>
    );
  }
  return <GuideSkeleton />;
}

export function AirportGuideScreenView({
  iata,
  isOffline,
  onBack,
  ...bodyProps
}: AirportGuideScreenViewProps) {
  const { t } = useTranslation('airportGuide');
  const { data, flights } = bodyProps;
  const terminal = data?.map && findGate(data.map, flights.departure?.gate)?.terminal;
  return (
    <Screen background={data ? 'card' : 'page'}>
      <StackHeader
        title={data?.guide.name ?? t('title')}
        subtitle={joinDetails(
          terminal ?? iata,
          data && t('savedOffline', { time: formatInstant(data.savedAt) }),
        )}
        onBack={onBack}
      />
      {isOffline && <OfflineBanner cachedAt={data?.savedAt} />}
      <GuideBody {...bodyProps} />
    </Screen>
  );
}
