import { WatchPriceButton } from '@/features/alerts';
import { useLoadState } from '@/hooks/useLoadState';
import type { RootScreenProps } from '@/navigation/routes';

import { useForecast } from '../hooks/useForecast';
import { ForecastScreenView } from './ForecastScreen.view';

export function ForecastScreen({ route, navigation }: RootScreenProps<'Forecast'>) {
  const { criteria } = route.params;
  const [forecast, loadState] = useLoadState(useForecast(criteria));
  return (
    <ForecastScreenView
      {...loadState}
      criteria={criteria}
      forecast={forecast}
      watchButton={<WatchPriceButton criteria={criteria} placement="footer" />}
      onBack={navigation.goBack}
    />
  );
}
