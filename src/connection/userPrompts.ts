import { createStore } from 'zustand/vanilla';
import type { SshPromptRequest } from '../ssh/sshClient';
import type { Host } from '../storage/host';

export interface HostKeyReview {
  /** `changed` and `pairing_mismatch` need the warning and the second confirmation. */
  kind: 'first_contact' | 'pairing_match' | 'pairing_mismatch' | 'changed';
  hostName: string;
  address: string;
  presentedFingerprint: string;
  /** The pinned fingerprint for `changed`, otherwise those of the pairing link. */
  expectedFingerprints: string[];
}

export interface LoginPrompt extends SshPromptRequest {
  hostName: string;
}

export interface LoginBanner {
  hostName: string;
  text: string;
}

export type ReviewedHost = Pick<
  Host,
  'name' | 'address' | 'pinnedFingerprint' | 'pairingFingerprints'
>;

export function createHostKeyReview(
  host: ReviewedHost,
  presentedFingerprint: string,
): HostKeyReview {
  const { name: hostName, address, pinnedFingerprint, pairingFingerprints } = host;
  const review = { hostName, address, presentedFingerprint };
  if (pinnedFingerprint !== null) {
    return { ...review, kind: 'changed', expectedFingerprints: [pinnedFingerprint] };
  }
  if (pairingFingerprints.length === 0) {
    return { ...review, kind: 'first_contact', expectedFingerprints: [] };
  }
  const isMatch = pairingFingerprints.includes(presentedFingerprint);
  return {
    ...review,
    kind: isMatch ? 'pairing_match' : 'pairing_mismatch',
    expectedFingerprints: pairingFingerprints,
  };
}

/** Shows the user one question at a time. A cancelled or aborted question resolves to `undefined`. */
function createQuestionQueue<Question, Answer>() {
  interface Entry {
    question: Question;
    resolveAnswer(answer: Answer | undefined): void;
  }
  const store = createStore<Entry[]>(() => []);

  function askQuestion(question: Question, signal?: AbortSignal): Promise<Answer | undefined> {
    if (signal?.aborted) return Promise.resolve(undefined);
    return new Promise(resolve => {
      const entry: Entry = {
        question,
        resolveAnswer(answer) {
          store.setState(entries => entries.filter(other => other !== entry), true);
          resolve(answer);
        },
      };
      signal?.addEventListener('abort', () => entry.resolveAnswer(undefined));
      store.setState(entries => [...entries, entry], true);
    });
  }

  function answerQuestion(answer: Answer | undefined): void {
    store.getState()[0]?.resolveAnswer(answer);
  }

  return { store, askQuestion, answerQuestion };
}

/** What a connection attempt needs to ask or tell the user. */
export function createUserPrompts() {
  return {
    keyReviews: createQuestionQueue<HostKeyReview, boolean>(),
    loginPrompts: createQuestionQueue<LoginPrompt, string[]>(),
    loginBanners: createQuestionQueue<LoginBanner, never>(),
  };
}
export type UserPrompts = ReturnType<typeof createUserPrompts>;
