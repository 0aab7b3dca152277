import type { AnswerEvent } from '@porthole/protocol';
import { View } from 'react-native';
import type { InputRequest } from '../../../chat/composerIntent';
import { describeRequestSubject } from '../../../chat/requestSubject';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { LineMarker } from '../../../components/LineMarker';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, RADII, SPACING } from '../../../theme';
import { useExpansion } from '../timeline/timelineContext';
import { ApprovalDetail } from './ApprovalDetail';

const MAX_ANSWER_LINE_COUNT = 6;

interface AnsweredRequestProps {
  request: InputRequest;
  answer: AnswerEvent;
}

function describeAnswer({ request, answer }: AnsweredRequestProps) {
  if (answer.outcome === 'cancelled') {
    return { text: 'Cancelled', icon: 'remove-circle-outline', color: 'mutedText' } as const;
  }
  const choices = request.choices.filter(({ n }) => answer.selectedChoiceNumbers.includes(n));
  const parts = [choices.map(choice => choice.label).join(', '), answer.text].filter(Boolean);
  const text = parts.join(': ') || 'Answered on the computer';
  return choices.some(choice => choice.isRefusal)
    ? ({ text, icon: 'close-circle', color: 'danger' } as const)
    : ({ text, icon: 'checkmark-circle', color: 'success' } as const);
}

/** A closed request, reduced to what was asked and what was answered. It opens to the detail. */
export function AnsweredRequest({ request, answer }: AnsweredRequestProps) {
  const styles = useStyles();
  const [isExpanded, toggleExpansion] = useExpansion(`request:${request.seq}`);
  const { text, icon, color } = describeAnswer({ request, answer });
  const subject = describeRequestSubject(request);
  const outcome = answer.outcome === 'answered' ? `Answered: ${text}` : text;

  return (
    <View style={styles.card}>
      <Touchable
        aria-label={[request.text, subject, outcome].filter(Boolean).join(' ')}
        aria-expanded={isExpanded}
        onPress={toggleExpansion}
        style={styles.summary}
      >
        <AppText variant="subhead" color="mutedText" numberOfLines={isExpanded ? undefined : 3}>
          {request.text}
        </AppText>
        {subject !== undefined && !isExpanded && (
          <AppText variant="code" color="secondaryText" numberOfLines={1}>
            {subject}
          </AppText>
        )}
        <View style={styles.answer}>
          <LineMarker variant="subhead">
            <Icon name={icon} size={18} color={color} />
          </LineMarker>
          <AppText
            variant="subhead"
            weight="semibold"
            numberOfLines={isExpanded ? undefined : MAX_ANSWER_LINE_COUNT}
            style={styles.answerText}
          >
            {text}
          </AppText>
        </View>
      </Touchable>
      {isExpanded && request.kind === 'approval' && (
        <ApprovalDetail approval={request} text={request.approvalDetail ?? ''} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
  },
  summary: { gap: SPACING.xs },
  answer: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, marginTop: 2 },
  answerText: { flex: 1 },
}));
