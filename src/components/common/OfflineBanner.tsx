import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Column, Icon, Row, Text } from '@/components/ui';
import { formatInstant } from '@/i18n/dates';
import { createStyles, spacing } from '@/theme';

/** `cachedAt` is when the data on screen was fetched, in epoch milliseconds; 0 or absent when there is none. */
export function OfflineBanner({ cachedAt }: { cachedAt?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" role="alert" aria-live="polite" style={styles.banner}>
      <Icon icon={CloudOff} size={16} color="onFill" />
      <Column fill>
        <Text variant="caption" weight="semibold" color="onFill" isCompact>
          {t('offlineBanner')}
        </Text>
      </Column>
      {cachedAt ? (
        <Text variant="caption" color="onFill" isTabular isCompact>
          {formatInstant(cachedAt)}
        </Text>
      ) : null}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  banner: { paddingHorizontal: spacing.lg, paddingVertical: 10, backgroundColor: colors.inverseFill },
}));
