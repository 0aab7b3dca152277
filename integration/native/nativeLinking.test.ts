import { execFile } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, test } from 'vitest';
import { z } from 'zod';
import { createTestDirectory } from '../../dev/host/testFixtures';
import { getProjectPath, PROJECT_ROOT } from './projectFiles';

const CODEGEN_TIMEOUT_MS = 300_000;
const FIREBASE_PACKAGES = ['@react-native-firebase/app', '@react-native-firebase/messaging'];

const cliConfigSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ ios: z.unknown(), android: z.unknown() }) }),
  ),
});

/** Runs one of React Native's scripts, and rejects when it fails. */
async function runScript(scriptPath: string, scriptArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [getProjectPath('node_modules/react-native', scriptPath), ...scriptArguments],
    { cwd: PROJECT_ROOT },
  );
  return stdout;
}

describe('autolinking', () => {
  let dependencies: z.infer<typeof cliConfigSchema>['dependencies'];

  function listUnlinkedPackages(platform: 'ios' | 'android'): string[] {
    return Object.keys(dependencies).filter(name => !dependencies[name]?.platforms[platform]);
  }

  beforeAll(async () => {
    ({ dependencies } = cliConfigSchema.parse(JSON.parse(await runScript('cli.js', ['config']))));
  });

  test('links every native library but Firebase on iOS', () => {
    expect(listUnlinkedPackages('ios')).toEqual(FIREBASE_PACKAGES);
  });

  test('links every native library but the APNs one on Android', () => {
    expect(listUnlinkedPackages('android')).toEqual([
      '@react-native-community/push-notification-ios',
    ]);
  });

  test("finds the SSH client's native libraries, which must be direct dependencies", () => {
    expect(Object.keys(dependencies)).toEqual(
      expect.arrayContaining([
        'react-native-nitro-modules',
        'react-native-quick-base64',
        'react-native-quick-crypto',
        'react-native-tcp-socket',
      ]),
    );
  });
});

describe('codegen', { timeout: CODEGEN_TIMEOUT_MS }, () => {
  async function generateFileNames(platform: 'ios' | 'android'): Promise<string[]> {
    const outputDirectory = await createTestDirectory();
    await runScript('scripts/generate-codegen-artifacts.js', [
      `--path=${PROJECT_ROOT}`,
      `--targetPlatform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const filePaths = await readdir(outputDirectory, { recursive: true });
    return filePaths.map(filePath => path.basename(filePath));
  }

  test("generates the iOS libraries' interfaces, without Firebase", async () => {
    const fileNames = await generateFileNames('ios');

    expect(fileNames).toEqual(expect.arrayContaining(['RNImageResizerSpec.h', 'NotifeeSpec.h']));
    expect(fileNames.filter(name => name.startsWith('RNFB'))).toEqual([]);
  });

  test("generates the Android libraries' interfaces", async () => {
    expect(await generateFileNames('android')).toEqual(
      expect.arrayContaining(['NativeImageResizerSpec.java', 'NativeNotifeeModuleSpec.java']),
    );
  });
});
