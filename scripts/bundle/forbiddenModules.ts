import type { Platform } from './bundleFiles';

const DEVELOPMENT_PATTERNS = [
  /^(dev|e2e|bench|integration|scripts|host|relay)\//,
  /^(?!node_modules\/).*\.test\.[jt]sx?$/,
];
const FIREBASE_PATTERN = /(^|\/)node_modules\/(@react-native-firebase|@firebase|firebase)\//;

/** Returns the modules that a release must not contain. Paths are relative to the project root. */
export function findForbiddenModules(modulePaths: string[], platform: Platform): string[] {
  // Firebase is not linked on iOS, so its JavaScript would throw there.
  const patterns =
    platform === 'ios' ? [...DEVELOPMENT_PATTERNS, FIREBASE_PATTERN] : DEVELOPMENT_PATTERNS;
  return modulePaths.filter(modulePath => patterns.some(pattern => pattern.test(modulePath)));
}
