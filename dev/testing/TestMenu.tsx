import { useState } from 'react';
import { Pressable, Text } from 'react-native';
import type { MenuAction, MenuProps } from '../../src/platform/platformServices';

/** Stands in for the system's menu: a button that reveals one `menuitem` for each action. */
export function TestMenu({ actions, accessibilityLabel, children }: MenuProps) {
  const [isOpen, setIsOpen] = useState(false);

  function selectAction(action: MenuAction) {
    setIsOpen(false);
    action.onSelect();
  }

  return (
    <>
      <Pressable role="button" aria-label={accessibilityLabel} onPress={() => setIsOpen(true)}>
        {children}
      </Pressable>
      {isOpen &&
        actions.map(action => (
          <Pressable key={action.id} role="menuitem" onPress={() => selectAction(action)}>
            <Text>{action.title}</Text>
          </Pressable>
        ))}
    </>
  );
}
