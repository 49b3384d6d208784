import { appleAuth, AppleButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';

import { radius, size, useTheme } from '@/theme';

import type { AppleCredential, AppleSignIn } from '../appleSignIn';

function SystemButton({ onPress }: { onPress: () => void }) {
  const { scheme } = useTheme();
  return (
    <AppleButton
      buttonStyle={scheme === 'dark' ? AppleButton.Style.WHITE : AppleButton.Style.BLACK}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={radius.button}
      onPress={onPress}
      style={styles.button}
    />
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library generates the nonce with the system's random source, and sends its SHA-256 to Apple.
    const { identityToken, authorizationCode, nonce, fullName } = await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('The Apple credential lacks identityToken or authorizationCode');
    }
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, authorizationCode, nonce, displayName };
  } catch (error) {
    if ((error as { code?: string }).code === appleAuth.Error.CANCELED) {
      return null;
    }
    throw error;
  }
}

export const appleSignIn: AppleSignIn = {
  isSupported: appleAuth.isSupported,
  Button: SystemButton,
  requestCredential,
};

const styles = StyleSheet.create({ button: { width: '100%', height: size.button } });
