import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { fillField, fillNewHost, openHost } from '../../../dev/testing/formDriver';
import { createTestServices, pressButton, renderApp } from '../../../dev/testing/renderApp';

// The testing library's role and state queries recognize only the iOS switch.
async function setNotifications(isOn: boolean) {
  await fireEvent(await screen.findByLabelText('Notifications'), 'valueChange', isOn);
}

/** The switch is disabled until the system has answered. */
function findSettledSwitch(isOn: boolean) {
  return waitFor(() => {
    const toggle = screen.getByLabelText('Notifications');
    expect(toggle).toBeEnabled();
    expect(toggle.props[Platform.OS === 'android' ? 'on' : 'value']).toBe(isOn);
    return toggle;
  });
}

async function openSavedHost(services = createTestServices()) {
  await renderApp({ seed: { hosts: ['studio'] }, services });
  await openHost('Studio Mac');
  await screen.findByText('Connected');
  return services;
}

async function enableNotifications() {
  await setNotifications(true);
  await pressButton('Turn on');
  await findSettledSwitch(true);
}

test('no push service is contacted before the user accepts the privacy notice', async () => {
  const { pushChannel } = await openSavedHost();

  await setNotifications(true);
  await screen.findByText(/pass through the relay and (Apple|Google)/);
  await pressButton('Cancel');

  expect(await findSettledSwitch(false)).toBeOnTheScreen();
  expect(pushChannel.serviceCallCount).toBe(0);
});

test('the privacy notice appears only the first time', async () => {
  await openSavedHost();
  await enableNotifications();
  await setNotifications(false);

  await setNotifications(true);

  expect(await findSettledSwitch(true)).toBeOnTheScreen();
});

test('a refused permission turns the switch off and links to the system settings', async () => {
  const { pushChannel, record } = await openSavedHost();
  pushChannel.registrationOutcome = 'denied';
  await setNotifications(true);
  await pressButton('Turn on');

  await pressButton('Open Settings');

  expect(await findSettledSwitch(false)).toBeOnTheScreen();
  await waitFor(() => expect(record.systemSettingsOpenCount).toBe(1));
});

test('without a relay address the switch asks for one, and then continues', async () => {
  await openSavedHost({ ...createTestServices(), defaultRelayUrl: '' });

  await setNotifications(true);
  await screen.findByText(/^This app has no relay of its own/);
  await fillField('Relay address', 'relay.example');
  await pressButton('Save address');
  await pressButton('Turn on');

  expect(await findSettledSwitch(true)).toBeOnTheScreen();
});

test('a new host is saved with its notifications on', async () => {
  await renderApp({ seed: {} });
  await fillNewHost();
  await enableNotifications();

  await pressButton('Save');
  await pressButton('Trust');
  await openHost('Studio Mac');

  expect(await findSettledSwitch(true)).toBeOnTheScreen();
});

test('deleting an unreachable host warns that its notifications may continue', async () => {
  const { sshClient, storage } = await openSavedHost();
  await enableNotifications();
  await waitFor(() =>
    expect([...storage.items.values()].join()).toContain('"hasPushRegistration":true'),
  );
  await act(() => sshClient.setFaults({ isNetworkOff: true }));
  await screen.findByText(/^(Disconnected|Host unreachable)$/);

  await pressButton('Delete host');

  expect(await screen.findByText(/may keep sending notifications.*To end them/)).toBeOnTheScreen();
});
