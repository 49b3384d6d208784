import { t } from 'i18next';

import { OptionTile, Row } from '@/components/ui';
import { formatPrice } from '@/i18n/money';

import { FilterSection } from './FilterSection';

interface TileFilterProps<Value> {
  title: string;
  values: readonly Value[];
  selectedValues: (Value | null)[];
  /** The lowest price that each value would leave, with the other filters applied. */
  lowestPrices: Map<Value, number>;
  currency: string;
  formatLabel: (value: Value) => string;
  onToggle: (value: Value) => void;
}

export function formatLowestPrice(price: number | undefined, currency: string): string {
  return price === undefined
    ? t('offers:none')
    : t('offers:fromPrice', { price: formatPrice(price, currency) });
}

export function TileFilter<Value extends string | number>(props: TileFilterProps<Value>) {
  return (
    <FilterSection title={props.title}>
      <Row gap="sm" align="stretch" wrap>
        {props.values.map(value => (
          <OptionTile
            key={value}
            label={props.formatLabel(value)}
            detail={formatLowestPrice(props.lowestPrices.get(value), props.currency)}
            isSelected={props.selectedValues.includes(value)}
            onPress={() => props.onToggle(value)}
          />
        ))}
      </Row>
    </FilterSection>
  );
}
