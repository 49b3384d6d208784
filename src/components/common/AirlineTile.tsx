import { StyleSheet, View } from 'react-native';

import type { Airline } from '@/api/schema';
import { Text } from '@/components/ui';
import { useTheme } from '@/theme';

export function AirlineTile({ airline }: { airline: Pick<Airline, 'code' | 'color'> }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: airline.color ?? colors.neutralFill }]}>
      <Text variant="caption" weight="bold" color="onFill" isCompact>
        {airline.code}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 32, height: 32, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
