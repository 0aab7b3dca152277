import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFeedback } from '../components/FeedbackProvider';
import { useActions, useBackgroundError, useNavigationIntent } from '../hooks/useApp';
import { useHostKeyReview } from '../hooks/useHosts';
import type { NavigationIntent } from '../notifications/navigationIntent';
import { createOpenChatAction, createShowScreenAction, createShowTabAction } from './actions';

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

function useIntentRouting() {
  const navigation = useNavigation();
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

function useHostKeyReviewRouting() {
  const navigation = useNavigation();
  const review = useHostKeyReview();

  useEffect(() => {
    const isPresented = navigation.getState()?.routes.at(-1)?.name === 'HostKeyReview';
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

/** Reacts to what happens outside any screen. Mount it once the navigator is ready. */
export function AppEvents() {
  useIntentRouting();
  useHostKeyReviewRouting();
  useBackgroundErrorToast();
  return null;
}
