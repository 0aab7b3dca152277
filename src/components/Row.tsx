import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING, useIsLargeText } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { RowFrame, type RowFrameProps } from './RowFrame';

export interface RowProps extends Pick<RowFrameProps, 'onPress' | 'hasChevron'> {
  label: string;
  description?: string;
  icon?: IconName;
  /** Moves below `label` where the two do not fit on one line. */
  value?: string;
  /** Drawn after `value`. */
  accessory?: ReactNode;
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
  accessibilityLabel = [label, description, value].filter(Boolean).join(', '),
  ...frameProps
}: RowProps) {
  const isLargeText = useIsLargeText();
  return (
    <RowFrame accessibilityLabel={accessibilityLabel} {...frameProps}>
      {icon && !isLargeText && <Icon name={icon} />}
      <View style={styles.texts}>
        <View style={styles.firstLine}>
          <AppText weight={description ? 'medium' : 'regular'} style={styles.text}>
            {label}
          </AppText>
          {value !== undefined && (
            <AppText variant="callout" color="mutedText" numberOfLines={1} style={styles.text}>
              {value}
            </AppText>
          )}
        </View>
        {description !== undefined && (
          <AppText variant="caption" color="mutedText">
            {description}
          </AppText>
        )}
      </View>
      {accessory}
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, gap: 1 },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  text: { flexShrink: 1 },
});
