import { createContext, runInContext } from 'node:vm';
import { build } from 'esbuild';
import type { SshClient } from '../../../src/ssh/sshClient';
import { createQuickCryptoStandIn } from './quickCryptoStandIn';
import { createReactNativeStandIn } from './tcpSocketsStandIn';

const BUFFER_PACKAGE = '@craftzdog/react-native-buffer';

/** Requiring one of these throws, as it does in a Metro bundle. */
const MISSING_MODULES = [
  'child_process',
  'cpu-features',
  'dns',
  'fs',
  'node:fs',
  'net',
  'zlib',
  '*.node',
];

async function bundleModule(entryPoint: string, external: string[]): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [entryPoint],
    // The same mapping as in metro.config.js.
    alias: {
      buffer: BUFFER_PACKAGE,
      crypto: './src/ssh/polyfills/crypto.ts',
      stream: 'readable-stream',
    },
    external,
    bundle: true,
    format: 'iife',
    globalName: 'bundle',
    platform: 'browser',
    write: false,
    logLevel: 'error',
  });
  return outputFiles.map(file => file.text).join('');
}

/**
 * Loads the phone's SSH entry in a context without Node's globals, core modules or WebAssembly. Only
 * the two native modules are stand-ins.
 */
export async function loadPhoneRuntime() {
  const context = createContext({
    console,
    queueMicrotask,
    AbortController,
    AbortSignal,
    TextEncoder,
    setTimeout,
    clearTimeout,
    setInterval,
    clearInterval,
    process: { env: {}, nextTick: setImmediate },
  });
  runInContext(
    'globalThis.global = globalThis.self = globalThis; delete globalThis.WebAssembly',
    context,
  );
  const modules = new Map<string, unknown>();

  function requireModule(name: string): unknown {
    if (!modules.has(name)) throw new Error(`module ${name} does not exist on a phone`);
    return modules.get(name);
  }

  async function loadModule(entryPoint: string) {
    const code = await bundleModule(entryPoint, [...modules.keys(), ...MISSING_MODULES]);
    // react-native-tcp-socket assigns `module.exports` in an ES module.
    return runInContext(`(require, module) => {${code}return bundle}`, context)(requireModule, {});
  }

  const bufferModule = await loadModule(BUFFER_PACKAGE);
  const { reactNative, noDelaySettings } = createReactNativeStandIn();
  modules.set(BUFFER_PACKAGE, bufferModule);
  modules.set('react-native', reactNative);
  modules.set('react-native-quick-crypto', createQuickCryptoStandIn(bufferModule.Buffer, context));

  const entry = await loadModule('./src/ssh/polyfills/nativeSshClient.ts');
  const client: SshClient = entry.createNativeSshClient();
  const evaluate = (source: string): unknown => runInContext(source, context);
  return { client, noDelaySettings, evaluate };
}
