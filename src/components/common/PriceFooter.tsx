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
        <View style={styles.half}>
          <Text variant="headline" isTabular isCompact>
            {price}
          </Text>
          <Text variant="caption" color="caption" isCompact>
            {caption}
          </Text>
        </View>
        <View style={styles.half}>
          <Button isCompact {...action} />
        </View>
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
