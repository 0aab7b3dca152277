import type { TestProject } from 'vitest/node';
import { startBuiltPreview } from '../../dev/preview/previewServer';

declare module 'vitest' {
  interface ProvidedContext {
    previewUrl: string;
  }
}

/** Builds and serves the preview once for all browser tests. Returns the teardown function. */
export default async function startPreview(project: TestProject) {
  const preview = await startBuiltPreview();
  project.provide('previewUrl', preview.url);
  return preview.stop;
}
