import { StackActions, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFeedback } from '../../components/FeedbackProvider';

/** Asks before unsaved changes are lost. Returns the function that closes the editor without asking. */
export function useEditorExit(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const { requestConfirmation } = useFeedback();
  const [isClosing, setIsClosing] = useState(false);

  usePreventRemove(hasUnsavedChanges && !isClosing, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered for this host hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!isClosing) return;
    // Saving connects, so Host Key Review can already be on top; `goBack` would cancel it.
    navigation.dispatch(state => ({ ...StackActions.pop(), source: routeKey, target: state.key }));
  }, [isClosing, navigation, routeKey]);

  return () => setIsClosing(true);
}
