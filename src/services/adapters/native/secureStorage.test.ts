import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { secureStorage } from './secureStorage';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: jest.fn(async ({ service }) => entries.get(service) ?? false),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    }),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});

it('returns the stored secret', async () => {
  await secureStorage.setSecret('tokens');

  await expect(secureStorage.getSecret()).resolves.toBe('tokens');
});

it('returns null after the secret is removed', async () => {
  await secureStorage.setSecret('tokens');
  await secureStorage.removeSecret();

  await expect(secureStorage.getSecret()).resolves.toBeNull();
});

it('does not report an unreadable keychain as an empty one', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('User interaction is not allowed'));

  await expect(secureStorage.getSecret()).rejects.toThrow('not allowed');
});

it('rejects when the keychain does not store the secret', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(secureStorage.setSecret('tokens')).rejects.toThrow('did not store');
});
