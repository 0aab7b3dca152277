import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';
import { findChatRow, pressButton, renderApp } from '../../dev/testing/renderApp';

const SHEET_TITLE = 'Force quit this agent?';

async function openConfirmationSheet(): Promise<void> {
  await renderApp({ seed: { hosts: ['studio'] } });
  const nativeEvent = { actionName: 'forceQuit' };
  await fireEvent(await findChatRow('Fix login redirect'), 'accessibilityAction', { nativeEvent });
  await screen.findByText(SHEET_TITLE);
}

afterEach(() => jest.restoreAllMocks());

test('the hardware back button dismisses a sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openConfirmationSheet();

  // The system calls the newest listener first.
  const [, listener] = addEventListener.mock.lastCall ?? [];
  await act(() => listener?.({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.queryByText(SHEET_TITLE)).not.toBeOnTheScreen();
});

test('a sheet hides the screen behind it from screen readers', async () => {
  await openConfirmationSheet();

  expect(screen.queryByRole('button', { name: 'New chat' })).not.toBeOnTheScreen();
  await pressButton('Cancel');
  expect(screen.getByRole('button', { name: 'New chat' })).toBeOnTheScreen();
});
