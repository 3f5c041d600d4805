import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: Number(process.env.FIND_TIMEOUT_MS ?? 30_000) });

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/src/mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// The preset's mock returns constants, from which no PKCE challenge can be built.
jest.mock('expo-crypto', () => {
  const nodeCrypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: nodeCrypto.randomUUID,
    getRandomValues: nodeCrypto.randomFillSync,
    digestStringAsync: async (_algorithm: string, text: string) =>
      nodeCrypto.createHash('sha256').update(text).digest('base64'),
  };
});

// Without measurements, FlashList renders every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 393, height: 852 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 393, height: 62 }),
}));

// Responses arrive over real sockets at any moment, so their state updates cannot be wrapped in act().
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});
