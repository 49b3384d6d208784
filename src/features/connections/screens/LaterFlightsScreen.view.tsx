import Plane from 'lucide-react-native/icons/plane';
import { useTranslation } from 'react-i18next';

import { ErrorCard, Screen, ScreenBody, StackHeader } from '@/components/common';
import { Card, Column, Row, Skeleton, SkeletonBlock } from '@/components/ui';
import { SignedOutCard } from '@/features/auth';
import { radius, size } from '@/theme';

interface LaterFlightsScreenViewProps {
  error: Error | null;
  isSignedOut: boolean;
  onRetry: () => void;
  onSignIn: () => void;
  onBack: () => void;
}

export function LaterFlightsScreenView(props: LaterFlightsScreenViewProps) {
  const { t } = useTranslation('connections');
  return (
    <Screen>
      <StackHeader title={t('later.title')} onBack={props.onBack} />
      <ScreenBody>
        <Body {...props} />
      </ScreenBody>
    </Screen>
  );
}

function Body({ error, isSignedOut, onRetry, onSignIn }: LaterFlightsScreenViewProps) {
  const { t } = useTranslation('connections');
  if (isSignedOut) {
    return (
      <SignedOutCard
        icon={Plane}
        title={t('later.signedOut.title')}
        message={t('later.signedOut.message')}
        onSignIn={onSignIn}
      />
    );
  }
  if (error) {
    return <ErrorCard error={error} onRetry={onRetry} />;
  }
  return (
    <Skeleton>
      <Column gap="md">
        {[0, 1, 2].map(index => (
          <Card key={index}>
            <Row gap="md">
              <SkeletonBlock width={size.tile} height={size.tile} borderRadius={radius.tile} />
              <SkeletonBlock width={56} height={24} />
              <Column fill>
                <SkeletonBlock height={8} />
              </Column>
              <SkeletonBlock width={56} height={24} />
            </Row>
            <Row justify="space-between">
              <SkeletonBlock width={120} height={14} />
              <SkeletonBlock width={64} height={24} />
            </Row>
          </Card>
        ))}
      </Column>
    </Skeleton>
  );
}
