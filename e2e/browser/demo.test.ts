import { expect } from 'vitest';
import { test } from './browserTest';
import { approveRequest, openChat } from './chatPage';
import { getChatRow, swipeLeft } from './devicePage';

test('Continue leads through the welcome to the demo chats', async ({ launchApp }) => {
  const page = await launchApp({ seed: undefined });

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Page 2 of 3').waitFor();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Try demo' }).click();

  expect(await getChatRow(page, 'Fix login redirect').textContent()).toContain('Needs input');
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
  const getRowTop = async (title: string) =>
    (await getChatRow(page, title).boundingBox())?.y ?? NaN;

  await swipeLeft(getChatRow(page, 'Update onboarding copy'));
  await page.getByRole('button', { name: 'Pin', exact: true }).click();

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

  await getChatRow(page, 'Fix login redirect').click();

  const composerBox = await page.getByLabel('Message', { exact: true }).boundingBox();
  const rowBox = await getChatRow(page, 'Fix login redirect').boundingBox();
  expect(composerBox?.x).toBeGreaterThan(rowBox ? rowBox.x + rowBox.width : Infinity);
});
