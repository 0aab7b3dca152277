import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** Drawn after `value`. */
  accessory?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
  isDestructive?: boolean;
  /** Replaces the label that joins `label`, `description` and `value`. */
  accessibilityLabel?: string;
}

/** A row of a `Card`. */
export function Row({
  label,
  description,
  icon,
  value,
  accessory,
  onPress,
  hasChevron = onPress !== undefined,
  isDestructive = false,
  accessibilityLabel = [label, description, value].filter(Boolean).join(', '),
}: RowProps) {
  const color = isDestructive ? 'danger' : 'text';
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      <View style={styles.labels}>
        <AppText color={color} weight={description ? 'medium' : 'regular'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {value !== undefined && (
        <AppText variant="callout" color="mutedText" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      {accessory}
      {hasChevron && <Icon name="chevron-forward" size={18} color="mutedText" />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      feedback="highlight"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  labels: { flex: 1, gap: 1 },
  value: { maxWidth: '45%' },
});
