import { useState, type ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { FeedbackProvider } from './src/components/FeedbackProvider';
import { useSettings } from './src/hooks/useSettings';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { PlatformServices } from './src/platform/platformServices';
import { AppStoresProvider } from './src/stores/AppStoresProvider';
import { createAppStores } from './src/stores/createAppStores';
import { ThemeProvider, useTheme } from './src/theme';

/** The entry point supplies the device: its `services`, and a safe area provider around the app. */
export function App({ services }: { services: PlatformServices }) {
  const [stores] = useState(() => createAppStores(services));
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppStoresProvider stores={stores}>
          <UserThemeProvider>
            <ThemedApp />
          </UserThemeProvider>
        </AppStoresProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

function UserThemeProvider({ children }: { children: ReactNode }) {
  const appearance = useSettings(settings => settings.appearance);
  return <ThemeProvider appearance={appearance}>{children}</ThemeProvider>;
}

function ThemedApp() {
  const { colors, isDark } = useTheme();
  return (
    <View style={{ flex: 1, backgroundColor: colors.canvas }}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary>
        <FeedbackProvider>
          <AppNavigator />
        </FeedbackProvider>
      </ErrorBoundary>
    </View>
  );
}
