import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { useActions } from '../hooks/useApp';
import { useSettings } from '../hooks/useSettings';
import { ChangesScreen } from '../screens/changes/ChangesScreen';
import { FileDiffScreen } from '../screens/changes/FileDiffScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { HostEditorScreen } from '../screens/hostEditor/HostEditorScreen';
import { HostKeyReviewScreen } from '../screens/hostKeyReview/HostKeyReviewScreen';
import { ImageViewerScreen } from '../screens/imageViewer/ImageViewerScreen';
import { NewChatScreen } from '../screens/newChat/NewChatScreen';
import { ResumeSessionScreen } from '../screens/newChat/ResumeSessionScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { useLayout, useTheme } from '../theme';
import { AppEvents } from './AppEvents';
import type { RootStackParamList } from './routes';
import { SplitView } from './SplitView';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<RootStackParamList>();

type Animation = NativeStackNavigationOptions['animation'];

/** These rise like modals. A native modal would cover the app's sheets and toasts on iOS. */
const ANIMATIONS: Partial<Record<keyof RootStackParamList, Animation>> = {
  Tabs: 'fade',
  Search: 'fade',
  ImageViewer: 'fade',
  NewChat: 'slide_from_bottom',
  HostKeyReview: 'slide_from_bottom',
};

/** One stack serves both layouts, so a rotation or resize keeps every screen mounted. */
export function RootStack() {
  const hasSeenWelcome = useSettings(settings => settings.welcomeSeen);
  const { answerHostKeyReview } = useActions();
  const { isSplit } = useLayout();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  function getAnimation(name: keyof RootStackParamList): Animation {
    if (isSplit) return 'none';
    return isMotionReduced ? 'fade' : (ANIMATIONS[name] ?? 'default');
  }

  return (
    <Stack.Navigator
      initialRouteName={hasSeenWelcome ? 'Tabs' : 'Welcome'}
      layout={({ state, navigation, children }) => (
        <>
          <SplitView state={state} navigation={navigation}>
            {children}
          </SplitView>
          <AppEvents navigation={navigation} />
        </>
      )}
      screenLayout={({ navigation, children }) => (
        <ErrorBoundary onGoBack={navigation.canGoBack() ? navigation.goBack : undefined}>
          {children}
        </ErrorBoundary>
      )}
      screenOptions={({ route }) => ({
        headerShown: false,
        // On iOS the native stack's screens control the status bar, and `StatusBar` has no effect.
        statusBarStyle: isDark || route.name === 'ImageViewer' ? 'light' : 'dark',
        animation: getAnimation(route.name),
        contentStyle: { paddingLeft: isSplit ? 0 : insets.left, paddingRight: insets.right },
      })}
      screenListeners={({ route }) => ({
        beforeRemove() {
          if (route.name === 'HostKeyReview') answerHostKeyReview(false);
        },
      })}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="Search" component={SearchScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Changes" component={ChangesScreen} />
      <Stack.Screen name="FileDiff" component={FileDiffScreen} />
      <Stack.Screen name="ImageViewer" component={ImageViewerScreen} />
      <Stack.Screen name="NewChat" component={NewChatScreen} />
      <Stack.Screen name="ResumeSession" component={ResumeSessionScreen} />
      <Stack.Screen
        name="HostEditor"
        component={HostEditorScreen}
        // The sidebar can open another host meanwhile, which must not get this form's values.
        getId={({ params }) => params?.hostId ?? 'new'}
      />
      <Stack.Screen name="HostKeyReview" component={HostKeyReviewScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}
