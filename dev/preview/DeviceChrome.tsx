import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import type { ReactNode } from 'react';
import { StyleSheet, Text, useColorScheme, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme';
import { findDevice } from './devices';

const NOTCH_MIN_INSET = 40;

/** Draws the status bar and home indicator over the app, in the areas that its insets keep clear. */
export function DeviceChrome({ children }: { children: ReactNode }) {
  const { insets } = findDevice(useWindowDimensions().width);
  const color = (useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS).heading;
  const hasNotch = insets.top >= NOTCH_MIN_INSET;
  const fontSize = hasNotch ? 17 : 13;
  return (
    <View style={styles.device}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      <View
        aria-hidden
        style={[styles.statusBar, { height: insets.top }, hasNotch && styles.notchStatusBar]}
      >
        <Text style={[styles.time, { color, fontSize }]}>9:41</Text>
        <Ionicons name="cellular" size={fontSize - 1} color={color} />
        <Ionicons name="wifi" size={fontSize} color={color} />
        <Ionicons name="battery-full" size={fontSize + 7} color={color} />
      </View>
      {insets.bottom > 0 && <View style={[styles.homeIndicator, { backgroundColor: color }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  device: { flex: 1 },
  statusBar: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 18,
    pointerEvents: 'none',
  },
  notchStatusBar: { paddingTop: 4, paddingLeft: 48, paddingRight: 32 },
  time: { flex: 1, fontWeight: '600' },
  homeIndicator: {
    position: 'absolute',
    bottom: 8,
    alignSelf: 'center',
    width: 134,
    height: 5,
    borderRadius: 3,
    pointerEvents: 'none',
  },
});
