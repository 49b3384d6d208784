import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, ScreenBody } from './Screen';
import { StateCard } from './StateCard';

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenBody contentContainerStyle={styles.body}>
        <StateCard
          icon={TriangleAlert}
          title={t('errors.crash.title')}
          message={t('errors.crash.message')}
          action={{ label: t('errors.crash.action'), onPress: resetErrorBoundary }}
        />
      </ScreenBody>
    </Screen>
  );
}

export function CrashBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

const styles = StyleSheet.create({ body: { flexGrow: 1, justifyContent: 'center' } });
