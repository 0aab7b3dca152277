import { fireEvent, screen, within } from '@testing-library/react-native';
import { DEVICES } from '../../../dev/preview/devices';
import { findChatRow, pressButton, renderApp } from '../../../dev/testing/renderApp';

async function swipeToPage(pageIndex: number): Promise<void> {
  const contentOffset = { x: pageIndex * DEVICES.phone.width, y: 0 };
  await fireEvent.scroll(await screen.findByLabelText('Introduction'), {
    nativeEvent: { contentOffset },
  });
}

test('the first launch says what the computer needs', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: /Your coding agents/ })).toBeOnTheScreen();
  expect(screen.getByText('Porthole session manager')).toBeOnTheScreen();
});

test.each([
  [1, /over SSH/],
  [2, /private network/],
])('a swipe reveals page index %d', async (pageIndex, expectedText) => {
  await renderApp();

  await swipeToPage(pageIndex);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Page ${pageIndex + 1} of 3`)).toBeOnTheScreen();
});

test('Try demo shows the demo chats, one of which needs input', async () => {
  await renderApp();
  await swipeToPage(2);

  await pressButton('Try demo');

  expect(
    within(await findChatRow('Fix login redirect')).getByText('Needs input'),
  ).toBeOnTheScreen();
  expect(await findChatRow('Speed up search index')).toBeOnTheScreen();
});

test('Add host opens the host editor', async () => {
  await renderApp();
  await swipeToPage(2);

  await pressButton('Add host');

  expect(await screen.findByLabelText('Address')).toBeOnTheScreen();
});

test('a later launch skips the welcome', async () => {
  const { relaunchApp } = await renderApp();
  await swipeToPage(2);
  await pressButton('Try demo');
  await findChatRow('Fix login redirect');

  await relaunchApp();

  expect(await screen.findByRole('heading', { name: 'Chats' })).toBeOnTheScreen();
});
