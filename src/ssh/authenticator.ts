import type { AnyAuthMethod, AuthenticationType, Prompt } from 'ssh2';
import type { SshConnectOptions, SshCredential } from './sshClient';
import { SshError } from './sshError';

/** Matches `Password:`, `Password for me@studio:` and `me@studio's password:`, but no one-time or new password. */
const PASSWORD_PROMPT_PATTERN = /^\s*(\S+'s\s+)?password\b/i;

type AuthenticatorOptions = Pick<
  SshConnectOptions,
  'username' | 'loadCredential' | 'answerPrompts'
> & {
  /** Called when keyboard-interactive prompts cannot be answered. */
  onError(error: unknown): void;
};

/**
 * Chooses the authentication requests of one login. No request follows a rejection, because servers
 * ban addresses after repeated failures.
 */
export class Authenticator {
  private readonly options: AuthenticatorOptions;
  private credential: SshCredential | undefined;
  private hasSentPassword = false;

  constructor(options: AuthenticatorOptions) {
    this.options = options;
  }

  /** `allowedMethods` is null until the server has answered a request. */
  async getNextRequest(
    allowedMethods: AuthenticationType[] | null,
    isPartialSuccess: boolean,
  ): Promise<AnyAuthMethod> {
    const { username } = this.options;
    // `none` signs in to Tailscale SSH, and makes other servers list their methods.
    if (allowedMethods === null) return { type: 'none', username };
    if (!this.credential) return this.createCredentialRequest(allowedMethods);
    if (isPartialSuccess) return this.createSecondFactorRequest(allowedMethods);
    throw new SshError('authentication_failed', `the server rejected the login of ${username}`);
  }

  private async createCredentialRequest(
    allowedMethods: AuthenticationType[],
  ): Promise<AnyAuthMethod> {
    const { username } = this.options;
    const credential = await this.options.loadCredential();
    this.credential = credential;

    if (credential.method === 'key' && allowedMethods.includes('publickey')) {
      return { type: 'publickey', username, key: credential.privateKey };
    }
    if (credential.method === 'password' && allowedMethods.includes('password')) {
      this.hasSentPassword = true;
      return { type: 'password', username, password: credential.password };
    }
    if (credential.method === 'password' && allowedMethods.includes('keyboard-interactive')) {
      return this.createInteractiveRequest();
    }
    throw new SshError(
      'authentication_failed',
      `credential method is ${credential.method}, but the server allows ${allowedMethods.join(', ')}`,
    );
  }

  private async createSecondFactorRequest(
    allowedMethods: AuthenticationType[],
  ): Promise<AnyAuthMethod> {
    // PAM can ask again for a password that the server has just accepted.
    this.hasSentPassword = false;
    if (allowedMethods.includes('keyboard-interactive')) return this.createInteractiveRequest();
    if (allowedMethods.includes('password')) {
      const [password = ''] = await this.askUser('', [{ prompt: 'Password:', echo: false }]);
      return { type: 'password', username: this.options.username, password };
    }
    throw new SshError(
      'authentication_failed',
      `the server also requires ${allowedMethods.join(' or ')}`,
    );
  }

  private createInteractiveRequest(): AnyAuthMethod {
    return {
      type: 'keyboard-interactive',
      username: this.options.username,
      prompt: (name, instructions, _language, prompts, sendAnswers) => {
        this.collectAnswers(`${name}\n${instructions}`.trim(), prompts)
          .then(sendAnswers)
          .catch(this.options.onError);
      },
    };
  }

  /** Answers the password prompt with the stored password, and asks the user the rest. */
  private async collectAnswers(instructions: string, prompts: Prompt[]): Promise<string[]> {
    const passwordIndex = prompts.findIndex(
      ({ prompt, echo }) => !echo && PASSWORD_PROMPT_PATTERN.test(prompt),
    );
    if (passwordIndex === -1 || this.credential?.method !== 'password') {
      return this.askUser(instructions, prompts);
    }
    if (this.hasSentPassword) {
      throw new SshError('authentication_failed', 'the server asked for the password again');
    }
    this.hasSentPassword = true;

    const { password } = this.credential;
    const otherPrompts = prompts.filter((_prompt, index) => index !== passwordIndex);
    const answers = otherPrompts.length > 0 ? await this.askUser(instructions, otherPrompts) : [];
    return [...answers.slice(0, passwordIndex), password, ...answers.slice(passwordIndex)];
  }

  private async askUser(instructions: string, prompts: Prompt[]): Promise<string[]> {
    const answers = await this.options.answerPrompts({
      instructions,
      prompts: prompts.map(({ prompt, echo }) => ({ text: prompt, isSecret: !echo })),
    });
    if (!answers) throw new SshError('authentication_failed', 'the user cancelled the prompt');
    return answers;
  }
}
