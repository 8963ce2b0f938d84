import { TurboModuleRegistry } from 'react-native';
import { getApiUrls } from './apiUrls';

const initialEnvironment = { ...process.env };

afterEach(() => {
  jest.restoreAllMocks();
  Object.keys(process.env)
    .filter((name) => !(name in initialEnvironment))
    .forEach((name) => Reflect.deleteProperty(process.env, name));
});

describe('a debug build', () => {
  function setBundleUrl(scriptURL) {
    jest
      .spyOn(TurboModuleRegistry, 'getEnforcing')
      .mockReturnValue({ getConstants: () => ({ scriptURL }) });
  }

  beforeEach(() => {
    process.env.EXPO_PUBLIC_PRIMARY_API_PORT = '3000';
    process.env.EXPO_PUBLIC_BACKUP_API_PORT = '3001';
  });

  it("takes the API host from Metro's address", () => {
    setBundleUrl('http://192.0.2.7:8081/index.bundle?platform=ios');

    expect(getApiUrls()).toEqual({
      primaryApiUrl: 'http://192.0.2.7:3000',
      backupApiUrl: 'http://192.0.2.7:3001',
    });
  });

  it('names the command to run when the bundle does not come from Metro', () => {
    setBundleUrl('file:///Understudy.app/main.jsbundle');

    expect(getApiUrls).toThrow('npm run dev');
  });
});

describe('a release build', () => {
  beforeEach(() => {
    jest.replaceProperty(globalThis, '__DEV__', false);
    process.env.EXPO_PUBLIC_PRIMARY_API_URL = 'https://api.example.test';
  });

  it('uses both addresses without surrounding spaces or a trailing slash', () => {
    process.env.EXPO_PUBLIC_BACKUP_API_URL = ' https://backup.example.test/ ';

    expect(getApiUrls()).toEqual({
      primaryApiUrl: 'https://api.example.test',
      backupApiUrl: 'https://backup.example.test',
    });
  });

  it('rejects a missing address', () => {
    expect(getApiUrls).toThrow('EXPO_PUBLIC_BACKUP_API_URL');
  });

  it('rejects an address without TLS', () => {
    process.env.EXPO_PUBLIC_BACKUP_API_URL = 'http://backup.example.test';

    expect(getApiUrls).toThrow('must be an https:// URL');
  });
});
