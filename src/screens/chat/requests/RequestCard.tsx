import type { ApprovalEvent } from '@porthole/protocol';
import { View } from 'react-native';
import type { InputRequest } from '../../../chat/composerIntent';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { LineMarker } from '../../../components/LineMarker';
import { Spinner } from '../../../components/Spinner';
import { useApprovalDetail } from '../../../hooks/useTranscript';
import { createStyleHook, RADII, SHADOWS, SPACING } from '../../../theme';
import { useTimelineContext } from '../timeline/timelineContext';
import { ApprovalDetail } from './ApprovalDetail';
import { RequestChoices } from './RequestChoices';

function RequestHeading({ request }: { request: InputRequest }) {
  const styles = useStyles();
  const isApproval = request.kind === 'approval';
  const variant = isApproval ? 'subhead' : 'body';
  return (
    <View style={styles.heading}>
      <LineMarker variant={variant}>
        <Icon
          name={isApproval ? 'shield-half' : 'help-circle'}
          size={isApproval ? 16 : 20}
          color="attention"
        />
      </LineMarker>
      <AppText
        role="heading"
        variant={variant}
        weight="semibold"
        color={isApproval ? 'attention' : 'text'}
        style={styles.headingText}
      >
        {request.text}
      </AppText>
    </View>
  );
}

function ApprovalContent({ approval }: { approval: ApprovalEvent }) {
  const styles = useStyles();
  const { reference } = useTimelineContext();
  const { text, isComplete, errorMessage, retry } = useApprovalDetail(reference, approval);
  return (
    <>
      <ApprovalDetail approval={approval} text={text} />
      {errorMessage !== undefined && (
        <Banner
          tone="danger"
          icon="alert-circle-outline"
          title="The rest didn’t load"
          message={errorMessage}
          action={{ label: 'Retry', onPress: retry }}
        />
      )}
      {!isComplete && errorMessage === undefined && (
        <View style={styles.loading}>
          <Spinner color="mutedText" />
          <AppText variant="caption" color="mutedText" style={styles.headingText}>
            Loading the rest before you can approve
          </AppText>
        </View>
      )}
      <RequestChoices request={approval} isDetailComplete={isComplete} />
    </>
  );
}

/** An approval or question that has no answer yet. */
export function RequestCard({ request }: { request: InputRequest }) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <RequestHeading request={request} />
      {request.kind === 'approval' ? (
        <ApprovalContent approval={request} />
      ) : (
        <RequestChoices request={request} isDetailComplete />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOWS.card,
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.sm },
  headingText: { flex: 1 },
  loading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
