import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../components/FeedbackProvider';
import { useActions, useBackgroundError, useNavigationIntent } from '../hooks/useApp';
import { useHostKeyReview } from '../hooks/useHosts';
import type { NavigationIntent } from '../notifications/navigationIntent';
import { createOpenChatAction, createShowScreenAction, createShowTabAction } from './actions';
import type { RootNavigation } from './routes';

function createIntentAction(intent: NavigationIntent) {
  switch (intent.screen) {
    case 'chat':
      return createOpenChatAction(intent.chat);
    case 'chats':
      return createShowTabAction('Chats');
    case 'host_editor':
      return createShowScreenAction('HostEditor', { pairing: intent.pairing });
  }
}

function useIntentRouting(navigation: RootNavigation) {
  const intent = useNavigationIntent();
  const { clearNavigationIntent, updateSettings } = useActions();

  useEffect(() => {
    if (!intent) return;
    // A pairing link can be what launches the app for the first time.
    updateSettings({ welcomeSeen: true });
    navigation.dispatch(createIntentAction(intent));
    clearNavigationIntent();
  }, [intent, navigation, clearNavigationIntent, updateSettings]);
}

function useHostKeyReviewRouting(navigation: RootNavigation) {
  const review = useHostKeyReview();

  useEffect(() => {
    const isPresented = navigation.getState().routes.at(-1)?.name === 'HostKeyReview';
    if (review && !isPresented) navigation.navigate('HostKeyReview');
    if (!review && isPresented) navigation.dispatch(StackActions.pop());
  }, [review, navigation]);
}

function useBackgroundErrorToast() {
  const errorText = useBackgroundError();
  const { dismissBackgroundError } = useActions();
  const { showToast } = useFeedback();

  useEffect(() => {
    if (errorText === undefined) return;
    showToast(errorText, 'error');
    dismissBackgroundError();
  }, [errorText, showToast, dismissBackgroundError]);
}

/** Reacts to what happens outside any screen. */
export function AppEvents({ navigation }: { navigation: RootNavigation }) {
  useIntentRouting(navigation);
  useHostKeyReviewRouting(navigation);
  useBackgroundErrorToast();
  return null;
}
