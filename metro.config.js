const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** The phone's implementations of the Node core modules that the SSH client imports. */
const NODE_CORE_MODULES = new Map([
  // Every package must share one Buffer class, or ssh2 rejects the socket's data.
  ['buffer', '@craftzdog/react-native-buffer'],
  ['crypto', path.join(__dirname, 'src/ssh/polyfills/crypto.ts')],
  ['stream', 'readable-stream'],
]);

/** @type {import('@react-native/metro-config').MetroConfig} */
const config = {
  resolver: {
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(context, NODE_CORE_MODULES.get(moduleName) ?? moduleName, platform),
  },
};

module.exports = mergeConfig(getDefaultConfig(__dirname), config);
