import type { AnyAuthMethod, Prompt } from 'ssh2';
import { Authenticator } from './authenticator';
import { generateKeyPair } from './keyPair';
import type { SshCredential } from './sshClient';

const TYPED_TEXT = 'typed by the user';

/** Returns an authenticator that has sent `credential` as the first factor. */
async function sendFirstFactor(credential: SshCredential) {
  const authenticator = new Authenticator({
    username: 'me',
    loadCredential: async () => credential,
    answerPrompts: async ({ prompts }) => prompts.map(() => TYPED_TEXT),
    onError: error => {
      throw error;
    },
  });
  await authenticator.getNextRequest(['publickey', 'password'], false);
  return authenticator;
}

function collectAnswers(request: AnyAuthMethod, prompts: Prompt[]): Promise<string[]> {
  if (request.type !== 'keyboard-interactive') throw new Error(`request type is ${request.type}`);
  return new Promise(resolve => request.prompt('', '', '', prompts, resolve));
}

describe('after an accepted key', () => {
  test('asks the user for the password that the server also requires', async () => {
    const authenticator = await sendFirstFactor({ method: 'key', ...(await generateKeyPair()) });

    const request = await authenticator.getNextRequest(['password'], true);

    expect(request).toEqual({ type: 'password', username: 'me', password: TYPED_TEXT });
  });

  test('fails when the server requires a second key', async () => {
    const authenticator = await sendFirstFactor({ method: 'key', ...(await generateKeyPair()) });

    const request = authenticator.getNextRequest(['publickey'], true);

    await expect(request).rejects.toMatchObject({ code: 'authentication_failed' });
  });
});

test('answers a password prompt that follows the accepted password', async () => {
  const authenticator = await sendFirstFactor({ method: 'password', password: 'stored' });
  const request = await authenticator.getNextRequest(['keyboard-interactive'], true);

  const answers = await collectAnswers(request, [{ prompt: 'Password: ', echo: false }]);

  expect(answers).toEqual(['stored']);
});
