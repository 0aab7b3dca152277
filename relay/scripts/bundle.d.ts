export function bundleRelay(outputPath: string): Promise<void>;
