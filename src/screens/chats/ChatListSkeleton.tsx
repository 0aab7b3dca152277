import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonBar } from '../../components/Skeleton';
import { SPACING } from '../../theme';

const TITLE_WIDTHS = ['58%', '45%', '72%', '52%', '66%', '48%'] as const;

export function ChatListSkeleton({
  rowCount,
  label = 'Loading chats',
}: {
  rowCount: number;
  label?: string;
}) {
  return (
    <Skeleton label={label}>
      {TITLE_WIDTHS.slice(0, rowCount).map(width => (
        <View key={width} style={styles.row}>
          <SkeletonBar width={width} />
          <SkeletonBar width="86%" height={10} />
          <SkeletonBar width="34%" height={9} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, paddingVertical: SPACING.lg, paddingHorizontal: SPACING.listGutter },
});
