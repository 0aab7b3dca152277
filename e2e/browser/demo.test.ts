import { expect } from 'vitest';
import { test } from './browserTest';
import { approveRequest, getComposer, openChat, pressButton } from './chatPage';
import { getChatRow, swipeLeft } from './devicePage';
import { advanceToLastWelcomePage } from './formPage';
import { getBox } from './pageLayout';

test('Continue leads through the welcome to the demo chats', async ({ launchApp }) => {
  const page = await launchApp({ seed: undefined });

  await advanceToLastWelcomePage(page);
  await pressButton(page, 'Try demo');

  await expect
    .poll(() => getChatRow(page, 'Fix login redirect').textContent())
    .toContain('Needs input');
});

test('an approval in Demo gets its reply without any network request', async ({ launchApp }) => {
  const page = await launchApp({ seed: { isDemoVisible: true } });
  const requestedUrls: string[] = [];
  page.on('request', request => {
    // Fonts are part of the app on a phone, and only the preview downloads them.
    if (request.resourceType() !== 'font') requestedUrls.push(request.url());
  });
  page.on('websocket', socket => requestedUrls.push(socket.url()));

  await openChat(page, 'Fix login redirect');
  await approveRequest(page);
  await page.getByText('Answering the question').waitFor();

  expect(requestedUrls).toEqual([]);
});

test('swiping a row and pressing Pin moves the chat to the top', async ({ launchApp }) => {
  const page = await launchApp({ seed: { isDemoVisible: true } });
  const getRowTop = async (title: string) => (await getBox(getChatRow(page, title))).y;

  await swipeLeft(getChatRow(page, 'Update onboarding copy'));
  await pressButton(page, 'Pin');

  await expect
    .poll(
      async () =>
        (await getRowTop('Update onboarding copy')) < (await getRowTop('Fix login redirect')),
    )
    .toBe(true);
});

test('a tablet in landscape lays the conversation out to the right of the list', async ({
  launchApp,
}) => {
  const page = await launchApp({ seed: { isDemoVisible: true }, device: 'tablet' });

  await openChat(page, 'Fix login redirect');

  const row = await getBox(getChatRow(page, 'Fix login redirect'));
  await expect
    .poll(async () => (await getBox(getComposer(page))).x)
    .toBeGreaterThan(row.x + row.width);
});
