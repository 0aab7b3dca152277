import { fireEvent, screen } from '@testing-library/react-native';
import { findChatRow, openChat, renderApp, resizeWindow } from '../../dev/testing/renderApp';

const renderTablet = () => renderApp({ seed: { hosts: ['studio'] }, device: 'tablet' });

test('the detail pane is empty until a chat is chosen', async () => {
  await renderTablet();

  expect(await screen.findByText('Choose a chat')).toBeOnTheScreen();
});

test('the list stays visible beside the selected conversation', async () => {
  await renderTablet();

  await openChat('Fix login redirect');

  expect(await screen.findByText(/^Login loops back to itself/)).toBeVisible();
  expect(await findChatRow('Speed up search index')).toBeVisible();
  expect(await findChatRow('Fix login redirect')).toBeSelected();
});

test('on a phone the conversation covers the list', async () => {
  await renderApp({ seed: { hosts: ['studio'] } });

  await openChat('Fix login redirect');
  await screen.findByText(/^Login loops back to itself/);

  expect(screen.queryByText('Speed up search index')).not.toBeOnTheScreen();
});

test('selecting another chat replaces the open one', async () => {
  await renderTablet();
  await openChat('Fix login redirect');

  await openChat('Speed up search index');

  await screen.findByRole('heading', { name: /Speed up search index/ });
  expect(screen.getAllByLabelText('Message', { includeHiddenElements: true })).toHaveLength(1);
});

test('narrowing the window keeps the open chat and its draft', async () => {
  await renderTablet();
  await openChat('Update onboarding copy');
  await fireEvent.changeText(await screen.findByLabelText('Message'), 'Shorten page two');

  await resizeWindow('phone');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Shorten page two');
  expect(screen.queryByText('Speed up search index')).not.toBeOnTheScreen();
});

test('Settings in the sidebar replaces the open chat', async () => {
  await renderTablet();
  await openChat('Fix login redirect');

  await fireEvent.press(screen.getByRole('tab', { name: 'Settings' }));

  expect(await screen.findByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  expect(await findChatRow('Fix login redirect')).not.toBeSelected();
});

test('the sidebar switches back and forth between Hosts and Settings', async () => {
  await renderTablet();

  for (const name of ['Hosts', 'Settings', 'Hosts']) {
    await fireEvent.press(await screen.findByRole('tab', { name }));

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByRole('tab', { name })).toBeSelected();
  }
});
