import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme';
import { AppText } from '../AppText';
import { CopyButton } from './CopyButton';

interface CopyableTextProps {
  title: string;
  text: string;
  copyLabel: string;
}

/** A row of a `Card` with a command or key for use on the computer. */
export function CopyableText({ title, text, copyLabel }: CopyableTextProps) {
  return (
    <View style={styles.block}>
      <View style={styles.header}>
        <AppText variant="caption" weight="semibold" color="mutedText" style={styles.title}>
          {title}
        </AppText>
        <CopyButton label={copyLabel} getText={() => text} />
      </View>
      <AppText variant="code" numberOfLines={8} style={styles.code}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { paddingLeft: SPACING.lg, paddingBottom: 14 },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  title: { flex: 1 },
  code: { paddingRight: SPACING.lg },
});
