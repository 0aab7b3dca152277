import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import type { RootScreenProps } from '../../navigation/routes';
import { CIRCLE_BUTTON_SIZE, createStyleHook, RADII, SPACING } from '../../theme';
import { ZoomableImage } from './ZoomableImage';

export function ImageViewerScreen({ route, navigation }: RootScreenProps<'ImageViewer'>) {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + SPACING.sm;
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={styles.screen}>
      {hasFailed ? (
        <AppText color="onViewer" isCentered>
          This image can’t be shown.
        </AppText>
      ) : (
        <ZoomableImage uri={route.params.uri} onError={() => setHasFailed(true)} />
      )}
      <Touchable aria-label="Close" onPress={navigation.goBack} style={[styles.close, { top }]}>
        <Icon name="close" size={24} color="onViewer" />
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: {
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.viewerBackdrop,
  },
  close: {
    position: 'absolute',
    left: SPACING.lg,
    width: CIRCLE_BUTTON_SIZE,
    height: CIRCLE_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.viewerControl,
  },
}));
