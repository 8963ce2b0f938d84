import type { Adapters } from '../../src/services/adapters/types';

interface DeviceOptions {
  isOnline?: boolean;
  languageCodes?: string[];
}

export type TestDevice = ReturnType<typeof createTestDevice>;

function createListenerSet<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe: (listener: (value: Value) => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue: (value: Value) => listeners.forEach((listener) => listener(value)),
    clearListeners: () => listeners.clear(),
  };
}

/** The adapters without state of their own, as Jest mocks that a test can inspect or override. */
function createAdapterMocks() {
  let uuidCount = 0;
  return {
    appearance: { setColorScheme: jest.fn() },
    haptics: { playSelection: jest.fn(), playConfirmation: jest.fn() },
    uuid: {
      createUuid: () => `00000000-0000-4000-8000-${String(++uuidCount).padStart(12, '0')}`,
    },
    imagePicker: {
      pickImage: jest.fn().mockResolvedValue(null),
      createFormData: jest.fn().mockResolvedValue(new FormData()),
    },
    viewCapture: { capturePng: jest.fn().mockResolvedValue('file:///capture.png') },
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareImage: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
      removeSharedFiles: jest.fn(),
    },
    photoLibrary: { saveImage: jest.fn().mockResolvedValue('saved') },
  } satisfies Partial<Adapters>;
}

/** An in-memory phone. Its storage and keychain outlive the app processes that run on it. */
export function createTestDevice({ isOnline = true, languageCodes = ['en'] }: DeviceOptions = {}) {
  const storedItems = new Map<string, string>();
  const keychain: { secret: string | null } = { secret: null };
  /** The key of every storage write, oldest first. */
  const writtenKeys: string[] = [];
  const faults = {
    unreadableKeys: new Set<string>(),
    isStorageFull: false,
    isKeychainLocked: false,
    /** Storage and keychain writes that still succeed. Later ones never complete, as in a crash. */
    writesUntilCrash: Infinity,
  };
  const mocks = createAdapterMocks();
  const getInitialUrl = jest.fn().mockResolvedValue(null);
  const network = createListenerSet<boolean>();
  const foreground = createListenerSet<undefined>();
  const deepLinks = createListenerSet<string>();
  let isConnected = isOnline;
  let currentProcessId = 0;

  /** Ends the previous process, whose adapters stop responding, and starts a new one. */
  function startProcess() {
    const processId = ++currentProcessId;
    const isRunning = () => processId === currentProcessId && faults.writesUntilCrash >= 0;
    faults.writesUntilCrash = Infinity;
    [network, foreground, deepLinks].forEach((listenerSet) => listenerSet.clearListeners());

    function runOperation<Result>(errorMessage: string | false, operation: () => Result) {
      if (!isRunning()) return new Promise<Result>(() => undefined);
      return errorMessage ? Promise.reject(new Error(errorMessage)) : Promise.resolve(operation());
    }

    function runWrite(errorMessage: string | false, operation: () => void) {
      if (isRunning()) faults.writesUntilCrash -= 1;
      return runOperation(errorMessage, operation);
    }

    const getKeychainError = () => faults.isKeychainLocked && 'The keychain is locked';
    const writeSecret = (secret: string | null) =>
      runWrite(getKeychainError(), () => {
        keychain.secret = secret;
      });

    const adapters: Adapters = {
      ...mocks,
      storage: {
        getAllKeys: () => runOperation(false, () => [...storedItems.keys()]),
        getItem: (key) =>
          runOperation(
            faults.unreadableKeys.has(key) && `Cannot read "${key}"`,
            () => storedItems.get(key) ?? null,
          ),
        setItem: (key, value) =>
          runWrite(faults.isStorageFull && 'The disk is full', () => {
            storedItems.set(key, value);
            writtenKeys.push(key);
          }),
        removeItems: (keys) =>
          runWrite(false, () => keys.forEach((key) => storedItems.delete(key))),
      },
      secureStorage: {
        getSecret: () => runOperation(getKeychainError(), () => keychain.secret),
        setSecret: writeSecret,
        removeSecret: () => writeSecret(null),
      },
      network: {
        subscribe(listener) {
          listener(isConnected);
          return network.subscribe(listener);
        },
      },
      lifecycle: { subscribeToForeground: foreground.subscribe },
      deepLinks: { getInitialUrl, subscribe: deepLinks.subscribe },
      deviceLocale: { getLanguageCodes: () => languageCodes },
    };
    return { adapters, isRunning };
  }

  function setOnline(isNowOnline: boolean) {
    isConnected = isNowOnline;
    network.emitValue(isNowOnline);
  }

  return {
    storedItems,
    keychain,
    writtenKeys,
    faults,
    mocks: { ...mocks, getInitialUrl },
    startProcess,
    setOnline,
    enterForeground: () => foreground.emitValue(undefined),
    openUrl: deepLinks.emitValue,
  };
}
