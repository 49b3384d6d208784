import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AirlineTile } from '@/components/common';
import { Column, Row } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';

import type { LiveFlight } from '../liveFlight';

interface FlightTitleRowProps extends PropsWithChildren {
  airline: LiveFlight['airline'];
  badge: ReactNode;
}

/** The airline's tile beside lines of text. `badge` moves below the text when they do not fit side by side. */
export function FlightTitleRow({ airline, badge, children }: FlightTitleRowProps) {
  const hasLargeText = useHasLargeText();
  return (
    <Row gap="md">
      <AirlineTile airline={airline} />
      <Row fill wrap gap="xs">
        <Column style={[styles.titles, hasLargeText && styles.fullWidth]}>{children}</Column>
        <Column>{badge}</Column>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexGrow: 1, flexBasis: '55%' },
  fullWidth: { flexBasis: '100%' },
});
