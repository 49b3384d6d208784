import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { ErrorNotice, Screen, ScreenBody, StackHeader } from '@/components/common';
import { Button, Row, Text } from '@/components/ui';
import { useDevice } from '@/device/DeviceContext';

import { CodeForm } from '../components/CodeForm';
import { EmailForm } from '../components/EmailForm';
import { SignInIntro } from '../components/SignInIntro';
import { useStyles } from './SignInScreen.styles';

interface SignInScreenViewProps {
  email: string;
  isCodeSent: boolean;
  isSessionExpired: boolean;
  isAppleSupported: boolean;
  isApplePending: boolean;
  appleError: Error | null;
  accessory?: ReactNode;
  onApplePress: () => void;
  onRequestCode: (email: string) => Promise<void>;
  onSubmitCode: (code: string) => Promise<void>;
  onChangeEmail: () => void;
  onBack: () => void;
}

export function SignInScreenView(props: SignInScreenViewProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  return (
    <Screen background="card">
      <StackHeader title={t('title')} onBack={props.isCodeSent ? props.onChangeEmail : props.onBack} />
      <ScreenBody contentContainerStyle={styles.body}>
        {props.isCodeSent ? (
          <CodeForm
            email={props.email}
            onSubmit={props.onSubmitCode}
            onResend={() => props.onRequestCode(props.email)}
            onChangeEmail={props.onChangeEmail}
          />
        ) : (
          <>
            <SignInIntro isSessionExpired={props.isSessionExpired} />
            <EmailForm initialEmail={props.email} onSubmit={props.onRequestCode} />
            {props.isAppleSupported && <AppleSection {...props} />}
            {!props.isSessionExpired && (
              <Text variant="caption" color="caption" align="center">
                {t('footnote')}
              </Text>
            )}
          </>
        )}
        {props.accessory}
      </ScreenBody>
    </Screen>
  );
}

function AppleSection({ isApplePending, appleError, onApplePress }: SignInScreenViewProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const { appleSignIn } = useDevice();
  return (
    <>
      <Row gap="md">
        <View style={styles.line} />
        <Text variant="caption" color="caption">
          {t('or')}
        </Text>
        <View style={styles.line} />
      </Row>
      {isApplePending ? (
        <Button label={t('signingIn')} variant="neutral" isLoading onPress={onApplePress} />
      ) : (
        <appleSignIn.Button onPress={onApplePress} />
      )}
      {appleError && <ErrorNotice message={getErrorMessage(appleError)} />}
    </>
  );
}
