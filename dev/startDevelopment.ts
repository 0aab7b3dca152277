import { spawn } from 'node:child_process';
import { startDevelopmentPreview } from './preview/previewServer';
import { startSandboxHost } from './sandbox/sandboxHost';

/** Metro serves only a phone or simulator, so the preview carries on without it. */
function startMetro() {
  const metro = spawn('react-native', ['start', '--no-interactive'], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  metro.on('exit', exitCode => {
    if (exitCode) console.error(`Metro exited with code ${exitCode}. The preview still works.`);
  });
  return metro;
}

async function startDevelopment(): Promise<void> {
  const sandboxStart = startSandboxHost();
  const sandboxLogin = sandboxStart.then(({ address, port, username, password, fingerprint }) => ({
    address,
    port,
    username,
    password,
    fingerprint,
  }));

  const preview = await startDevelopmentPreview(sandboxLogin);
  console.log(`Preview: ${preview.url}`);

  const sandbox = await sandboxStart;
  console.log(`
Sandbox host (“Add sandbox host” in the preview fills these in):
  Address      ${sandbox.address}
  Port         ${sandbox.port}
  Username     ${sandbox.username}
  Password     ${sandbox.password}
  Fingerprint  ${sandbox.fingerprint}
`);

  const metro = startMetro();

  async function stopDevelopment(): Promise<void> {
    metro.kill();
    await Promise.all([preview.stop(), sandbox.stop()]);
    process.exit();
  }

  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'] as const) {
    // This runs before Vite's handler, which would exit at once. npm can forward a signal twice.
    process.prependListener(signal, () => (stopping ??= stopDevelopment()));
  }
}

void startDevelopment();
