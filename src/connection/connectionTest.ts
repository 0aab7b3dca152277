import type { SshClient, SshConnection, SshCredential } from '../ssh/sshClient';
import { ConnectionError } from './connectionState';
import type { ConnectionTestReport, HostInfo } from './connectionTestReport';
import { describeError, UserFacingError } from './describeError';
import { type HostKeyPin, signIn, type SignInTarget } from './signIn';
import { createSshLink } from './sshLink';
import { createHostKeyReview, type UserPrompts } from './userPrompts';

interface ConnectionTestOptions {
  sshClient: SshClient;
  prompts: UserPrompts;
  target: SignInTarget;
  signal: AbortSignal;
  credential: SshCredential;
  onKeyProved(pin: HostKeyPin): void;
  onReport(report: ConnectionTestReport): void;
}

function assertAgentReady({ agents }: HostInfo): void {
  if (agents.some(({ status }) => status === 'ready')) return;
  throw new UserFacingError('No agent is ready. Install one on the computer and sign in to it.');
}

/** Tries each stage of a connection on a connection of its own. Failures go to `onReport`. */
export async function runConnectionTest(options: ConnectionTestOptions): Promise<void> {
  const { sshClient, prompts, target, credential, signal } = options;
  let report: ConnectionTestReport = { stage: 'reachable', status: 'running' };

  function updateReport(changes: Partial<ConnectionTestReport>): void {
    report = { ...report, ...changes };
    if (!signal.aborted) options.onReport(report);
  }

  async function signInWithReview(trustedFingerprint?: string): Promise<SshConnection> {
    try {
      return await signIn({
        sshClient,
        prompts,
        target,
        trustedFingerprint,
        signal,
        loadCredential: async () => credential,
        onBanner: banner => updateReport({ banner }),
        onKeyAccepted: () => updateReport({ stage: 'sign_in' }),
        onKeyProved: options.onKeyProved,
      });
    } catch (error) {
      if (!(error instanceof ConnectionError && 'presentedFingerprint' in error.failure))
        throw error;
      updateReport({ stage: 'key' });
      const { presentedFingerprint } = error.failure;
      const review = createHostKeyReview(target, presentedFingerprint);
      if (!(await prompts.keyReviews.askQuestion(review, signal))) throw error;
      return signInWithReview(presentedFingerprint);
    }
  }

  async function checkSessionManager(connection: SshConnection): Promise<void> {
    updateReport({ stage: 'session_manager' });
    const link = createSshLink(connection);
    signal.addEventListener('abort', link.close);
    try {
      await link.ready;
      updateReport({ stage: 'agents' });
      const hostInfo = await link.client.getHostInfo({});
      updateReport({ hostInfo });
      assertAgentReady(hostInfo);
    } finally {
      link.close();
    }
  }

  try {
    updateReport({});
    await checkSessionManager(await signInWithReview());
    updateReport({ status: 'passed' });
  } catch (error) {
    updateReport({ status: 'failed', errorMessage: describeError(error) });
  }
}
