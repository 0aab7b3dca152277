import { useState } from 'react';
import {
  Modal,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type GestureResponderEvent,
} from 'react-native';
import { AppText } from '../../src/components/AppText';
import { Card } from '../../src/components/Card';
import { Touchable } from '../../src/components/Touchable';
import type { MenuAction, MenuProps } from '../../src/platform/platformServices';
import { MIN_TARGET_SIZE, SHADOWS, SPACING } from '../../src/theme';

const MENU_WIDTH = 250;
const ANCHOR_OFFSET = 28;

/** Stands in for the system's menu, which has no browser version. */
export function PreviewMenu({ actions, accessibilityLabel, children }: MenuProps) {
  const windowSize = useWindowDimensions();
  const [position, setPosition] = useState<{ top: number; left: number }>();

  function openMenu({ nativeEvent: { pageX = 0, pageY = 0 } }: GestureResponderEvent) {
    const maxLeft = windowSize.width - MENU_WIDTH - SPACING.lg;
    const maxTop = windowSize.height - actions.length * MIN_TARGET_SIZE - SPACING.xxl * 2;
    setPosition({ left: Math.min(pageX, maxLeft), top: Math.min(pageY + ANCHOR_OFFSET, maxTop) });
  }

  function selectAction(action: MenuAction) {
    setPosition(undefined);
    action.onSelect();
  }

  return (
    <>
      <Touchable aria-label={accessibilityLabel} onPress={openMenu}>
        {children}
      </Touchable>
      {position && (
        <Modal transparent onRequestClose={() => setPosition(undefined)}>
          <Pressable style={StyleSheet.absoluteFill} onPress={() => setPosition(undefined)} />
          <View role="menu" style={[styles.menu, position]}>
            <Card style={styles.card}>
              {actions.map(action => (
                <Touchable
                  key={action.id}
                  role="menuitem"
                  feedback="highlight"
                  onPress={() => selectAction(action)}
                  style={styles.item}
                >
                  <AppText color={action.isDestructive ? 'danger' : 'text'}>{action.title}</AppText>
                </Touchable>
              ))}
            </Card>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  menu: { position: 'absolute', width: MENU_WIDTH },
  card: { boxShadow: SHADOWS.raised },
  item: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
});
