import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useFlightStatus } from '@/api/useFlightStatus';
import { Card } from '@/components/ui';
import { AirportGuideRow } from '@/features/airport-guide';
import { spacing } from '@/theme';

import type { Flight } from '../segments';

export function DepartureGuideCard({ flight }: { flight: Flight }) {
  const navigation = useNavigation();
  const status = useFlightStatus(flight.flightKey);
  const { code, city } = flight.startLocation;
  if (code === null) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <AirportGuideRow
        airport={{ code, city }}
        gate={status?.depGate}
        terminal={status?.depTerminal ?? flight.departureTerminal}
        onPress={() =>
          navigation.navigate('AirportGuide', { iata: code, departureFlightKey: flight.flightKey })
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
