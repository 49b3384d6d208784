import Apple from 'lucide-react-native/icons/apple';

import { Text, Touchable } from '@/components/ui';
import type { AppleCredential, AppleSignIn } from '@/device/appleSignIn';
import { createStyles, radius, size, spacing, useTheme } from '@/theme';

export const APPLE_CREDENTIAL: AppleCredential = {
  identityToken: 'identity-token',
  authorizationCode: 'authorization-code',
  nonce: 'nonce',
  displayName: 'Maya Okafor',
};

function FakeAppleButton({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable label="Continue with Apple" onPress={() => onPress()} style={useStyles().button}>
      <Apple size={size.icon} color={colors.card} fill={colors.card} />
      <Text variant="title" color="card" isCompact>
        Continue with Apple
      </Text>
    </Touchable>
  );
}

export function createFakeAppleSignIn(): AppleSignIn {
  return { isSupported: true, Button: FakeAppleButton, requestCredential: async () => APPLE_CREDENTIAL };
}

const useStyles = createStyles(colors => ({
  button: {
    height: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.button,
    backgroundColor: colors.text,
  },
}));
