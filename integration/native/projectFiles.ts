import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

export function getProjectPath(...segments: string[]): string {
  return path.join(PROJECT_ROOT, ...segments);
}

export function readProjectFile(...segments: string[]): string {
  return readFileSync(getProjectPath(...segments), 'utf8');
}
