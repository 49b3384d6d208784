import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApi } from '@/api/ApiContext';
import { showToast } from '@/components/common';
import { SignInAccessoryContext } from '@/features/auth';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { RootScreenProps } from '@/navigation/routes';

import { useInvalidateMail } from '../api';
import { SenderFormScreenView } from './SenderFormScreen.view';

export function SenderFormScreen({ navigation }: RootScreenProps<'SenderForm'>) {
  const { t } = useTranslation('mail');
  const api = useApi();
  const invalidateMail = useInvalidateMail();
  const Accessory = useContext(SignInAccessoryContext);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const changeEmail = () => setIsCodeSent(false);
  useBackHandler(isCodeSent, changeEmail);

  async function requestCode(recipient: string) {
    await api.post('/sender-addresses/code', { body: { email: recipient } });
    setEmail(recipient);
    setIsCodeSent(true);
  }

  async function submitCode(code: string) {
    await api.post('/sender-addresses', { body: { email, code } });
    await invalidateMail();
    showToast(t('forwarding.added'));
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <SenderFormScreenView
      email={email}
      isCodeSent={isCodeSent}
      accessory={Accessory && isCodeSent && <Accessory codeRecipient={email} />}
      onRequestCode={requestCode}
      onSubmitCode={submitCode}
      onChangeEmail={changeEmail}
      onBack={navigation.goBack}
    />
  );
}
