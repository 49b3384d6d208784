import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { BRAND_MARK_PATHS, BRAND_MARK_SIZE, useTheme } from '@/theme';

const MARK_SIZE = 26;

function BrandMark() {
  const { colors } = useTheme();
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox={`0 0 ${BRAND_MARK_SIZE} ${BRAND_MARK_SIZE}`}>
      {BRAND_MARK_PATHS.map(path => (
        <Path key={path.d} {...path} fill={colors.accent} />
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
