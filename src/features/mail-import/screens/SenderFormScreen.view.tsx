import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Screen, ScreenBody, StackHeader } from '@/components/common';
import { Column, Text } from '@/components/ui';
import { CodeForm, EmailForm } from '@/features/auth';
import { spacing } from '@/theme';

interface SenderFormScreenViewProps {
  email: string;
  isCodeSent: boolean;
  accessory?: ReactNode;
  onRequestCode: (email: string) => Promise<void>;
  onSubmitCode: (code: string) => Promise<void>;
  onChangeEmail: () => void;
  onBack: () => void;
}

export function SenderFormScreenView(props: SenderFormScreenViewProps) {
  const { t } = useTranslation('mail');
  return (
    <Screen background="card">
      <StackHeader
        title={t('forwarding.add')}
        onBack={props.isCodeSent ? props.onChangeEmail : props.onBack}
      />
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
            <Column gap="sm">
              <Text variant="display" role="heading" isCompact>
                {t('forwarding.addHeading')}
              </Text>
              <Text color="secondary">{t('forwarding.addMessage')}</Text>
            </Column>
            <EmailForm initialEmail={props.email} onSubmit={props.onRequestCode} />
          </>
        )}
        {props.accessory}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, paddingTop: spacing.xl, paddingHorizontal: spacing.xl },
});
