import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { BRAND_MARK_PATHS, BRAND_MARK_SIZE, useTheme, type ColorName } from '@/theme';

export function BrandMark({ size = 26, color = 'accent' }: { size?: number; color?: ColorName }) {
  const fill = useTheme().colors[color];
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
      {BRAND_MARK_PATHS.map(path => (
        <Path key={path.d} {...path} fill={fill} />
      ))}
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
