import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { createStyleHook, RADII, SPACING, type ColorName } from '../../theme';

interface FingerprintBoxProps {
  fingerprint: string;
  color?: ColorName;
}

export function FingerprintBox({ fingerprint, color }: FingerprintBoxProps) {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <AppText variant="code" color={color} selectable style={styles.fingerprint}>
        {fingerprint}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  box: {
    paddingVertical: SPACING.md,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  fingerprint: { fontSize: 14, lineHeight: 22 },
}));
