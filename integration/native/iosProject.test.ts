import { existsSync, readdirSync } from 'node:fs';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import appConfig from '../../app.json';
import { getProjectPath, readProjectFile } from './projectFiles';

const ASSET_DIRECTORY = 'ios/Porthole/Images.xcassets';

const xcodeObjectSchema = z.object({
  isa: z.string(),
  path: z.string().optional(),
  fileRef: z.string().optional(),
  files: z.array(z.string()).optional(),
  buildSettings: z.record(z.string(), z.unknown()).optional(),
});
const assetVariantsSchema = z
  .array(z.object({ filename: z.string().optional(), appearances: z.unknown().optional() }))
  .default([]);
const assetSchema = z.object({ images: assetVariantsSchema, colors: assetVariantsSchema });

function readPlist(fileName: string): Record<string, unknown> {
  return z.looseObject({}).parse(parsePlist(readProjectFile('ios/Porthole', fileName)));
}

function readAssetVariants(assetName: string) {
  const contents = readProjectFile(ASSET_DIRECTORY, assetName, 'Contents.json');
  const { images, colors } = assetSchema.parse(JSON.parse(contents));
  return [...images, ...colors];
}

describe('Info.plist', () => {
  const infoPlist = readPlist('Info.plist');

  test("shows the app's name", () => {
    expect(infoPlist.CFBundleDisplayName).toBe(appConfig.displayName);
  });

  test('explains photo and local network access, and asks for nothing else', () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) => key.includes('Usage'));

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining('your computer'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('your computer'),
    });
  });

  test('opens porthole links', () => {
    expect(infoPlist.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['porthole'] }]);
  });

  test("registers the icon package's font", () => {
    const fontDirectory = getProjectPath('node_modules/@react-native-vector-icons/ionicons/fonts');

    expect(infoPlist.UIAppFonts).toEqual(readdirSync(fontDirectory));
  });

  test('allows all four iPad orientations, which multitasking requires', () => {
    expect(infoPlist['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('builds the launch screen from the asset catalog', () => {
    expect(infoPlist.UILaunchScreen).toEqual({ UIColorName: 'Canvas', UIImageName: 'LaunchMark' });
  });
});

describe('project file', () => {
  const project = parseXcodeProject(readProjectFile('ios/Porthole.xcodeproj/project.pbxproj'));
  const objectsById = z.record(z.string(), xcodeObjectSchema).parse(project.objects);
  const objects = Object.values(objectsById);

  function listPhasePaths(phaseType: string) {
    const buildFileIds = objects.find(({ isa }) => isa === phaseType)?.files ?? [];
    return buildFileIds.map(id => objectsById[objectsById[id]?.fileRef ?? '']?.path);
  }

  test("lists exactly the files in the app's directory", () => {
    const listedPaths = objects.flatMap(({ path }) => (path?.startsWith('Porthole/') ? path : []));
    const actualPaths = readdirSync(getProjectPath('ios/Porthole'))
      .filter(name => !name.startsWith('.'))
      .map(name => `Porthole/${name}`);

    expect(listedPaths.sort()).toEqual(actualPaths.sort());
  });

  test('bundles the assets and the privacy manifest', () => {
    expect(listPhasePaths('PBXResourcesBuildPhase').sort()).toEqual([
      'Porthole/Images.xcassets',
      'Porthole/PrivacyInfo.xcprivacy',
    ]);
  });

  test('configures debug and release alike', () => {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: 'com.porthole.app',
      TARGETED_DEVICE_FAMILY: '1,2',
      CODE_SIGN_ENTITLEMENTS: 'Porthole/Porthole.entitlements',
      SWIFT_OBJC_BRIDGING_HEADER: 'Porthole/Porthole-Bridging-Header.h',
    };
    const targetSettings = objects
      .map(({ buildSettings }) => buildSettings)
      .filter(settings => settings?.INFOPLIST_FILE);

    expect(targetSettings).toMatchObject([expectedSettings, expectedSettings]);
  });
});

test('has the push entitlement and no other', () => {
  expect(readPlist('Porthole.entitlements')).toEqual({ 'aps-environment': 'development' });
});

test('declares no tracking and no collected data', () => {
  expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
  });
});

test('links the permission handler that the image service checks', () => {
  expect(readProjectFile('ios/Podfile')).toContain("setup_permissions(['PhotoLibrary'])");
});

test('starts the component that index.js registers', () => {
  expect(readProjectFile('ios/Porthole/SceneDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

test.each(['AppIcon.appiconset', 'LaunchMark.imageset', 'Canvas.colorset'])(
  '%s has a light and a dark variant',
  assetName => {
    const isDarkByVariant = readAssetVariants(assetName).map(({ appearances }) => !!appearances);

    expect(new Set(isDarkByVariant)).toEqual(new Set([false, true]));
  },
);

test.each(['AppIcon.appiconset', 'LaunchMark.imageset'])('%s lacks no image file', assetName => {
  const missingVariants = readAssetVariants(assetName).filter(
    ({ filename }) =>
      !filename || !existsSync(getProjectPath(ASSET_DIRECTORY, assetName, filename)),
  );

  expect(missingVariants).toEqual([]);
});

test('has an opaque 1024 px icon, as the App Store requires', async () => {
  const icon = sharp(getProjectPath(ASSET_DIRECTORY, 'AppIcon.appiconset/light.png'));

  expect(await icon.metadata()).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
