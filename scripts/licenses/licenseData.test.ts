import { describe, expect, test } from 'vitest';
import { APP_VERSION } from '../../src/screens/settings/appVersion';
import committedData from '../../src/screens/settings/licenses.json';
import {
  createLicenseData,
  findPackageDirectory,
  listDependencyDirectories,
  readManifest,
  splitParagraphs,
} from './licenseData';

describe('the committed licenses (update them with "npm run licenses")', () => {
  const directories = committedData.packages.map(({ directory }) => directory);

  test('match the installed versions and license texts', () => {
    expect(committedData).toEqual(createLicenseData(directories));
  });

  test('include every dependency of the app', () => {
    expect(listDependencyDirectories().filter(path => !directories.includes(path))).toEqual([]);
  });

  test('leave out build tools that the dependencies bring along', () => {
    expect(directories).not.toContain('node_modules/metro');
  });
});

test('the About screen shows the version in package.json', () => {
  expect(APP_VERSION).toBe(readManifest('.').version);
});

test.each([
  ['node_modules/zod/v4/core.js', 'node_modules/zod'],
  ['node_modules/@gorhom/portal/src/index.ts', 'node_modules/@gorhom/portal'],
  ['node_modules/a/node_modules/@b/c/index.js', 'node_modules/a/node_modules/@b/c'],
  ['src/theme/colors.ts', undefined],
])('the source %s belongs to the package in %s', (sourcePath, expectedDirectory) => {
  expect(findPackageDirectory(sourcePath)).toBe(expectedDirectory);
});

test('hard-wrapped lines join into paragraphs', () => {
  expect(splitParagraphs('MIT\r\n\r\nPermission is\r\n  granted\n')).toEqual([
    'MIT',
    'Permission is granted',
  ]);
});
