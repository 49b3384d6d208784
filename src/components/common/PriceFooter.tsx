import { StyleSheet, View } from 'react-native';

import { Button, Row, Text, type ButtonProps } from '@/components/ui';

import { ScreenFooter } from './Screen';

interface PriceFooterProps {
  price: string;
  caption: string;
  action: Omit<ButtonProps, 'style'>;
}

export function PriceFooter({ price, caption, action }: PriceFooterProps) {
  return (
    <ScreenFooter>
      <Row gap="md">
        <View style={styles.price}>
          <Text variant="headline" isTabular isCompact>
            {price}
          </Text>
          <Text variant="caption" color="caption" isCompact>
            {caption}
          </Text>
        </View>
        <View style={styles.action}>
          <Button isCompact {...action} />
        </View>
      </Row>
    </ScreenFooter>
  );
}

// Equal halves, except that a long price or caption narrows the button before it wraps.
const styles = StyleSheet.create({
  price: { flexShrink: 1, minWidth: '48%' },
  action: { flexGrow: 1, minWidth: 112, maxWidth: '50%' },
});
