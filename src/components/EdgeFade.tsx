import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme, type ColorName } from '../theme';

const STOPS = [
  { offset: 0, opacity: 1 },
  { offset: 0.76, opacity: 0.98 },
  { offset: 0.88, opacity: 0.75 },
  { offset: 1, opacity: 0 },
];

interface EdgeFadeProps {
  /** The opaque edge. */
  edge: 'top' | 'bottom';
  color?: ColorName;
}

/** Fills its parent, a floating bar, so that content fades out as it scrolls underneath. */
export function EdgeFade({ edge, color = 'canvas' }: EdgeFadeProps) {
  const stopColor = useTheme().colors[color];
  const gradientId = useId();
  const [y1, y2] = edge === 'top' ? [0, 1] : [1, 0];
  return (
    <View style={styles.fade}>
      {/* A native shape caches its path, so a percentage size would not follow a rotation. */}
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={y1} y2={y2}>
            {STOPS.map(({ offset, opacity }) => (
              <Stop key={offset} offset={offset} stopColor={stopColor} stopOpacity={opacity} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
