import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/ui';

export type WatchPricePlacement = 'header' | 'footer';

interface WatchPriceButtonViewProps {
  placement: WatchPricePlacement;
  isWatching: boolean;
  isPending: boolean;
  onPress: () => void;
}

export function WatchPriceButtonView({
  placement,
  isWatching,
  isPending,
  onPress,
}: WatchPriceButtonViewProps) {
  const { t } = useTranslation('alerts');
  const icon = isWatching ? BellRing : BellPlus;
  return placement === 'header' ? (
    <IconButton
      icon={icon}
      label={t(isWatching ? 'watch.open' : 'watch.action')}
      color={isWatching ? 'accent' : undefined}
      disabled={isPending}
      onPress={onPress}
    />
  ) : (
    <Button
      variant="secondary"
      icon={icon}
      label={t(isWatching ? 'watch.watching' : 'watch.action')}
      isLoading={isPending}
      onPress={onPress}
      style={styles.footerButton}
    />
  );
}

const styles = StyleSheet.create({ footerButton: { flexGrow: 1 } });
