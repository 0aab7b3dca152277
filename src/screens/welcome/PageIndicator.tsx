import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { RADII, SPACING, useTheme } from '../../theme';

const DOT_SIZE = 7;
const CURRENT_DOT_WIDTH = 22;

function Dot({ isCurrent }: { isCurrent: boolean }) {
  const { colors } = useTheme();
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(isCurrent ? CURRENT_DOT_WIDTH : DOT_SIZE),
  }));
  const backgroundColor = isCurrent ? colors.primary : colors.disabled;
  return <Animated.View style={[styles.dot, { backgroundColor }, widthStyle]} />;
}

export function PageIndicator({ pageIndex, pageCount }: { pageIndex: number; pageCount: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`Page ${pageIndex + 1} of ${pageCount}`}
      style={styles.indicator}
    >
      {Array.from({ length: pageCount }, (_value, index) => (
        <Dot key={index} isCurrent={index === pageIndex} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 7,
    paddingVertical: SPACING.md,
  },
  dot: { height: DOT_SIZE, borderRadius: RADII.pill },
});
