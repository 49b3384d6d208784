import { useState } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import { createStyles, spacing } from '@/theme';

interface ChartTooltipProps {
  text: string;
  centerX: number;
  containerWidth: number;
}

export function ChartTooltip({ text, centerX, containerWidth }: ChartTooltipProps) {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const translateX = Math.max(Math.min(centerX - width / 2, containerWidth - width), 0);
  return (
    <View
      style={[styles.tooltip, width === 0 && styles.unmeasured, { transform: [{ translateX }] }]}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Text variant="caption" weight="bold" color="onFill" isTabular isCompact>
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tooltip: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.inverseFill,
    pointerEvents: 'none',
  },
  unmeasured: { opacity: 0 },
}));
