jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-location', () => require('./location').expoLocation);
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({ getAllAsync: require('../device/store').nodeSqlite() }),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
// The presets lay nothing out, and FlashList draws only the rows that fit.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(900),
    measureFirstChildLayout: measuring(900),
    measureItemLayout: measuring(60),
  };
});
// The router's test library swaps in Reanimated's mock, which lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));

// Android's date dialogs are native modules that jest-expo has no stand-in for.
Object.assign(require('react-native').NativeModules, {
  RNCDatePicker: {},
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
