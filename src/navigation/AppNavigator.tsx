import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../theme';
import { LoginSheets } from './LoginSheets';
import { RootStack } from './RootStack';
import { UnsentContentSheet } from './UnsentContentSheet';

export function AppNavigator() {
  const { colors, isDark } = useTheme();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
  }, [colors, isDark]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <RootStack />
      <LoginSheets />
      <UnsentContentSheet />
    </NavigationContainer>
  );
}
