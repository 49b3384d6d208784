import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { showToast } from '@/components/common';
import { applyServerErrors, FormError, FormTextField } from '@/components/form';
import { Button, Column, Icon, Text, TextButton } from '@/components/ui';
import { useNow } from '@/hooks/useNow';
import { formatEmailAddress } from '@/i18n/text';
import { createStyles, radius, spacing } from '@/theme';

const CODE_LENGTH = 6;
const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  onSubmit: (code: string) => Promise<void>;
  onResend: () => Promise<void>;
  onChangeEmail: () => void;
}

export function CodeForm({ email, onSubmit, onResend, onChangeEmail }: CodeFormProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [requestedAt, setRequestedAt] = useState(Date.now);
  const form = useForm({ defaultValues: { code: '' } });
  const { isSubmitting } = form.formState;
  const digits = form.watch('code').replace(/\D/g, '');
  const submitForm = form.handleSubmit(() => onSubmit(digits).catch(error => applyServerErrors(form, error)));
  const submitUnlessBusy = useEffectEvent(() => isSubmitting || submitForm());

  useEffect(() => {
    if (digits.length === CODE_LENGTH) {
      submitUnlessBusy();
    }
  }, [digits]);

  async function resendCode() {
    setRequestedAt(Date.now());
    form.reset();
    try {
      await onResend();
      showToast(t('code.resent'));
    } catch (error) {
      applyServerErrors(form, error);
    }
  }

  return (
    <Column gap="md">
      <View style={styles.iconCircle}>
        <Icon icon={MailCheck} size={32} color="accent" />
      </View>
      <Column gap="xs" style={styles.texts}>
        <Text variant="display" role="heading" align="center" isCompact>
          {t('code.title')}
        </Text>
        <Text color="secondary" align="center">
          {t('code.message')}
        </Text>
        <Text variant="value" align="center" isCompact>
          {formatEmailAddress(email)}
        </Text>
      </Column>
      <FormTextField
        control={form.control}
        name="code"
        label={t('code.label')}
        rules={{ required: t('code.required') }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FormError control={form.control} />
      <Button label={t('code.submit')} isLoading={isSubmitting} onPress={submitForm} />
      <Column align="center">
        <ResendButton requestedAt={requestedAt} onPress={resendCode} />
        <TextButton label={t('code.changeEmail')} onPress={onChangeEmail} />
      </Column>
    </Column>
  );
}

function ResendButton({ requestedAt, onPress }: { requestedAt: number; onPress: () => void }) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const elapsedSeconds = Math.max(0, Math.floor((useNow(1_000) - requestedAt) / 1_000));
  if (elapsedSeconds >= RESEND_DELAY_SECONDS) {
    return <TextButton label={t('code.resend')} onPress={onPress} />;
  }
  return (
    <Text color="caption" align="center" isTabular style={styles.countdown}>
      {t('code.resendCountdown', { seconds: RESEND_DELAY_SECONDS - elapsedSeconds })}
    </Text>
  );
}

const useStyles = createStyles(colors => ({
  iconCircle: {
    alignSelf: 'center',
    padding: 20,
    borderRadius: radius.pill,
    backgroundColor: colors.accentTint,
  },
  texts: { marginBottom: spacing.xs },
  countdown: { paddingVertical: spacing.md },
}));
