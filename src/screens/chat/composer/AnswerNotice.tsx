import { View } from 'react-native';
import type { ComposerIntent } from '../../../chat/composerIntent';
import { describeRequestSubject } from '../../../chat/requestSubject';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { BAR_MAX_FONT_SCALE, createStyleHook, SPACING } from '../../../theme';

type AnswerIntent = Exclude<ComposerIntent, { kind: 'message' }>;

function describeIntent(intent: AnswerIntent): string {
  switch (intent.kind) {
    case 'choice':
      return `Answering “${intent.choices.map(choice => choice.label).join(', ')}”`;
    case 'refusal':
      return `Answering “${intent.choice.label}” with a note`;
    case 'textAnswer':
      return 'Answering the question';
  }
}

/** Says that Send will answer a request instead of sending a message. */
export function AnswerNotice({ intent, onDismiss }: { intent: AnswerIntent; onDismiss(): void }) {
  const styles = useStyles();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <View style={styles.notice}>
      <Icon name="arrow-undo" size={16} color="attention" />
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="caption" weight="semibold" color="attention" {...textProps}>
          {describeIntent(intent)}
        </AppText>
        <AppText variant="footnote" color="mutedText" {...textProps}>
          {describeRequestSubject(intent.request) ?? intent.request.text}
        </AppText>
      </View>
      <IconButton icon="close" label="Send as a message instead" size={18} onPress={onDismiss} />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingLeft: 18,
    paddingRight: SPACING.xs,
    borderBottomWidth: 1,
    borderColor: colors.surfaceSeparator,
  },
  texts: { flex: 1 },
}));
