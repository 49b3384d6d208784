import { secureStorage } from '../secureStorage';

jest.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }: { service: string }) => credentials.get(service) ?? false,
    setGenericPassword: async (username: string, password: string, { service }: { service: string }) =>
      credentials.set(service, { username, password }),
    resetGenericPassword: async ({ service }: { service: string }) => credentials.delete(service),
  };
});

it('stores each key under its own keychain service', async () => {
  await secureStorage.setItem('first', 'first value');
  await secureStorage.setItem('second', 'second value');

  expect(await secureStorage.getItem('first')).toBe('first value');
});

it('returns null for a removed key', async () => {
  await secureStorage.setItem('token', 'value');
  await secureStorage.removeItem('token');

  expect(await secureStorage.getItem('token')).toBeNull();
});
