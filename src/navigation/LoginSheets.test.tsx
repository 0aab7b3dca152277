import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../dev/testing/renderApp';

test('answering the server’s prompt completes the sign-in', async () => {
  await renderApp({ seed: { hosts: ['studio'] }, faults: { loginPrompt: 'Verification code: ' } });

  await fireEvent.changeText(await screen.findByLabelText('Verification code'), '123456');
  await pressButton('Sign in');

  expect(await screen.findByText('1 needs input')).toBeOnTheScreen();
});

test('cancelling the server’s prompt ends the sign-in', async () => {
  await renderApp({ seed: { hosts: ['studio'] }, faults: { loginPrompt: 'Verification code: ' } });

  await pressButton('Cancel');

  expect(await screen.findByText('Authentication failed')).toBeOnTheScreen();
});

test('the link in a login banner can be opened', async () => {
  const banner = 'To authenticate, visit https://login.example/a/7f3c9e.\n';
  const { services } = await renderApp({ seed: { hosts: ['studio'] }, faults: { banner } });

  await pressButton('Open link');

  expect(services.record.openedUrls).toEqual(['https://login.example/a/7f3c9e']);
});
