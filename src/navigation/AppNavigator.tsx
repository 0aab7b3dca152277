import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTheme } from '../theme';
import { AppEvents } from './AppEvents';
import { LoginSheets } from './LoginSheets';
import { RootStack } from './RootStack';

export function AppNavigator() {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme} onReady={() => setIsReady(true)}>
      <RootStack />
      {isReady && <AppEvents />}
      <LoginSheets />
    </NavigationContainer>
  );
}
