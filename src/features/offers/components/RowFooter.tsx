import type { PropsWithChildren } from 'react';

import type { Offer } from '@/api/schema';
import { Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { formatPrice } from '@/i18n/money';

/** The badges of a result beside its total and its price per night or day. */
export function RowFooter({
  offer,
  unitPrice,
  children,
}: PropsWithChildren<{ offer: Offer; unitPrice: string }>) {
  const hasLargeText = useHasLargeText();
  const Container = hasLargeText ? Column : Row;
  return (
    <Container gap="sm" align={hasLargeText ? 'stretch' : 'flex-end'}>
      <Row fill={!hasLargeText} gap="xs" wrap>
        {children}
      </Row>
      <Column align="flex-end">
        <Text variant="headline" isTabular>
          {formatPrice(offer.price, offer.currency)}
        </Text>
        <Text variant="caption" color="caption">
          {unitPrice}
        </Text>
      </Column>
    </Container>
  );
}
