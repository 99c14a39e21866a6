// Mocks of the native code that jest-expo's presets don't cover. The app's own code has none.
import { runInThisContext } from 'node:vm';
import 'react-native-gesture-handler/jestSetup';

// The preset's `fetch` has no native side, so Node's takes its place.
globalThis.fetch = runInThisContext('fetch');

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

// Metro takes this package's source. Its `main` holds worklets compiled for Reanimated 2.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { expo: expoConfig } = jest.requireActual('../../app.json');
  return { ...actual, __esModule: true, default: { expoConfig, executionEnvironment: 'bare' } };
});

jest.mock('expo-crypto', () => ({
  getRandomBytes: jest.requireActual('node:crypto').randomBytes,
}));

jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

jest.mock('expo-iap', () => ({
  initConnection: async () => true,
  fetchProducts: async () => [],
  getAvailablePurchases: async () => [],
  getPendingTransactionsIOS: async () => [],
  purchaseUpdatedListener: () => ({ remove() {} }),
}));

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

const keychain = new Map();
Object.assign(jest.requireMock('expo-modules-core').NativeModulesProxy, {
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void keychain.delete(key),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  ExpoTopicSubscriptionModule: {},
});
