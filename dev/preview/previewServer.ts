import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type InlineConfig,
  type PreviewServer,
  type ViteDevServer,
} from 'vite';
import { LOOPBACK_ADDRESS } from '../ssh/loopback';
import { startSshBridge } from '../ssh/bridgeServer';
import { PREVIEW_CONFIG_PATH, type PreviewConfig, type SandboxLogin } from './previewConfig';
import { createViteConfig } from './viteConfig';

export interface RunningPreview {
  url: string;
  stop(): Promise<void>;
}

type ViteServer = ViteDevServer | PreviewServer;

/** Starts a Vite server together with the SSH bridge, which accepts only that server's pages. */
async function startWithBridge(
  startServer: (overrides: InlineConfig) => Promise<ViteServer>,
  sandbox: Promise<SandboxLogin> | undefined,
): Promise<RunningPreview> {
  const allowedOrigins: string[] = [];
  const bridge = await startSshBridge({ allowedOrigins });

  function serveConfig({ middlewares }: ViteServer): void {
    middlewares.use(PREVIEW_CONFIG_PATH, (_request, response, reportError) => {
      Promise.resolve(sandbox).then(login => {
        const config: PreviewConfig = { bridgeUrl: bridge.url, sandbox: login };
        response.setHeader('Content-Type', 'application/json').end(JSON.stringify(config));
      }, reportError);
    });
  }

  const server = await startServer({
    // The configuration holds the bridge's token, so no other origin may read it.
    server: { host: LOOPBACK_ADDRESS, cors: false },
    plugins: [
      { name: 'preview-config', configureServer: serveConfig, configurePreviewServer: serveConfig },
    ],
  });
  const url = server.resolvedUrls?.local[0];
  if (url === undefined) throw new Error('the preview server has no local URL');
  const { origin, port } = new URL(url);
  allowedOrigins.push(origin, `http://localhost:${port}`);

  return {
    url,
    async stop() {
      await Promise.all([server.close(), bridge.close()]);
    },
  };
}

/** Serves the source. `sandbox` may still be starting; the pages wait for it. */
export function startDevelopmentPreview(
  sandbox: Promise<SandboxLogin>,
  config: InlineConfig = {},
): Promise<RunningPreview> {
  return startWithBridge(async overrides => {
    const server = await createServer(
      mergeConfig(createViteConfig('development'), mergeConfig(overrides, config)),
    );
    return server.listen();
  }, sandbox);
}

/** Serves a build on an ephemeral port. Unlike the development server, it never reloads a page. */
export async function startBuiltPreview(): Promise<RunningPreview> {
  const outputDirectory = await mkdtemp(join(tmpdir(), 'porthole-preview-'));
  const config = mergeConfig(createViteConfig('production'), {
    build: { outDir: outputDirectory, emptyOutDir: true },
    preview: { port: 0 },
  });
  await build(config);
  const { url, stop } = await startWithBridge(
    overrides => preview(mergeConfig(config, overrides)),
    undefined,
  );
  return {
    url,
    async stop() {
      await stop();
      await rm(outputDirectory, { recursive: true });
    },
  };
}
