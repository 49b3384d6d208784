import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { useTheme, type ColorName } from '@/theme';

export function BrandMark({ size = 26, color = 'accent' }: { size?: number; color?: ColorName }) {
  const fill = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Path d="M2 16C4.5 7.5 11.5 3.2 22.5 3c-1.2 3.6-4.3 5.4-8.6 6.2C9 10.1 5 12 2 16Z" fill={fill} />
      <Path
        d="M4 21c2-6 6.8-9.2 14.5-9.6-1.1 3-3.5 4.4-6.8 5.1C8.6 17.2 6 18.5 4 21Z"
        fill={fill}
        opacity={0.55}
      />
    </Svg>
  );
}

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap="xs" accessible role="heading" aria-label={t('appName')}>
      <BrandMark />
      <Text variant="display" color="accent" maxFontSizeMultiplier={1}>
        {t('wordmark')}
      </Text>
    </Row>
  );
}
