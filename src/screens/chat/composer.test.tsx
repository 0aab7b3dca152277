import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform, StyleSheet } from 'react-native';
import { DEVICES } from '../../../dev/preview/devices';
import {
  getComposer,
  openIdleChat,
  openSampleChat,
  openWorkingChat,
  sendMessage,
  typeDraft,
} from '../../../dev/testing/chatDriver';
import { pressButton } from '../../../dev/testing/renderApp';

describe('the draft', () => {
  test('reaches the agent exactly as typed', async () => {
    const text = '  git push --force "origin"\n';
    const { prompts } = await openIdleChat();

    await sendMessage(text);

    await waitFor(() => expect(prompts).toMatchObject([{ text }]));
  });

  test('is not corrected by the keyboard', async () => {
    await openIdleChat();

    expect(getComposer().props).toMatchObject({
      autoCorrect: false,
      autoCapitalize: 'none',
      smartInsertDelete: false,
    });
  });

  test('cannot be sent while it is blank', async () => {
    await openIdleChat();

    await typeDraft(' \n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('is neither sent nor reset by a streaming reply', async () => {
    const { emitUpdates, prompts } = await openWorkingChat();
    await typeDraft('にほん');
    const composer = getComposer();

    await emitUpdates({ type: 'textDelta', text: 'Streaming' });
    await screen.findByText('Streaming');

    expect(getComposer()).toBe(composer);
    expect(composer).toHaveDisplayValue('にほん');
    expect(prompts).toEqual([]);
  });

  test('takes at most a quarter of a small screen', async () => {
    await openIdleChat({}, 'small');

    await typeDraft('line\n'.repeat(40));

    expect(StyleSheet.flatten(getComposer().props.style).maxHeight).toBeLessThan(
      DEVICES.small.height / 4,
    );
  });

  test('is still there after a relaunch', async () => {
    const { relaunchApp, reopenChat } = await openIdleChat();
    await typeDraft('Half a thought');

    await relaunchApp();
    await reopenChat();

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });
});

describe('the Return key', () => {
  test('adds a line on a phone', async () => {
    await openIdleChat();

    expect(getComposer()).toHaveProp('submitBehavior', 'newline');
  });

  test('of a tablet keyboard sends only on Android, where Shift+Return still adds a line', async () => {
    await openIdleChat({}, 'tablet');

    expect(getComposer()).toHaveProp(
      'submitBehavior',
      Platform.OS === 'android' ? 'submit' : 'newline',
    );
  });

  test('sends the draft when the field submits', async () => {
    const { prompts } = await openIdleChat({}, 'tablet');
    await typeDraft('Run the tests');

    await fireEvent(getComposer(), 'submitEditing');

    await waitFor(() => expect(prompts).toMatchObject([{ text: 'Run the tests' }]));
  });
});

test('Stop becomes Send when the user types during a turn', async () => {
  await openWorkingChat();
  await screen.findByRole('button', { name: 'Stop' });

  await typeDraft('One more thing');

  expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled();
});

describe('suggestions', () => {
  test('list the commands that match what follows the slash', async () => {
    await openIdleChat();

    await typeDraft('/comp');

    expect(screen.getByRole('button', { name: /^\/compact/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^\/model/ })).toBeNull();
  });

  test('complete a command that the agent reports', async () => {
    await openIdleChat();
    await typeDraft('/rev');

    await pressButton(/^\/review/);

    expect(getComposer()).toHaveDisplayValue('/review');
  });

  test.each([
    ['Claude Code', 'Fix login redirect', 'session.ts', 'See @src/auth/session.ts'],
    ['Codex', 'Release 2.4 checklist', 'config.ts', 'See src/config.ts'],
  ])('mention a file in the form that %s understands', async (_agent, title, name, expected) => {
    await openSampleChat(title);
    await typeDraft(`See @${name}`);

    await pressButton(new RegExp(`^${name}`));

    expect(getComposer()).toHaveDisplayValue(expected);
  });
});

describe('an image', () => {
  async function attachImage() {
    await pressButton('Attach images');
    await screen.findByRole('button', { name: 'Remove image 1' });
  }

  test('is uploaded and reaches the agent with the prompt', async () => {
    const { prompts, services } = await openIdleChat();
    await attachImage();

    await sendMessage('Look');

    await waitFor(() => expect(prompts).toHaveLength(1));
    expect(prompts[0]?.attachments).toEqual([...services.sshClient.record.uploadedFiles.keys()]);
  });

  test('can be removed before it is sent', async () => {
    await openIdleChat();
    await attachImage();

    await pressButton('Remove image 1');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('can be discarded while it uploads', async () => {
    const { services } = await openIdleChat();
    services.images.readImageBytes = () => new Promise(() => undefined);
    await attachImage();
    await sendMessage('Look');
    await screen.findByLabelText('Image 1, 0% uploaded');

    await pressButton('Discard');
    await pressButton('Discard message');

    await waitFor(() => expect(screen.queryByText('Look')).toBeNull());
  });

  test('that fails to upload holds its message back until Retry', async () => {
    const { prompts, services } = await openIdleChat();
    await act(async () => services.sshClient.setFaults({ uploadErrorCode: 'sftp_failed' }));
    await attachImage();
    await sendMessage('Look');
    await screen.findByText(/^Not sent/);
    expect(prompts).toEqual([]);

    await act(async () => services.sshClient.setFaults({ uploadErrorCode: undefined }));
    await pressButton('Retry');

    await waitFor(() => expect(prompts).toMatchObject([{ text: 'Look' }]));
  });

  test('opens full screen from its message', async () => {
    await openIdleChat();
    await attachImage();
    await sendMessage('Look');
    await screen.findByRole('button', { name: 'Copy reply' });

    await fireEvent.press(await screen.findByLabelText('Image 1'));

    expect(await screen.findByLabelText('Attached image')).toBeOnTheScreen();
  });

  test('that the user may not pick leads to the system settings', async () => {
    const { services } = await openIdleChat();
    services.images.nextPickResult = { status: 'denied' };
    await pressButton('Attach images');

    await pressButton('Open Settings');

    expect(services.record.systemSettingsOpenCount).toBe(1);
  });
});
