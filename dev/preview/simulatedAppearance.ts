import { Appearance } from 'react-native';

type ColorScheme = 'light' | 'dark';

/**
 * A page cannot change the browser's colour scheme, so the simulated system's scheme applies wherever
 * the app asks for the system's. Returns the function that sets it.
 */
export function simulateSystemAppearance(): (scheme: ColorScheme) => void {
  const { setColorScheme } = Appearance;
  let systemScheme: ColorScheme | undefined;
  let appScheme: ColorScheme | 'auto' = 'auto';

  function applyScheme(): void {
    setColorScheme(appScheme === 'auto' ? (systemScheme ?? 'auto') : appScheme);
  }

  Object.assign(Appearance, {
    setColorScheme(scheme: typeof appScheme) {
      appScheme = scheme;
      applyScheme();
    },
  });

  return scheme => {
    systemScheme = scheme;
    applyScheme();
  };
}
