import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { createStyleHook, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { LineMarker } from '../LineMarker';

interface ListItemProps {
  item: ASTNode;
  list: ASTNode | undefined;
  children: ReactNode;
}

function ListMarker({ item, list }: Omit<ListItemProps, 'children'>) {
  const styles = useStyles();
  if (item.attributes.task !== undefined) {
    const isDone = item.attributes.task === 'done';
    return (
      <LineMarker
        variant="prose"
        accessible
        role="checkbox"
        aria-checked={isDone}
        aria-disabled
        style={styles.checkbox}
      >
        <Icon
          name={isDone ? 'checkbox' : 'square-outline'}
          size={18}
          color={isDone ? 'success' : 'mutedText'}
        />
      </LineMarker>
    );
  }
  const itemNumber = Number(list?.attributes.start ?? 1) + item.index;
  return (
    <AppText variant="prose" style={styles.marker}>
      {list?.type === 'ordered_list' ? `${itemNumber}.` : '•'}
    </AppText>
  );
}

export function ListItem({ item, list, children }: ListItemProps) {
  const styles = useStyles();
  return (
    <View style={styles.listItem}>
      <ListMarker item={item} list={list} />
      <View style={styles.listItemContent}>{children}</View>
    </View>
  );
}

export function Blockquote({ children }: { children: ReactNode }) {
  return <View style={useStyles().blockquote}>{children}</View>;
}

export function HorizontalRule() {
  return <View style={useStyles().rule} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  listItem: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  listItemContent: { flex: 1, gap: SPACING.xs },
  marker: { minWidth: 18, textAlign: 'center', fontVariant: ['tabular-nums'] },
  checkbox: { marginRight: 2 },
  blockquote: {
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    borderLeftWidth: 4,
    borderColor: colors.border,
  },
  rule: { height: 1, marginVertical: SPACING.xs, backgroundColor: colors.border },
}));
