import { createContext, type ComponentType } from 'react';

import type { AccountSession } from '@/api/schema';

export interface SignInAccessoryProps {
  /** The address whose code the screen is asking for. */
  codeRecipient?: string;
  /** Absent when the code verifies an address without signing in. */
  onSession?: (session: AccountSession) => Promise<void>;
}

export const SignInAccessoryContext = createContext<ComponentType<SignInAccessoryProps> | undefined>(
  undefined,
);
