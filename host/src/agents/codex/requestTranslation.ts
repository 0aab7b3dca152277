import type { AgentUpdate } from '@porthole/protocol/sessions';
import { createUnsupportedNotice } from '../notices';
import type { RpcId, ThreadRequest } from './messageTypes';
import type { OpenRequests } from './openRequests';
import { createRequestForm, type RequestForm } from './requestForms';
import type { FileUpdateChange } from './threadTypes';

export interface RequestActions {
  sendResponse(id: RpcId, result: object): void;
  refuseRequest(request: ThreadRequest): void;
  /** Adds `text` to the turn that asked, which reads it with the response. */
  sendNote(threadId: string, turnId: string, text: string): Promise<void>;
}

interface RequestContext {
  actions: RequestActions;
  requests: OpenRequests;
  cwd: string;
  changesByItemId: ReadonlyMap<string, FileUpdateChange[]>;
  hasTerminal: boolean;
  isSubagent: boolean;
}

function findRequestForm(request: ThreadRequest, context: RequestContext): RequestForm | undefined {
  try {
    return createRequestForm(request, context.cwd, context.changesByItemId);
  } catch {
    // A newer Codex has changed the params of a known request.
    return undefined;
  }
}

/** The first response from any client settles a request, so one that a terminal can answer is left to it. */
function translateUnsupportedRequest(
  request: ThreadRequest,
  { actions, requests, hasTerminal }: RequestContext,
): AgentUpdate[] {
  if (!hasTerminal) {
    actions.refuseRequest(request);
    return [createUnsupportedNotice('codex', request.method)];
  }
  // The terminal runs its own tools without asking its user.
  if (request.method === 'item/tool/call') return [];
  return requests.openGroup({
    key: String(request.id),
    scope: request.params.turnId ?? undefined,
    cards: [
      {
        kind: 'question',
        text: 'Codex is waiting for an answer.',
        choices: [],
        isTerminalOnly: true,
      },
    ],
    submitAnswers: async () => actions.refuseRequest(request),
  });
}

/** Opens the cards for a request from Codex, or refuses it. */
export function translateRequest(request: ThreadRequest, context: RequestContext): AgentUpdate[] {
  const form = findRequestForm(request, context);
  if (!form) return translateUnsupportedRequest(request, context);

  const { actions, requests, isSubagent } = context;
  const { threadId, turnId } = request.params;
  return requests.openGroup({
    key: String(request.id),
    scope: turnId ?? undefined,
    cards: form.cards,
    outlivesTurn: isSubagent,
    async submitAnswers(answers) {
      const { result, note } = form.createResponse(answers);
      try {
        if (note && turnId) await actions.sendNote(threadId, turnId, note);
      } finally {
        actions.sendResponse(request.id, result);
      }
    },
  });
}
