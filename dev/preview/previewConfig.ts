export const PREVIEW_CONFIG_PATH = '/preview-config.json';

export interface SandboxLogin {
  address: string;
  port: number;
  username: string;
  password: string;
  fingerprint: string;
}

/** What the preview's server tells its pages. */
export interface PreviewConfig {
  bridgeUrl: string;
  sandbox?: SandboxLogin;
}

export async function fetchPreviewConfig(): Promise<PreviewConfig> {
  const response = await fetch(PREVIEW_CONFIG_PATH);
  return (await response.json()) as PreviewConfig;
}
