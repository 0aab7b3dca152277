import type { AuthContext, Prompt } from 'ssh2';
import { describe, expect, test, vi } from 'vitest';
import { TEST_PASSWORD } from '../../dev/ssh/sshTestDriver';
import { generateKeyPair } from '../../src/ssh/keyPair';
import type { SshCredential } from '../../src/ssh/sshClient';
import { startSshFixture } from './sshFixture';

const PASSWORD_PROMPT = { prompt: 'Password: ', echo: false };
const CODE_PROMPT = { prompt: 'Verification code: ', echo: true };

function acceptPassword(context: AuthContext): void {
  if (context.method === 'password' && context.password === TEST_PASSWORD) context.accept();
  else context.reject(['password', 'keyboard-interactive']);
}

/** Returns an `authenticate` function that allows only keyboard-interactive. */
function requireAnswers(prompts: Prompt[], expectedAnswers: string[]) {
  return (context: AuthContext) => {
    if (context.method !== 'keyboard-interactive') return context.reject(['keyboard-interactive']);
    context.prompt(prompts, answers => {
      if (JSON.stringify(answers) === JSON.stringify(expectedAnswers)) context.accept();
      else context.reject(['keyboard-interactive']);
    });
  };
}

async function loadKeyCredential(): Promise<SshCredential> {
  return { method: 'key', ...(await generateKeyPair()) };
}

describe('host key', () => {
  test('is reported with its fingerprint and type', async () => {
    const { connect, fingerprint } = await startSshFixture();
    const verifyHostKey = vi.fn(async () => true);

    await connect({ verifyHostKey });

    expect(verifyHostKey).toHaveBeenCalledExactlyOnceWith(fingerprint, 'ssh-ed25519');
  });

  test('stops the login before the credential is loaded when it is rejected', async () => {
    const { connect, requestedMethods } = await startSshFixture({ authenticate: acceptPassword });
    const loadCredential = vi.fn();

    const login = connect({ verifyHostKey: async () => false, loadCredential });

    await expect(login).rejects.toMatchObject({ code: 'host_key_rejected' });
    expect(loadCredential).not.toHaveBeenCalled();
    expect(requestedMethods).toEqual([]);
  });

  test('is not trusted when its verification throws', async () => {
    const { connect, requestedMethods } = await startSshFixture();

    const login = connect({ verifyHostKey: () => Promise.reject(new Error('storage failed')) });

    await expect(login).rejects.toThrow('storage failed');
    expect(requestedMethods).toEqual([]);
  });
});

describe('password', () => {
  test('is sent unchanged, with its leading spaces', async () => {
    const { connect, requestedMethods } = await startSshFixture({ authenticate: acceptPassword });

    await connect();

    expect(requestedMethods).toEqual(['none', 'password']);
  });

  test('is not sent again by another method after a rejection', async () => {
    const { connect, requestedMethods } = await startSshFixture({ authenticate: acceptPassword });

    const login = connect({ loadCredential: async () => ({ method: 'password', password: 'no' }) });

    await expect(login).rejects.toMatchObject({ code: 'authentication_failed' });
    expect(requestedMethods).toEqual(['none', 'password']);
  });

  test('is not sent to a server that allows only keys', async () => {
    const { connect, requestedMethods } = await startSshFixture({
      authenticate: context => context.reject(['publickey']),
    });

    await expect(connect()).rejects.toMatchObject({ code: 'authentication_failed' });
    expect(requestedMethods).toEqual(['none']);
  });
});

describe('keyboard-interactive', () => {
  test('answers the password prompt without asking the user', async () => {
    const authenticate = requireAnswers([PASSWORD_PROMPT], [TEST_PASSWORD]);
    const { connect } = await startSshFixture({ authenticate });
    const answerPrompts = vi.fn();

    await connect({ answerPrompts });

    expect(answerPrompts).not.toHaveBeenCalled();
  });

  test('asks the user only the prompts other than the password', async () => {
    const authenticate = requireAnswers([CODE_PROMPT, PASSWORD_PROMPT], ['123456', TEST_PASSWORD]);
    const { connect } = await startSshFixture({ authenticate });
    const answerPrompts = vi.fn(async () => ['123456']);

    await connect({ answerPrompts });

    expect(answerPrompts).toHaveBeenCalledExactlyOnceWith({
      instructions: '',
      prompts: [{ text: 'Verification code: ', isSecret: false }],
    });
  });

  test('does not answer a one-time password prompt with the stored password', async () => {
    const authenticate = requireAnswers([{ prompt: 'One-time password: ', echo: false }], ['42']);
    const { connect } = await startSshFixture({ authenticate });

    await expect(connect({ answerPrompts: async () => ['42'] })).resolves.toBeDefined();
  });

  test('sends the password once when the server repeats its prompt', async () => {
    const receivedAnswers: string[][] = [];
    function repeatPrompt(context: AuthContext): void {
      if (context.method !== 'keyboard-interactive')
        return context.reject(['keyboard-interactive']);
      context.prompt([PASSWORD_PROMPT], answers => {
        if (!Array.isArray(answers)) return;
        receivedAnswers.push(answers);
        repeatPrompt(context);
      });
    }
    const { connect } = await startSshFixture({ authenticate: repeatPrompt });

    await expect(connect()).rejects.toMatchObject({ code: 'authentication_failed' });
    expect(receivedAnswers).toEqual([[TEST_PASSWORD]]);
  });

  test('fails when the user cancels a prompt', async () => {
    const { connect } = await startSshFixture({ authenticate: requireAnswers([CODE_PROMPT], []) });

    const login = connect({ answerPrompts: async () => undefined });

    await expect(login).rejects.toMatchObject({ code: 'authentication_failed' });
  });

  test('asks for a second factor after an accepted key', async () => {
    const { connect, requestedMethods } = await startSshFixture({
      authenticate(context) {
        if (context.method === 'none') context.reject(['publickey']);
        else if (context.method !== 'publickey') requireAnswers([CODE_PROMPT], ['7'])(context);
        else if (context.signature) context.reject(['keyboard-interactive'], true);
        else context.accept();
      },
    });

    await connect({ loadCredential: loadKeyCredential, answerPrompts: async () => ['7'] });

    expect(requestedMethods.at(-1)).toBe('keyboard-interactive');
  });
});

test('signs in without loading the credential when the server accepts none', async () => {
  const { connect } = await startSshFixture();
  const loadCredential = vi.fn();

  await connect({ loadCredential });

  expect(loadCredential).not.toHaveBeenCalled();
});

test('tries no other method after a rejected key', async () => {
  const { connect, requestedMethods } = await startSshFixture({
    authenticate: context => context.reject(['publickey', 'password', 'keyboard-interactive']),
  });

  const login = connect({ loadCredential: loadKeyCredential });

  await expect(login).rejects.toMatchObject({ code: 'authentication_failed' });
  expect(requestedMethods).toEqual(['none', 'publickey']);
});

test('reports the login banner', async () => {
  const { connect } = await startSshFixture({ banner: 'Authorized use only\r\n' });
  const onBanner = vi.fn();

  await connect({ onBanner });

  expect(onBanner).toHaveBeenCalledExactlyOnceWith('Authorized use only\r\n');
});
