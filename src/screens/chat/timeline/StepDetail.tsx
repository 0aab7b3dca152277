import { hasErrorCode, type ToolRunEvent } from '@porthole/protocol';
import { useMemo } from 'react';
import { View } from 'react-native';
import { cleanTerminalOutput } from '../../../chat/controlCharacters';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ScrollingCode } from '../../../components/code/ScrollingCode';
import { InlineDiff } from '../../../components/diff/DiffView';
import { Skeleton, SkeletonBar } from '../../../components/Skeleton';
import { useHostRequest } from '../../../hooks/useHostRequest';
import { createStyleHook, SPACING } from '../../../theme';
import { LongText } from './LongText';
import { useTimelineContext } from './timelineContext';

function Remark({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <AppText variant="caption" color="mutedText" style={styles.remark}>
      {text}
    </AppText>
  );
}

/** The output or diff of a step, which is fetched when the step is opened. */
export function StepDetail({ step }: { step: ToolRunEvent }) {
  const styles = useStyles();
  const { hostId, chatId } = useTimelineContext().reference;
  const isRunning = step.status === 'running';
  const params = isRunning ? undefined : { sessionId: chatId, stepId: step.stepId };
  const { data, error, errorMessage, retry } = useHostRequest(hostId, 'getStepDetail', params);
  const output = useMemo(() => cleanTerminalOutput(data?.output ?? '').trimEnd(), [data]);

  if (isRunning) return <Remark text="The result appears when this step ends." />;
  if (hasErrorCode(error, 'detail_not_found')) return <Remark text="No output" />;
  if (!data && errorMessage !== undefined) {
    return (
      <View style={styles.error}>
        <AppText variant="caption" color="danger" style={styles.errorText}>
          {errorMessage}
        </AppText>
        <Button label="Retry" variant="plain" isCompact onPress={retry} />
      </View>
    );
  }
  if (!data) {
    return (
      <Skeleton label="Loading the result" style={styles.skeleton}>
        <SkeletonBar width="72%" height={10} />
        <SkeletonBar width="46%" height={10} />
      </Skeleton>
    );
  }

  return (
    <>
      {data.isTruncated && <Remark text="This result is long, so its middle is left out." />}
      {data.diff ? <InlineDiff diff={data.diff} path={step.path} /> : null}
      {output !== '' && (
        <View style={styles.output}>
          <LongText text={output} renderPart={part => <ScrollingCode code={part} />} />
        </View>
      )}
      {!data.diff && output === '' && <Remark text="No output" />}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  remark: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  error: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  errorText: { flex: 1 },
  skeleton: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  output: { paddingVertical: 10, backgroundColor: colors.mutedSurface },
}));
