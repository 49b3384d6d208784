import { appleAuth, type AppleRequestResponse } from '@invertase/react-native-apple-authentication';

import { appleSignIn } from '../appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: { Operation: {}, Scope: {}, Error: { CANCELED: '1001' }, performRequest: jest.fn() },
}));

const performRequest = jest.mocked(appleAuth.performRequest);

it('returns the token, code, nonce and name', async () => {
  const tokens = { identityToken: 'token', authorizationCode: 'code', nonce: 'nonce' };
  const fullName = { givenName: 'Maya', familyName: null };
  performRequest.mockResolvedValue({ ...tokens, fullName } as AppleRequestResponse);

  expect(await appleSignIn.requestCredential()).toEqual({ ...tokens, displayName: 'Maya' });
});

it('returns null when the user cancels', async () => {
  performRequest.mockRejectedValue({ code: '1001' });

  expect(await appleSignIn.requestCredential()).toBeNull();
});

it('rejects on any other error', async () => {
  performRequest.mockRejectedValue({ code: '1004' });

  await expect(appleSignIn.requestCredential()).rejects.toEqual({ code: '1004' });
});
