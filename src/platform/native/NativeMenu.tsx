import { MenuView, type NativeActionEvent } from '@react-native-menu/menu';
import { Platform, View } from 'react-native';
import type { MenuProps } from '../platformServices';
import { triggerHaptic } from './haptics';

export function NativeMenu({ actions, accessibilityLabel, children }: MenuProps) {
  const menuActions = actions.map(({ id, title, systemImage, isDestructive = false }) => ({
    id,
    title,
    // Android would look the name up as a drawable resource.
    image: Platform.OS === 'ios' ? systemImage : undefined,
    attributes: { destructive: isDestructive },
  }));

  function selectAction({ nativeEvent }: NativeActionEvent) {
    actions.find(({ id }) => id === nativeEvent.event)?.onSelect();
  }

  return (
    <MenuView
      actions={menuActions}
      onPressAction={selectAction}
      onOpenMenu={() => triggerHaptic('light')}
    >
      <View accessible role="button" aria-label={accessibilityLabel}>
        {children}
      </View>
    </MenuView>
  );
}
