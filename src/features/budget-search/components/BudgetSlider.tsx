import { useTranslation } from 'react-i18next';

import type { DestinationFare } from '@/api/schema';
import { Slider } from '@/components/ui';

interface BudgetSliderProps {
  /** Cheapest first, and not empty. */
  fares: DestinationFare[];
  maxBudget: number | null;
  onChange: (maxBudget: number) => void;
}

export function BudgetSlider({ fares, maxBudget, onChange }: BudgetSliderProps) {
  const { t } = useTranslation('fares');
  const highestPrice = Number(fares[fares.length - 1].price);
  // A power of ten that gives roughly a hundred steps in any currency.
  const step = Math.max(1, 10 ** (Math.round(Math.log10(highestPrice)) - 2));
  const max = Math.ceil(highestPrice / step) * step;
  return (
    <Slider
      label={t('budget.slider')}
      value={Math.min(maxBudget ?? max, max)}
      min={step}
      max={max}
      step={step}
      onChange={onChange}
    />
  );
}
