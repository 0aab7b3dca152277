import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
import { TYPOGRAPHY, type TextVariant } from '../theme';

interface LineMarkerProps extends ViewProps {
  /** The variant of the text beside the marker. */
  variant: TextVariant;
}

/** A box one line high, which aligns an icon with the first line of a text at any font scale. */
export function LineMarker({ variant, style, ...viewProps }: LineMarkerProps) {
  const height = TYPOGRAPHY[variant].lineHeight * useWindowDimensions().fontScale;
  return <View {...viewProps} style={[styles.marker, { height }, style]} />;
}

const styles = StyleSheet.create({ marker: { alignItems: 'center', justifyContent: 'center' } });
