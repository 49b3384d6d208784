import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { isNotFoundError } from '@/api/errors';
import {
  ErrorCard,
  OfflineBanner,
  RowCardsSkeleton,
  Screen,
  ScreenBody,
  ScreenFooter,
  StackHeader,
  StateCard,
} from '@/components/common';
import { SignedOutCard } from '@/features/auth';
import type { LoadState } from '@/hooks/useLoadState';
import { navigationRef } from '@/navigation/routes';

export interface MailScreenProps extends LoadState {
  onBack: () => void;
}

interface MailScreenFrameProps extends MailScreenProps {
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  /** Absent until the screen's data has loaded. */
  children?: ReactNode;
}

export function MailScreenFrame({ title, actions, footer, children, ...props }: MailScreenFrameProps) {
  return (
    <Screen>
      <StackHeader title={title} actions={actions} onBack={props.onBack} />
      {props.isOffline && Boolean(children) && <OfflineBanner cachedAt={props.cachedAt} />}
      <ScreenBody isRefreshing={props.isRefreshing} onRefresh={props.onRefresh}>
        {children ?? <Placeholder {...props} />}
      </ScreenBody>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </Screen>
  );
}

function Placeholder({ isSignedIn, error, onRefresh, onBack }: MailScreenProps) {
  const { t } = useTranslation('mail');
  if (!isSignedIn) {
    return (
      <SignedOutCard
        icon={Mail}
        title={t('signedOut.title')}
        message={t('signedOut.message')}
        onSignIn={() => navigationRef.navigate('SignIn')}
      />
    );
  }
  if (isNotFoundError(error)) {
    return (
      <StateCard
        icon={MailX}
        title={t('detail.missing.title')}
        message={t('detail.missing.message')}
        action={{ label: t('detail.missing.action'), onPress: onBack }}
      />
    );
  }
  if (error) {
    return <ErrorCard error={error} onRetry={onRefresh} />;
  }
  return <RowCardsSkeleton rowCounts={[3, 2]} />;
}
