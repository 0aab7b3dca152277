import { memo, use } from 'react';
import { View } from 'react-native';
import type { TimelineRow } from '../../../chat/timelineRows';
import { CopyButton } from '../../../components/code/CopyButton';
import { MarkdownBlockView } from '../../../components/markdown/MarkdownBlockView';
import { createStyleHook, READING_WIDTH, SPACING } from '../../../theme';
import { AnsweredRequest } from '../requests/AnsweredRequest';
import { RequestCard } from '../requests/RequestCard';
import { ActivityLine } from './ActivityLine';
import { Notice } from './Notice';
import { SentMessage } from './SentMessage';
import { OpenBlockContext, useTimelineContext } from './timelineContext';
import { ToolRun } from './ToolRun';
import { UnsentMessage } from './UnsentMessage';

const ROW_GAP = 14;

type BlockRow = Extract<TimelineRow, { kind: 'replyBlock' | 'streamedBlock' | 'openBlock' }>;

/** One component draws a block while it streams and after, so it is never remounted. */
function BlockContent({ row }: { row: BlockRow }) {
  const { streamedReply } = useTimelineContext();
  const block = row.kind === 'openBlock' ? use(OpenBlockContext) : row.block;
  const source = row.kind === 'replyBlock' ? row.reply : streamedReply;
  return (
    block && (
      <MarkdownBlockView block={block} source={source} isStreaming={row.kind === 'openBlock'} />
    )
  );
}

function RowContent({ row }: { row: TimelineRow }) {
  const styles = useStyles();
  switch (row.kind) {
    case 'replyBlock':
    case 'streamedBlock':
    case 'openBlock':
      return <BlockContent row={row} />;
    case 'replyActions':
      return <CopyButton label="Copy reply" getText={() => row.reply.text} style={styles.copy} />;
    case 'message':
      return <SentMessage event={row.event} delivery={row.delivery} />;
    case 'outboxMessage':
      return <UnsentMessage message={row.message} />;
    case 'toolRun':
      return <ToolRun runKey={row.key} steps={row.steps} hasOpenApproval={row.hasOpenApproval} />;
    case 'request':
      return row.answer ? (
        <AnsweredRequest request={row.request} answer={row.answer} />
      ) : (
        <RequestCard request={row.request} />
      );
    case 'notice':
      return <Notice event={row.event} />;
    case 'activity':
      return <ActivityLine />;
    case 'end':
      return null;
  }
}

/** A 44-point target brings its own spacing, and the parts of one code block join. */
function getPadding(row: TimelineRow): { paddingTop: number; paddingBottom: number } {
  const block = 'block' in row ? row.block : undefined;
  const padding = row.kind === 'replyActions' ? 0 : ROW_GAP / 2;
  return {
    paddingTop: block?.kind === 'code' && !block.isFirstPart ? 0 : padding,
    paddingBottom: block?.kind === 'code' && !block.isLastPart ? 0 : padding,
  };
}

interface TimelineRowViewProps {
  row: TimelineRow;
  isHighlighted: boolean;
}

export const TimelineRowView = memo(function TimelineRowView({
  row,
  isHighlighted,
}: TimelineRowViewProps) {
  const styles = useStyles();
  return (
    <View
      testID={isHighlighted ? 'highlighted-row' : undefined}
      style={isHighlighted && styles.highlighted}
    >
      <View style={[styles.column, getPadding(row)]}>
        {/* A recycled row must not inherit state, such as a selected choice or a scroll offset. */}
        <RowContent key={row.key} row={row} />
      </View>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  column: {
    width: '100%',
    maxWidth: READING_WIDTH + 2 * SPACING.listGutter,
    alignSelf: 'center',
    paddingHorizontal: SPACING.listGutter,
  },
  highlighted: { backgroundColor: colors.attentionFill },
  copy: { alignItems: 'flex-start', justifyContent: 'flex-start', paddingTop: SPACING.xs },
}));
