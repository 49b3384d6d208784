import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen, ScreenBody, StackHeader, StateCard } from '@/components/common';
import { Column, Text } from '@/components/ui';
import { useTheme } from '@/theme';

import { getHost } from '../host';
import { useStyles } from './ProviderSiteScreen.styles';

export type PageState = 'loading' | 'loaded' | 'failed';

interface ProviderSiteScreenViewProps extends PropsWithChildren {
  providerName: string;
  /** The page that is shown. Its host tells the user whom they are paying. */
  url: string;
  state: PageState;
  onRetry: () => void;
  onBack: () => void;
}

export function ProviderSiteScreenView({
  providerName,
  url,
  state,
  onRetry,
  onBack,
  children,
}: ProviderSiteScreenViewProps) {
  const { t } = useTranslation(['checkout', 'common']);
  const { colors } = useTheme();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <Screen>
      <StackHeader title={providerName} subtitle={getHost(url)} onBack={onBack} />
      {state === 'failed' ? (
        <ScreenBody>
          <StateCard
            icon={CloudOff}
            title={t('handOff.failed.title', { provider: providerName })}
            message={t('handOff.failed.message')}
            action={{ label: t('common:retry'), onPress: onRetry }}
          />
        </ScreenBody>
      ) : (
        <Column fill style={{ paddingBottom }}>
          {children}
          {state === 'loading' && (
            <Column gap="md" align="center" justify="center" style={styles.overlay}>
              <ActivityIndicator aria-label={t('common:loading')} size="large" color={colors.accent} />
              <Text color="secondary">{t('handOff.loading', { provider: providerName })}</Text>
            </Column>
          )}
        </Column>
      )}
    </Screen>
  );
}
