import { HostError } from '@porthole/protocol';
import type { AgentRequest, AgentUpdate, RequestAnswer } from '@porthole/protocol/sessions';

/** Cards whose answers go to Codex together, once each card has one. */
export interface CardGroup {
  /** Finds the group again in `closeGroup`. */
  key: string;
  /** Distinguishes groups that reuse a `key`. With `key`, it is the same after a restart of the daemon. */
  scope?: string;
  cards: AgentRequest[];
  outlivesTurn?: boolean;
  submitAnswers(answers: RequestAnswer[]): Promise<void>;
}

interface OpenCard {
  requestId: string;
  answer?: RequestAnswer;
}

/** The cards of one session that wait for an answer. */
export class OpenRequests {
  private readonly entriesByKey = new Map<string, { group: CardGroup; cards: OpenCard[] }>();

  /** Codex repeats pending requests to each new subscription, so a group gives nothing more until it is closed. */
  openGroup(group: CardGroup): AgentUpdate[] {
    const { key, scope = '', outlivesTurn } = group;
    if (this.entriesByKey.has(key)) return [];
    const updates = group.cards.map((request, index) => ({
      type: 'request' as const,
      requestId: `${scope}:${key}:${index}`,
      request,
      outlivesTurn,
    }));
    this.entriesByKey.set(key, { group, cards: updates.map(({ requestId }) => ({ requestId })) });
    return updates;
  }

  closeGroup(key: string, isAnswered: boolean): AgentUpdate[] {
    const cards = this.entriesByKey.get(key)?.cards ?? [];
    this.entriesByKey.delete(key);
    // Codex does not say how another client answered.
    const answer = isAnswered ? { selectedChoiceNumbers: [] } : undefined;
    return cards
      .filter(card => !card.answer)
      .map(({ requestId }) => ({ type: 'requestClosed', requestId, answer }));
  }

  isOpen(requestId: string): boolean {
    return this.findEntry(requestId) !== undefined;
  }

  async answerCard(requestId: string, answer: RequestAnswer): Promise<void> {
    const entry = this.findEntry(requestId);
    if (!entry) throw new HostError('request_not_pending', 'Codex is no longer waiting for it.');
    entry.cards = entry.cards.map(card =>
      card.requestId === requestId ? { requestId, answer } : card,
    );

    const answers = entry.cards.flatMap(card => card.answer ?? []);
    if (answers.length < entry.cards.length) return;
    await entry.group.submitAnswers(answers);
  }

  private findEntry(requestId: string) {
    return [...this.entriesByKey.values()].find(({ cards }) =>
      cards.some(card => card.requestId === requestId && !card.answer),
    );
  }
}
