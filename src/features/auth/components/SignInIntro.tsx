import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { DestinationImage } from '@/components/map';
import { Column, Row, Text } from '@/components/ui';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { createStyles, radius, spacing } from '@/theme';

// Below this height the photos would push the e-mail field behind the keyboard.
const MIN_WINDOW_HEIGHT_FOR_PHOTOS = 700;

const PARIS = { city: 'Paris', countryCode: 'FR', lat: 48.86, lon: 2.35 };
const ROME = { city: 'Rome', countryCode: 'IT', lat: 41.89, lon: 12.48 };
const SINGAPORE = { city: 'Singapore', countryCode: 'SG', lat: 1.29, lon: 103.85 };

export function SignInIntro({ isSessionExpired }: { isSessionExpired: boolean }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const hasRoomForPhotos = useWindowDimensions().height >= MIN_WINDOW_HEIGHT_FOR_PHOTOS && !hasLargeText;
  return (
    <Column gap="xs">
      {hasRoomForPhotos && (
        <Row justify="center" style={styles.photos}>
          <DestinationImage location={PARIS} style={[styles.sidePhoto, styles.leftPhoto]} />
          <DestinationImage location={ROME} style={styles.centerPhoto} />
          <DestinationImage location={SINGAPORE} style={[styles.sidePhoto, styles.rightPhoto]} />
        </Row>
      )}
      <Text variant="display" role="heading" align="center" isCompact>
        {t(isSessionExpired ? 'expired.title' : 'intro.title')}
      </Text>
      <Text color="secondary" align="center">
        {t(isSessionExpired ? 'expired.message' : 'intro.message')}
      </Text>
    </Column>
  );
}

const useStyles = createStyles(colors => ({
  photos: { marginBottom: spacing.md },
  centerPhoto: {
    zIndex: 1,
    width: 132,
    height: 152,
    marginHorizontal: -spacing.xl,
    borderWidth: 4,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  sidePhoto: { width: 100, height: 120, borderRadius: radius.inset },
  leftPhoto: { transform: [{ rotate: '-8deg' }] },
  rightPhoto: { transform: [{ rotate: '8deg' }] },
}));
