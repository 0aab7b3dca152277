import { join } from 'node:path';
import { bundleHost, RELEASE_SOURCES } from './bundle.js';

await bundleHost({
  ...RELEASE_SOURCES,
  outputDirectory: join(import.meta.dirname, '../dist'),
  entryName: 'porthole',
});
