import { useMutation } from '@tanstack/react-query';
import { useContext, useState } from 'react';

import { useApi } from '@/api/ApiContext';
import { useCurrency } from '@/api/currency';
import type { AccountSession } from '@/api/schema';
import { useAccount } from '@/api/session';
import { useDevice } from '@/device/DeviceContext';
import { useBackHandler } from '@/hooks/useBackHandler';
import type { RootScreenProps } from '@/navigation/routes';

import { useStartSession } from '../hooks/useStartSession';
import { SignInAccessoryContext } from '../SignInAccessoryContext';
import { SignInScreenView } from './SignInScreen.view';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const api = useApi();
  const { appleSignIn } = useDevice();
  const currency = useCurrency();
  const startSession = useStartSession();
  const Accessory = useContext(SignInAccessoryContext);
  const [expiredAccount] = useState(useAccount());
  const [email, setEmail] = useState(expiredAccount?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const changeEmail = () => setIsCodeSent(false);
  useBackHandler(isCodeSent, changeEmail);

  async function completeSignIn(session: AccountSession) {
    await startSession(session);
    // The user may have left while the request was in flight.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  async function requestCode(recipient: string) {
    await api.post('/auth/email/code', { body: { email: recipient } });
    setEmail(recipient);
    setIsCodeSent(true);
  }

  async function submitCode(code: string) {
    await completeSignIn(await api.post('/auth/email', { body: { email, code, currency } }));
  }

  const appleMutation = useMutation({
    mutationFn: async () => {
      const credential = await appleSignIn.requestCredential();
      if (credential) {
        await completeSignIn(await api.post('/auth/apple', { body: { ...credential, currency } }));
      }
    },
  });

  return (
    <SignInScreenView
      email={email}
      isCodeSent={isCodeSent}
      isSessionExpired={expiredAccount !== null}
      isAppleSupported={appleSignIn.isSupported}
      isApplePending={appleMutation.isPending}
      appleError={appleMutation.error}
      accessory={
        Accessory && <Accessory codeRecipient={isCodeSent ? email : undefined} onSession={completeSignIn} />
      }
      onApplePress={() => appleMutation.mutate()}
      onRequestCode={requestCode}
      onSubmitCode={submitCode}
      onChangeEmail={changeEmail}
      onBack={navigation.goBack}
    />
  );
}
