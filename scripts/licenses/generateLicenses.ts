/** Writes the data of the Licenses screen from the source maps that `npm run bundle` leaves. */
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listModulePaths, PROJECT_ROOT } from '../bundle/bundleFiles';
import { createLicenseData, findPackageDirectory, listDependencyDirectories } from './licenseData';

const OUTPUT_PATH = 'src/screens/settings/licenses.json';

// The dependency tree also holds build tools, so only the release bundles show what ships.
const modulePaths = [...listModulePaths('ios'), ...listModulePaths('android')];
const directories = new Set([
  ...listDependencyDirectories(),
  ...modulePaths.flatMap(modulePath => findPackageDirectory(modulePath) ?? []),
]);
const data = createLicenseData([...directories]);
writeFileSync(join(PROJECT_ROOT, OUTPUT_PATH), JSON.stringify(data));
console.log(`Wrote the licenses of ${data.packages.length} packages to ${OUTPUT_PATH}`);
