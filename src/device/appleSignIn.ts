import type { ComponentType } from 'react';

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The random value whose SHA-256 the identity token holds. */
  nonce: string;
  /** Empty except at the first authorization. */
  displayName: string;
}

export interface AppleSignIn {
  isSupported: boolean;
  Button: ComponentType<{ onPress: () => void }>;
  /** Resolves with null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}
