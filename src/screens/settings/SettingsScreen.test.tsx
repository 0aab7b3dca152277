import { screen } from '@testing-library/react-native';
import { fillField, findHostRow, selectOption, selectTab } from '../../../dev/testing/formDriver';
import {
  createTestServices,
  findChatRow,
  pressButton,
  renderApp,
} from '../../../dev/testing/renderApp';

function findRow(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

async function openSettings(options: Parameters<typeof renderApp>[0] = { seed: {} }) {
  const app = await renderApp(options);
  await selectTab('Settings');
  return app;
}

test('the chosen appearance outlasts a relaunch', async () => {
  const { relaunchApp } = await openSettings();

  await selectOption('Dark');
  await relaunchApp();

  await selectTab('Settings');
  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.each([
  ['tablet', 'row'],
  ['portraitTablet', 'row'],
  ['phone', 'column'],
] as const)('on a %s the two groups of sections form a %s', async (device, flexDirection) => {
  await openSettings({ seed: {}, device });

  expect(await screen.findByTestId('settings-columns')).toHaveStyle({ flexDirection });
});

describe('clearing the cache', () => {
  // A connected host would fill the list again at its next poll.
  const CACHED_CHATS: Parameters<typeof renderApp>[0] = {
    seed: { hosts: ['studio'] },
    faults: { isLoginRejected: true },
  };

  test('empties the chat list and keeps the hosts', async () => {
    await openSettings(CACHED_CHATS);

    await pressButton(/^Clear conversation cache, [1-9]\d* KB/);
    await pressButton('Clear cache');

    await findRow('Clear conversation cache, 0 KB');
    await selectTab('Chats');
    expect(screen.queryByText('Fix login redirect')).toBeNull();
    await selectTab('Hosts');
    expect(await findHostRow('Studio Mac', 'Authentication failed')).toBeOnTheScreen();
  });

  test('keeps the chats when cancelled', async () => {
    await openSettings(CACHED_CHATS);

    await pressButton(/^Clear conversation cache/);
    await pressButton('Cancel');

    await selectTab('Chats');
    expect(await findChatRow('Fix login redirect')).toBeOnTheScreen();
  });
});

describe('defaults', () => {
  async function chooseDefault(rowName: RegExp, ...optionNames: (string | RegExp)[]) {
    await pressButton(rowName);
    for (const name of optionNames) await selectOption(name);
    await pressButton('Done');
  }

  test('the rows show the chosen model and effort', async () => {
    await openSettings({ seed: { hosts: ['studio'] } });

    await chooseDefault(/^Default model/, /^Opus/);
    await chooseDefault(/^Default effort/, 'Max');

    expect(await findRow('Default model, Opus')).toBeOnTheScreen();
    expect(await findRow('Default effort, Max')).toBeOnTheScreen();
  });

  test('each agent has its own default', async () => {
    await openSettings({ seed: { hosts: ['studio'] } });

    await chooseDefault(/^Default model/, 'Codex', /^GPT-5 mini/);

    expect(await findRow('Default model, Automatic')).toBeOnTheScreen();
    await pressButton(/^Default model/);
    await selectOption('Codex');
    expect(screen.getByRole('radio', { name: /^GPT-5 mini/ })).toBeChecked();
  });

  test('an effort that the new model lacks reads as automatic', async () => {
    await openSettings({ seed: { hosts: ['studio'] } });
    await chooseDefault(/^Default effort/, 'High');

    await chooseDefault(/^Default model/, /^Haiku/);

    expect(await findRow('Default effort, Automatic')).toBeOnTheScreen();
  });

  test('the last known models can be chosen offline', async () => {
    const { services, relaunchApp } = await openSettings({ seed: { hosts: ['studio'] } });
    await chooseDefault(/^Default model/, /^Opus/);
    services.sshClient.setFaults({ isNetworkOff: true });
    await relaunchApp();
    await selectTab('Settings');

    await chooseDefault(/^Default model/, /^Haiku/);

    expect(await findRow('Default model, Haiku')).toBeOnTheScreen();
  });

  test('without known models the sheet says how to get them', async () => {
    await openSettings();

    await pressButton(/^Default model/);

    expect(
      await screen.findByText(/^Connect to a computer that has Claude Code/),
    ).toBeOnTheScreen();
  });
});

describe('notifications', () => {
  test('a refused permission is shown and links to the system settings', async () => {
    const services = createTestServices();
    services.pushChannel.permission = 'denied';
    await openSettings({ seed: {}, services });

    await pressButton('Permission, Not allowed');

    expect(services.record.systemSettingsOpenCount).toBe(1);
  });

  test('a relay address replaces the build’s', async () => {
    await openSettings();

    await pressButton('Relay, relay.example.com');
    await fillField('Relay address', ' push.example/ ');
    await pressButton('Save address');

    expect(await findRow('Relay, push.example')).toBeOnTheScreen();
  });

  test('an unencrypted relay address is refused beside its field', async () => {
    await openSettings();

    await pressButton(/^Relay, /);
    await fillField('Relay address', 'http://push.example');
    await pressButton('Save address');

    expect(await screen.findByHintText(/^Enter an https:\/\/ address/)).toHaveDisplayValue(
      'http://push.example',
    );
  });
});

test('About shows the version', async () => {
  await openSettings();

  await pressButton(/^About Porthole/);

  expect(await screen.findByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

test('a package in Licenses opens its license text', async () => {
  await openSettings();
  await pressButton('Licenses');

  await pressButton(/^@babel\/runtime, /);

  expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});
