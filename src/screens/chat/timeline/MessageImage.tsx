import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { Touchable } from '../../../components/Touchable';
import { createStyleHook, RADII } from '../../../theme';

const IMAGE_SIZE = 104;

interface MessageImageProps {
  label: string;
  uri: string | undefined;
  /** Replaces opening the viewer. */
  onPress?(): void;
  /** Shown in the middle of the image. */
  children?: ReactNode;
}

export function MessageImage({ label, uri, onPress, children }: MessageImageProps) {
  const styles = useStyles();
  const navigation = useNavigation();

  function openViewer() {
    if (uri !== undefined) navigation.navigate('ImageViewer', { uri });
  }

  return (
    <Touchable aria-label={label} onPress={onPress ?? openViewer} style={styles.frame}>
      {uri !== undefined && <Image source={{ uri }} resizeMethod="resize" style={styles.image} />}
      {children && <View style={styles.status}>{children}</View>}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    width: IMAGE_SIZE,
    height: IMAGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.button,
    backgroundColor: colors.mutedSurface,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    padding: 8,
    borderRadius: RADII.pill,
    backgroundColor: colors.surface,
  },
}));
