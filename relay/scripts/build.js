import { join } from 'node:path';
import { bundleRelay } from './bundle.js';

await bundleRelay(join(import.meta.dirname, '../dist/relay.js'));
