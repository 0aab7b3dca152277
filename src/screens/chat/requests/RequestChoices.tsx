import type { Choice } from '@porthole/protocol';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAnswerableRequests, type InputRequest } from '../../../chat/composerIntent';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useActions, useServices } from '../../../hooks/useApp';
import { useTranscript } from '../../../hooks/useTranscript';
import { useTimelineContext } from '../timeline/timelineContext';
import { ChoiceButton } from './ChoiceButton';
import { useTapGuard } from './useTapGuard';

interface RequestChoicesProps {
  request: InputRequest;
  /** Until then, an approval can only be refused. */
  isDetailComplete: boolean;
}

export function RequestChoices({ request, isDetailComplete }: RequestChoicesProps) {
  const { reference, startFollowing, onTypeAnswer } = useTimelineContext();
  const { answerRequest } = useActions();
  const { triggerHaptic } = useServices();
  const { showError } = useFeedback();
  const answerableSeqs = getAnswerableRequests(useTranscript(reference)).map(({ seq }) => seq);
  // The card moves when another request opens or closes, and when its own detail grows.
  const isGuarded = useTapGuard(`${answerableSeqs.join()}/${isDetailComplete}`);
  const [selectedNumbers, setSelectedNumbers] = useState<number[]>([]);
  const [isSubmitting, setIsSubmitting] = useState(false);

  const isMultiSelect = request.kind === 'question' && request.isMultiSelect === true;
  const isAnswerable = answerableSeqs.includes(request.seq);
  const isLocked = !isAnswerable || isSubmitting || isGuarded;

  async function submitAnswer(selectedChoiceNumbers: number[]) {
    triggerHaptic('light');
    setSelectedNumbers(selectedChoiceNumbers);
    setIsSubmitting(true);
    try {
      await answerRequest(reference, { requestSeq: request.seq, selectedChoiceNumbers });
      startFollowing();
    } catch (error) {
      showError(error);
      setIsSubmitting(false);
      if (!isMultiSelect) setSelectedNumbers([]);
    }
  }

  function toggleChoice({ n }: Choice) {
    const otherNumbers = selectedNumbers.filter(number => number !== n);
    const isSelected = otherNumbers.length < selectedNumbers.length;
    setSelectedNumbers(isSelected ? otherNumbers : [...otherNumbers, n].sort((a, b) => a - b));
  }

  if (request.isTerminalOnly) {
    return (
      <Banner
        icon="desktop-outline"
        title="Answer on the computer"
        message="This one can only be answered in the agent’s terminal."
      />
    );
  }

  const takesText =
    request.kind === 'question'
      ? request.allowsText
      : request.choices.some(choice => choice.isRefusal);
  return (
    <View style={styles.choices}>
      {isMultiSelect && (
        <AppText variant="caption" color="mutedText">
          Choose all that apply
        </AppText>
      )}
      {request.choices.map(choice => {
        const needsDetail = !isDetailComplete && !choice.isRefusal;
        return (
          <ChoiceButton
            key={choice.n}
            choice={choice}
            isMultiSelect={isMultiSelect}
            isSelected={selectedNumbers.includes(choice.n)}
            isDisabled={isLocked || needsDetail}
            isDimmed={!isAnswerable || needsDetail}
            onPress={() => (isMultiSelect ? toggleChoice(choice) : submitAnswer([choice.n]))}
          />
        );
      })}
      {isMultiSelect && (
        <Button
          label="Send answer"
          isDisabled={!isAnswerable || selectedNumbers.length === 0}
          isLoading={isSubmitting}
          onPress={() => submitAnswer(selectedNumbers)}
        />
      )}
      {takesText && (
        <Button
          label={request.kind === 'question' ? 'Type an answer' : 'Say no with a note'}
          icon="create-outline"
          variant="plain"
          isCompact
          isDisabled={!isAnswerable}
          onPress={() => onTypeAnswer(request.seq)}
          style={styles.typeAnswer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: 6 },
  typeAnswer: { marginTop: -2, marginBottom: -10 },
});
