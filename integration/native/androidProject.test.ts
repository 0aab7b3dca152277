import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { expect, test } from 'vitest';
import appConfig from '../../app.json';
import packageManifest from '../../package.json';
import { getProjectPath, readProjectFile } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';

interface PermissionElement {
  name: string;
  node?: 'remove';
}

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: tagName => tagName === 'uses-permission',
});

const xmlPaths = readdirSync(getProjectPath(MAIN_DIRECTORY), { recursive: true, encoding: 'utf8' })
  .filter(filePath => filePath.endsWith('.xml'))
  .sort();
const { manifest } = xmlParser.parse(readProjectFile(MAIN_DIRECTORY, 'AndroidManifest.xml'));

/** Covers React Native libraries only; the manifests of Maven dependencies need Gradle. */
function listLibraryPermissions(): PermissionElement[] {
  return Object.keys(packageManifest.dependencies)
    .map(name => path.join('node_modules', name, 'android/src/main/AndroidManifest.xml'))
    .filter(manifestPath => existsSync(getProjectPath(manifestPath)))
    .flatMap(
      manifestPath =>
        xmlParser.parse(readProjectFile(manifestPath)).manifest['uses-permission'] ?? [],
    );
}

/** Returns references such as `@drawable/launch_mark` and `@color/canvas`. */
function listDefinedResources(xmlPath: string): string[] {
  const [resourceType] = path.basename(path.dirname(xmlPath)).split('-');
  if (resourceType !== 'values') return [`@${resourceType}/${path.basename(xmlPath, '.xml')}`];
  const xml = readProjectFile(MAIN_DIRECTORY, xmlPath);
  const definitions = xml.matchAll(/<(color|string|style) name="(\w+)"/g);
  return [...definitions].map(([, type, name]) => `@${type}/${name}`);
}

test.each(xmlPaths)('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readProjectFile(MAIN_DIRECTORY, xmlPath))).toBe(true);
});

test('defines every resource that it refers to', () => {
  // Names that start with abc_ belong to AppCompat.
  const referencePattern = /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;
  const references = xmlPaths.flatMap(
    xmlPath => readProjectFile(MAIN_DIRECTORY, xmlPath).match(referencePattern) ?? [],
  );

  expect(xmlPaths.flatMap(listDefinedResources)).toEqual(expect.arrayContaining(references));
});

test('has the icon that notifications name', () => {
  expect(xmlPaths.flatMap(listDefinedResources)).toContain('@drawable/ic_notification');
});

test("keeps only the needed permissions after merging the libraries' manifests", () => {
  const permissions = [...manifest['uses-permission'], ...listLibraryPermissions()];
  const removedNames = permissions.filter(({ node }) => node === 'remove').map(({ name }) => name);
  const mergedNames = permissions
    .filter(({ name }) => !removedNames.includes(name))
    .map(({ name }) => name.replace('android.permission.', ''));

  expect([...new Set(mergedNames)].sort()).toEqual([
    'ACCESS_LOCAL_NETWORK',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('turns backups off', () => {
  expect(manifest.application).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
  });
});

test.each(['cloud-backup', 'device-transfer'])("excludes the app's data from %s", mode => {
  const rules = xmlParser.parse(
    readProjectFile(MAIN_DIRECTORY, 'res/xml/data_extraction_rules.xml'),
  );

  expect(rules['data-extraction-rules'][mode].exclude).toEqual(
    ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
  );
});

test('opens porthole links in the running activity', () => {
  const { launchMode, 'intent-filter': intentFilters } = manifest.application.activity;

  expect(launchMode).toBe('singleTask');
  expect(intentFilters).toContainEqual({
    action: { name: 'android.intent.action.VIEW' },
    category: [
      { name: 'android.intent.category.DEFAULT' },
      { name: 'android.intent.category.BROWSABLE' },
    ],
    data: { scheme: 'porthole' },
  });
});

test('uses the keyboard mode that keyboard-controller expects', () => {
  expect(manifest.application.activity.windowSoftInputMode).toBe('adjustResize');
});

test('starts the component that index.js registers', () => {
  expect(readProjectFile(MAIN_DIRECTORY, 'java/com/porthole/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appConfig.name}"`,
  );
});

test('does not register with Firebase at launch', () => {
  expect(JSON.parse(readProjectFile('firebase.json'))['react-native']).toEqual({
    app_data_collection_default_enabled: false,
    messaging_auto_init_enabled: false,
  });
});
