import type { ApprovalEvent } from '@porthole/protocol';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { revealInvisibleCharacters } from '../../../chat/controlCharacters';
import { splitMarkdown, splitPlainText } from '../../../chat/markdownBlocks';
import { AppText } from '../../../components/AppText';
import { PagedItems } from '../../../components/code/PagedItems';
import { InlineDiff } from '../../../components/diff/DiffView';
import { MarkdownBlockView } from '../../../components/markdown/MarkdownBlockView';
import { createStyleHook, RADII, SPACING } from '../../../theme';

const PAGE_BLOCK_COUNT = 40;

/** The left-to-right override and its terminator keep right-to-left letters in their stored order. */
function forceLeftToRight(text: string): string {
  return text.replace(/^.*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc].*$/gm, '\u202d$&\u202c');
}

/** Wraps and never folds, so that no part of a command is out of sight. */
function Command({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View>
      {splitPlainText(revealInvisibleCharacters(text)).map((part, index) => (
        <AppText key={index} variant="code" style={styles.command}>
          {forceLeftToRight(part)}
        </AppText>
      ))}
    </View>
  );
}

function Plan({ text }: { text: string }) {
  const plan = useMemo(() => ({ text, blocks: splitMarkdown(text) }), [text]);
  return (
    <PagedItems
      items={plan.blocks}
      pageSize={PAGE_BLOCK_COUNT}
      itemName="of the plan"
      renderItems={blocks =>
        blocks.map((block, index) => <MarkdownBlockView key={index} block={block} source={plan} />)
      }
    />
  );
}

interface ApprovalDetailProps {
  approval: ApprovalEvent;
  text: string;
}

export const ApprovalDetail = memo(function ApprovalDetail({
  approval,
  text,
}: ApprovalDetailProps) {
  const styles = useStyles();
  const { approvalDetailType, path } = approval;
  if (text === '') return null;
  if (approvalDetailType === 'plan') return <Plan text={text} />;
  if (approvalDetailType !== 'diff') return <Command text={text} />;
  return (
    <View style={styles.diff}>
      {path !== undefined && (
        <AppText variant="code" color="secondaryText" style={styles.path}>
          {revealInvisibleCharacters(path)}
        </AppText>
      )}
      <InlineDiff diff={text} path={path} />
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  command: { fontSize: 14, lineHeight: 20, writingDirection: 'ltr' },
  diff: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.block,
  },
  path: {
    paddingVertical: 6,
    paddingHorizontal: SPACING.md,
    backgroundColor: colors.mutedSurface,
  },
}));
