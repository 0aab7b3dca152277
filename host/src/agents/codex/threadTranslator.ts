import type { Task } from '@porthole/protocol';
import type { AgentUpdate } from '@porthole/protocol/sessions';
import {
  createAsyncQuestionCards,
  createPlanCard,
  type FollowUpActions,
  PLAN_CARD_KEY,
} from './followUpCards';
import {
  translateEndedTurn,
  translateItem,
  translateRetry,
  translateTurnEnd,
} from './itemTranslation';
import type {
  ThreadMessage,
  ThreadNotification,
  ThreadTokenUsage,
  TurnPlanStep,
} from './messageTypes';
import { OpenRequests } from './openRequests';
import { type RequestActions, translateRequest } from './requestTranslation';
import type { FileUpdateChange, ThreadItem, ThreadItemOf, Turn } from './threadTypes';
import { isOwnMessage, listQuestionReplies } from './userMessages';

export type ThreadActions = RequestActions & FollowUpActions;

function translateTask({ step, status }: TurnPlanStep): Task {
  return { text: step, status: status === 'inProgress' ? 'in_progress' : status };
}

/** Turns the messages of one thread and its subagents into updates, and tracks the state that takes. */
export class ThreadTranslator {
  readonly requests = new OpenRequests();
  /** The thread and its subagents' threads. */
  readonly threadIds: Set<string>;
  readonly turnIdsByThreadId = new Map<string, string>();
  /** The items that the thread's running turn has started and not completed. */
  readonly runningItemIds = new Set<string>();
  tokenUsage: ThreadTokenUsage | undefined;
  /** True once another client, such as a terminal, is known to have the thread open. */
  hasTerminal = false;
  private readonly changesByItemId = new Map<string, FileUpdateChange[]>();
  private endedTurnId: string | undefined;
  private proposedPlan: ThreadItemOf<'plan'> | undefined;

  constructor(
    private readonly threadId: string,
    private readonly cwd: string,
    private readonly actions: ThreadActions,
  ) {
    this.threadIds = new Set([threadId]);
  }

  get isTurnRunning(): boolean {
    return this.turnIdsByThreadId.has(this.threadId);
  }

  /** Includes the turns of subagents. */
  get isAnyTurnRunning(): boolean {
    return this.turnIdsByThreadId.size > 0;
  }

  markTerminal(): AgentUpdate[] {
    if (this.hasTerminal) return [];
    this.hasTerminal = true;
    return [{ type: 'terminal', status: { acceptsPrompts: true, needsHooks: false } }];
  }

  /** Records the turn from a `turn/start` response, which can come before or after its notifications. */
  expectTurn(turnId: string): void {
    if (turnId !== this.endedTurnId) this.turnIdsByThreadId.set(this.threadId, turnId);
  }

  translateMessage(message: ThreadMessage): AgentUpdate[] {
    if (message.id === undefined) return this.translateNotification(message);
    const { actions, changesByItemId, cwd, hasTerminal, requests } = this;
    const isSubagent = message.params.threadId !== this.threadId;
    return translateRequest(message, {
      actions,
      changesByItemId,
      cwd,
      hasTerminal,
      isSubagent,
      requests,
    });
  }

  /** Translates `turns`, oldest first. The last one is treated as live, so its open cards can be answered. */
  replayTurns(turns: Turn[]): AgentUpdate[] {
    const lastTurn = turns.at(-1);
    if (!lastTurn) return [];

    const updates = turns.slice(0, -1).flatMap(turn => translateEndedTurn(turn, this.cwd));
    const isRunning = lastTurn.status === 'inProgress';
    updates.push(...this.beginTurn(this.threadId, lastTurn.id));
    for (const item of lastTurn.items) {
      const isCompleted = !isRunning || item.completedAtMs !== null || item.type === 'userMessage';
      if (item.type === 'userMessage' && isOwnMessage(item))
        updates.push(...translateItem(item, this.cwd, true));
      if (item.type === 'agentMessage' && !isCompleted)
        updates.push({ type: 'textDelta', text: item.text });
      updates.push(...this.translateLiveItem(this.threadId, item, isCompleted));
    }
    if (!isRunning) updates.push(...this.endTurn(this.threadId, lastTurn));
    return updates.filter(
      update => update.type !== 'request' || this.requests.isOpen(update.requestId),
    );
  }

