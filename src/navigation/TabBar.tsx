import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../components/AppText';
import { EdgeFade } from '../components/EdgeFade';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { useNeedsInputCount } from '../hooks/useChats';
import {
  BAR_MAX_FONT_SCALE,
  createStyleHook,
  RADII,
  SHADOWS,
  SPACING,
  TAB_BAR_HEIGHT,
  useBottomInset,
} from '../theme';
import { TAB_ICONS } from './tabIcons';

const TAB_NAMES = ['Chats', 'Hosts', 'Settings'] as const;
const TAB_WIDTH = 88;
const SELECTION_ANIMATION_MS = 160;

export function TabBar({ state, navigation }: BottomTabBarProps) {
  const styles = useStyles();
  const paddingBottom = useBottomInset();
  const needsInputCount = useNeedsInputCount();
  const selectedIndex = state.index;
  const selectionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(selectedIndex * TAB_WIDTH, { duration: SELECTION_ANIMATION_MS }) },
    ],
  }));

  function selectTab(name: string, index: number) {
    // A list scrolls to its top when its selected tab is pressed again.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    navigation.navigate(name);
  }

  return (
    <View pointerEvents="box-none" style={[styles.container, { paddingBottom }]}>
      <View
        style={[styles.fade, { height: paddingBottom + TAB_BAR_HEIGHT / 2 }]}
        pointerEvents="none"
      >
        <EdgeFade edge="bottom" />
      </View>
      <View role="tablist" style={styles.capsule}>
        <Animated.View style={[styles.selection, selectionStyle]} />
        {TAB_NAMES.map((name, index) => {
          const isSelected = index === selectedIndex;
          const color = isSelected ? 'heading' : 'mutedText';
          const count = name === 'Chats' ? needsInputCount : 0;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              aria-label={count > 0 ? `${name}, ${count} waiting for you` : name}
              onPress={() => selectTab(name, index)}
              style={styles.tab}
            >
              <Icon name={TAB_ICONS[name][isSelected ? 'selected' : 'unselected']} color={color} />
              <AppText
                variant="badge"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
                maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
              >
                {name}
              </AppText>
              {count > 0 && (
                <View style={styles.count}>
                  <AppText
                    variant="badge"
                    weight="bold"
                    color="onCountBadge"
                    maxFontSizeMultiplier={1}
                  >
                    {count}
                  </AppText>
                </View>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, alignItems: 'center' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  capsule: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.floating,
  },
  selection: {
    position: 'absolute',
    top: SPACING.xs,
    bottom: SPACING.xs,
    left: SPACING.xs,
    width: TAB_WIDTH,
    borderRadius: RADII.pill,
    backgroundColor: colors.mutedSurface,
  },
  tab: { width: TAB_WIDTH, alignItems: 'center', justifyContent: 'center', gap: 1 },
  count: {
    position: 'absolute',
    top: 2,
    left: TAB_WIDTH / 2 + 9,
    minWidth: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
    backgroundColor: colors.countBadge,
  },
}));
