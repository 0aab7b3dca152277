import { fireEvent, screen, within } from '@testing-library/react-native';
import { findChatRow, pressButton, renderApp } from '../../../dev/testing/renderApp';

async function searchFor(query: string): Promise<void> {
  await pressButton('Search');
  await fireEvent.changeText(await screen.findByLabelText('Search chats and messages'), query);
}

test('filters cached chats by title while offline', async () => {
  await renderApp({ seed: { hosts: ['studio'] }, faults: { isNetworkOff: true } });

  await searchFor('LOGIN');

  expect(await findChatRow('Fix login redirect')).toBeOnTheScreen();
  expect(screen.queryByText('Speed up search index')).not.toBeOnTheScreen();
});

test('filters chats by folder', async () => {
  await renderApp({ seed: { hosts: ['studio'] } });

  await searchFor('website');

  expect(await findChatRow('Update onboarding copy')).toBeOnTheScreen();
  expect(screen.queryByText('Fix login redirect')).not.toBeOnTheScreen();
});

test('names the hosts whose messages could not be searched', async () => {
  await renderApp({ seed: { hosts: ['studio'] }, faults: { isNetworkOff: true } });

  await searchFor('login');

  expect(await screen.findByText('Messages on Studio Mac couldn’t be searched.')).toBeOnTheScreen();
});

test('sets the match apart in a message excerpt', async () => {
  await renderApp({ seed: { hosts: ['studio'] } });

  await searchFor('LOOPS BACK');

  const hit = await screen.findByRole('button', { name: /^In Fix login redirect/ });
  expect(within(hit).getByText('loops back')).toHaveStyle({ fontWeight: '600' });
});

test('a message hit opens its chat at that message', async () => {
  await renderApp({ seed: { hosts: ['studio'] } });
  await searchFor('loops back');

  await pressButton(/^In Fix login redirect/);

  expect(await screen.findByRole('heading', { name: /Fix login redirect/ })).toBeOnTheScreen();
  expect(await screen.findByText(/^Login loops back to itself/)).toBeOnTheScreen();
});

test('says so when nothing matches', async () => {
  await renderApp({ seed: { hosts: ['studio'] } });

  await searchFor('"no * such -text"');

  expect(await screen.findByText('No results')).toBeOnTheScreen();
});