  replaySubagentTurn(threadId: string, turn: Turn): AgentUpdate[] {
    this.threadIds.add(threadId);
    this.beginTurn(threadId, turn.id);
    return turn.items.flatMap(item =>
      this.translateLiveItem(threadId, item, item.completedAtMs !== null),
    );
  }

  private translateNotification({ method, params }: ThreadNotification): AgentUpdate[] {
    const isSubagent = params.threadId !== this.threadId;
    switch (method) {
      case 'turn/started':
        return this.beginTurn(params.threadId, params.turn.id);
      case 'turn/completed':
        return this.endTurn(params.threadId, params.turn);
      case 'item/started':
      case 'item/completed':
        return this.translateLiveItem(params.threadId, params.item, method === 'item/completed');
      case 'item/agentMessage/delta':
        return isSubagent ? [] : [{ type: 'textDelta', text: params.delta }];
      case 'error':
        return params.willRetry ? [translateRetry(params.turnId, params.error)] : [];
      case 'turn/plan/updated':
        return isSubagent ? [] : [{ type: 'tasks', tasks: params.plan.map(translateTask) }];
      case 'thread/tokenUsage/updated':
        return isSubagent ? [] : this.recordTokenUsage(params.tokenUsage);
      case 'serverRequest/resolved':
        // The requests of an interrupted turn are resolved after it has ended.
        return this.requests.closeGroup(
          String(params.requestId),
          this.turnIdsByThreadId.has(params.threadId),
        );
      default:
        return [];
    }
  }

  private beginTurn(threadId: string, turnId: string): AgentUpdate[] {
    this.turnIdsByThreadId.set(threadId, turnId);
    if (threadId !== this.threadId) return [];
    return [...this.requests.closeGroup(PLAN_CARD_KEY, false), { type: 'turnStarted' }];
  }

  private endTurn(threadId: string, turn: Turn): AgentUpdate[] {
    this.turnIdsByThreadId.delete(threadId);
    if (threadId !== this.threadId) return [];
    this.endedTurnId = turn.id;
    this.runningItemIds.clear();

    // Approving a plan starts a turn, so its card waits for the end of this one.
    const planUpdates = this.proposedPlan
      ? this.requests.openGroup(createPlanCard(this.proposedPlan, this.actions))
      : [];
    this.proposedPlan = undefined;
    return [...planUpdates, ...translateTurnEnd(turn)];
  }

  private recordTokenUsage(tokenUsage: ThreadTokenUsage): AgentUpdate[] {
    this.tokenUsage = tokenUsage;
    const { last, modelContextWindow } = tokenUsage;
    if (!modelContextWindow) return [];
    return [
      { type: 'contextUsage', percent: Math.round((last.totalTokens / modelContextWindow) * 100) },
    ];
  }

  private translateLiveItem(
    threadId: string,
    item: ThreadItem,
    isCompleted: boolean,
  ): AgentUpdate[] {
    this.trackItem(item, isCompleted);
    const updates = translateItem(item, this.cwd, isCompleted);
    if (threadId !== this.threadId) return updates.filter(update => update.type === 'step');
    if (!isCompleted) return updates;

    if (item.type === 'plan') {
      this.proposedPlan = item;
      return [];
    }
    if (item.type === 'agentMessage' && item.questions?.length) {
      return createAsyncQuestionCards(item, this.actions).flatMap(group =>
        this.requests.openGroup(group),
      );
    }
    if (item.type === 'userMessage') {
      const closedUpdates = listQuestionReplies(item).flatMap(reply =>
        this.requests.closeGroup(reply.questionItemId, true),
      );
      return isOwnMessage(item)
        ? closedUpdates
        : [...this.markTerminal(), ...closedUpdates, ...updates];
    }
    return updates;
  }

  private trackItem(item: ThreadItem, isCompleted: boolean): void {
    if (item.type === 'subAgentActivity') this.threadIds.add(item.agentThreadId);
    if (item.type === 'collabAgentToolCall')
      item.receiverThreadIds.forEach(id => this.threadIds.add(id));
    if (isCompleted) {
      this.runningItemIds.delete(item.id);
      this.changesByItemId.delete(item.id);
      return;
    }
    this.runningItemIds.add(item.id);
    if (item.type === 'fileChange') this.changesByItemId.set(item.id, item.changes);
  }
}
