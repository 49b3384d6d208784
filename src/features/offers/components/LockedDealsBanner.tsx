import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, Icon, Text, Touchable } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';
import { joinDetails } from '@/i18n/text';
import { createStyles, dealGradient, radius, size, spacing } from '@/theme';

export function LockedDealsBanner({ count, onSignIn }: { count: number; onSignIn: () => void }) {
  const { t } = useTranslation(['offers', 'common']);
  const { Gradient } = useDevice();
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  const message = t('lockedDeals', { count });
  return (
    <Touchable label={joinDetails(message, t('common:signIn'))} onPress={onSignIn} style={styles.banner}>
      <Gradient colors={dealGradient} direction="horizontal" style={StyleSheet.absoluteFill} />
      <Icon icon={Lock} color="onFill" />
      <Column fill>
        <Text weight="semibold" color="onFill">
          {message}
        </Text>
      </Column>
      <Text weight="bold" color="onFill">
        {t('common:signIn')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  banner: {
    minHeight: size.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.inset,
    backgroundColor: colors.accentFill,
    overflow: 'hidden',
  },
}));
