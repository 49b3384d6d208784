import type { QueryClient } from '@tanstack/react-query';
import { createContext } from 'react';

import type { DeviceServices } from '@/device/services';

import type { ApiClient } from './client';

export interface SignOutContext {
  accountId: string;
  /** Sends the token of the session that is ending. Requests fail if that session has already ended. */
  api: ApiClient;
  queryClient: QueryClient;
  services: DeviceServices;
}

export type SignOutStep = (context: SignOutContext) => unknown;

export const SignOutStepsContext = createContext<SignOutStep[]>([]);
