jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Loading these takes seconds, which tests without components need not pay.
if (expect.getState().testPath.endsWith('.tsx')) {
  require('react-native-reanimated').setUpTests();
  require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
}
