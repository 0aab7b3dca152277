import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// `npm ci -w host` installs neither the app's packages nor patch-package.
if (existsSync('node_modules/react-native')) {
  execSync('patch-package --error-on-fail', { stdio: 'inherit' });
}
