import { useEffect, useEffectEvent, useRef, useState, type ComponentRef } from 'react';
import {
  BackHandler,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useActions } from '../../hooks/useApp';
import type { RootScreenProps } from '../../navigation/routes';
import { SPACING, useBottomInset } from '../../theme';
import { PageIndicator } from './PageIndicator';
import { WELCOME_COLUMN_WIDTH, WelcomePage } from './WelcomePage';
import { WELCOME_PAGES } from './welcomePages';

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { updateSettings } = useActions();
  const paddingTop = useSafeAreaInsets().top;
  const paddingBottom = useBottomInset();
  const isMotionReduced = useReducedMotion();
  const { width, height } = useWindowDimensions();
  const [pageSize, setPageSize] = useState({ width, height });
  const [pageIndex, setPageIndex] = useState(0);
  const pagerRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const isLastPage = pageIndex === WELCOME_PAGES.length - 1;

  function scrollToPage(index: number, isAnimated = !isMotionReduced) {
    pagerRef.current?.scrollTo({ x: index * pageSize.width, animated: isAnimated });
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageSize.width);
    setPageIndex(Math.min(Math.max(nearestIndex, 0), WELCOME_PAGES.length - 1));
  }

  function openDemo() {
    updateSettings({ welcomeSeen: true, isDemoVisible: true });
    navigation.reset({ routes: [{ name: 'Tabs' }] });
  }

  function openHostEditor() {
    updateSettings({ welcomeSeen: true });
    navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'HostEditor' }] });
  }

  const handleBackPress = useEffectEvent(() => {
    if (pageIndex === 0) return false;
    scrollToPage(pageIndex - 1);
    return true;
  });

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);

  return (
    <View style={[styles.screen, { paddingTop, paddingBottom }]}>
      <ScrollView
        ref={pagerRef}
        aria-label="Introduction"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={handleScroll}
        onLayout={({ nativeEvent: { layout } }) =>
          setPageSize({ width: layout.width, height: layout.height })
        }
        // A rotation changes the page width, which would leave the pager between two pages.
        onContentSizeChange={() => scrollToPage(pageIndex, false)}
        style={styles.pager}
      >
        {WELCOME_PAGES.map((content, index) => (
          <WelcomePage
            key={content.title}
            content={content}
            size={pageSize}
            isCurrent={index === pageIndex}
          />
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <PageIndicator pageIndex={pageIndex} pageCount={WELCOME_PAGES.length} />
        {isLastPage ? (
          <ButtonRow>
            <Button label="Try demo" variant="secondary" onPress={openDemo} />
            <Button label="Add host" onPress={openHostEditor} />
          </ButtonRow>
        ) : (
          <ButtonRow>
            <Button label="Continue" onPress={() => scrollToPage(pageIndex + 1)} />
          </ButtonRow>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  pager: { flex: 1 },
  footer: {
    width: '100%',
    maxWidth: WELCOME_COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SPACING.xl,
  },
});
