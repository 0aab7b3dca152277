import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { NativeMenu } from './NativeMenu';

jest.mock('./haptics', () => ({ triggerHaptic: jest.fn() }));

async function renderMenu() {
  const renameChat = jest.fn();
  const deleteChat = jest.fn();
  await render(
    <NativeMenu
      accessibilityLabel="Chat options"
      actions={[
        { id: 'rename', title: 'Rename', systemImage: 'pencil', onSelect: renameChat },
        { id: 'delete', title: 'Delete', isDestructive: true, onSelect: deleteChat },
      ]}
    >
      <Text>…</Text>
    </NativeMenu>,
  );
  return { button: screen.getByRole('button', { name: 'Chat options' }), renameChat, deleteChat };
}

test('runs only the selected action', async () => {
  const { button, renameChat, deleteChat } = await renderMenu();

  await fireEvent(button, 'pressAction', { nativeEvent: { event: 'delete' } });

  expect(deleteChat).toHaveBeenCalledTimes(1);
  expect(renameChat).not.toHaveBeenCalled();
});

test('marks a destructive action for the system menu', async () => {
  const { button } = await renderMenu();

  expect(button.parent?.props.actions).toMatchObject([
    { title: 'Rename', attributes: { destructive: false } },
    { title: 'Delete', attributes: { destructive: true } },
  ]);
});
