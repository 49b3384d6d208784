import type { Account } from '@/api/schema';

import { ACCOUNT } from '../fixtures/account';
import { Refusal, type Handlers } from './handlers';

export const SIGN_IN_CODE = '482913';
export const NEW_SESSION_TOKEN = 'new-session-token';

export function createAccountHandlers(): Handlers {
  const account: Account = { ...ACCOUNT };
  return {
    'post /auth/apple': () => ({ token: NEW_SESSION_TOKEN, account }),
    'post /auth/email/code': () => {},
    'post /auth/email': ({ body }) => {
      if (body.code !== SIGN_IN_CODE) {
        const message = "That code isn't right. Check the latest e-mail.";
        throw new Refusal(422, { code: 'invalid_input', message, fieldErrors: { code: message } });
      }
      return { token: NEW_SESSION_TOKEN, account };
    },
    'delete /auth/session': () => {},
    'get /account': () => account,
    'patch /account': ({ body }) => Object.assign(account, body),
    'delete /account': () => {},
    'post /account/export/link': () => ({ url: 'https://api.farewing.test/account-archives/export-token' }),
  };
}
