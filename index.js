// This import installs the globals `Buffer` and `crypto`, so it stays first.
import { createNativeServices } from './src/platform/native/createNativeServices';
import { AppRegistry } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { name, relayUrl } from './app.json';

// Created outside React: Android runs this file without a screen to deliver a push, and the
// services register the background handlers.
const services = createNativeServices({ defaultRelayUrl: relayUrl });

function Root() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

AppRegistry.registerComponent(name, () => Root);
