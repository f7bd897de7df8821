require('@shopify/flash-list/jestSetup');
require('react-native-reanimated').setUpTests();
const { configure } = require('@testing-library/react-native/pure');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

configure({ asyncUtilTimeout: 25_000 });
