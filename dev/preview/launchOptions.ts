import type { SeedOptions } from '../standIns/seedApp';
import type { PreviewFaults } from './previewControls';

const QUERY_PARAMETER = 'launch';

/** The state in which the device page starts. */
export interface LaunchOptions {
  /** Stored before the app starts. Without it, a new browser profile starts at Welcome. */
  seed?: SeedOptions;
  faults?: Partial<PreviewFaults>;
}

export function formatDeviceUrl(previewUrl: string, options: LaunchOptions): string {
  const url = new URL('device.html', previewUrl);
  url.searchParams.set(QUERY_PARAMETER, JSON.stringify(options));
  return url.href;
}

export function parseLaunchOptions(query: string): LaunchOptions {
  return JSON.parse(new URLSearchParams(query).get(QUERY_PARAMETER) ?? '{}');
}
