jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Loading these takes seconds, which tests without components need not pay.
if (expect.getState().testPath.endsWith('.tsx')) {
  const {
    configureReanimatedLogger,
    ReanimatedLogLevel,
    setUpTests,
  } = require('react-native-reanimated');
  setUpTests();
  // The bottom sheet passes dependency lists, about which Reanimated warns at every render.
  configureReanimatedLogger({ level: ReanimatedLogLevel.error });
  require('@testing-library/react-native').configure({ asyncUtilTimeout: 30_000 });
}
