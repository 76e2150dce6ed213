require('react-native-gesture-handler/jestSetup');
require('@testing-library/react-native').configure({ asyncUtilTimeout: 60_000 });

// A phone has no Node Buffer. Seeing one, this library takes Expo's TextDecoder for Node's.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/hex.js');
globalThis.Buffer = Buffer;

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Nothing has a size under Jest, and a list without one draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(80),
  };
});
