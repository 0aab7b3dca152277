export interface BundleSources {
  entryPoint: string;
  /** Files that are copied beside the chunks, which read them relative to `import.meta.url`. */
  assetPaths: string[];
}

interface BundleOptions extends BundleSources {
  /** Absolute, without a trailing slash. */
  outputDirectory: string;
  /** An esbuild `entryNames` template. */
  entryName: string;
}

export const RELEASE_SOURCES: BundleSources;

export function bundleHost(options: BundleOptions): Promise<string>;
