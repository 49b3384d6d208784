import axios from 'axios';

import type { AppleSignIn } from '@/device/appleSignIn';

import { createFakeAppleSignIn } from '../device/fakeAppleSignIn';

/** Takes credentials from the development server's issuer, the only one that this server trusts. */
export function createDevAppleSignIn(apiUrl: string): AppleSignIn {
  return {
    ...createFakeAppleSignIn(),
    async requestCredential() {
      const response = await axios.post(`${apiUrl}/dev/apple/credentials`, { email: 'alex@example.com' });
      return { ...response.data, displayName: 'Alex Rivera' };
    },
  };
}
