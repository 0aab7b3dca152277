import { expect, test } from 'vitest';
import { findForbiddenModules } from './forbiddenModules';

const FIREBASE_MODULE = 'node_modules/@react-native-firebase/app/dist/module/index.js';

test.each([
  'dev/standIns/memoryServices.ts',
  'e2e/browser/chromium.ts',
  'bench/startup.ts',
  'host/src/main.ts',
  'src/chat/chat.test.ts',
  'protocol/src/utf8.test.ts',
])('forbids %s', modulePath => {
  expect(findForbiddenModules([modulePath], 'android')).toEqual([modulePath]);
});

test("allows the app's modules, and a package's directory named dev", () => {
  const modulePaths = ['index.js', 'src/demo/demoHost.ts', 'node_modules/example/dev/index.js'];

  expect(findForbiddenModules(modulePaths, 'ios')).toEqual([]);
});

test('forbids Firebase on iOS', () => {
  expect(findForbiddenModules([FIREBASE_MODULE], 'ios')).toEqual([FIREBASE_MODULE]);
});

test('allows Firebase on Android', () => {
  expect(findForbiddenModules([FIREBASE_MODULE], 'android')).toEqual([]);
});
