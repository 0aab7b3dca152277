import { act, screen } from '@testing-library/react-native';
import { findHostRow, openHost, selectTab } from '../../../dev/testing/formDriver';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

test('a host’s status follows its connection', async () => {
  const { services } = await renderApp({ seed: { hosts: ['studio'] } });
  await selectTab('Hosts');
  await findHostRow('Studio Mac', 'Connected');

  await act(() => services.sshClient.setFaults({ isNetworkOff: true }));

  expect(await findHostRow('Studio Mac', '(Disconnected|Host unreachable)')).toBeOnTheScreen();
});

test('a host shows its port when it is not the default', async () => {
  await renderApp({ seed: { hosts: ['office'] } });

  await selectTab('Hosts');

  expect(await screen.findByText('dev@office.example:2222')).toBeOnTheScreen();
});

test('hiding Demo as the only host leaves the empty state', async () => {
  await renderApp({ seed: { isDemoVisible: true } });
  await openHost('Demo');

  await pressButton('Hide Demo');

  expect(await screen.findByRole('heading', { name: 'Add your computer' })).toBeOnTheScreen();
});

test('a hidden Demo can be restored', async () => {
  await renderApp({ seed: { hosts: ['studio'] } });
  await selectTab('Hosts');

  await pressButton('Show Demo');

  expect(await findHostRow('Demo', 'Connected')).toBeOnTheScreen();
});
