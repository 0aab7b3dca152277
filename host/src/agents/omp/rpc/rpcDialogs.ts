import { HostError } from '@porthole/protocol';
import type { AgentRequest, EmitUpdates, RequestAnswer } from '@porthole/protocol/sessions';
import * as z from 'zod';
import { createChoices } from '../../choices';
import { readPreviewFile } from '../../filePreview';
import { createUnsupportedNotice } from '../../notices';
import type { CommandChannel } from '../commandChannel';
import {
  createPlanApproval,
  createTextApproval,
  createToolApproval,
} from '../conversation/approvalRequests';
import type { Conversation } from '../conversation/conversation';
import { createFormQuestion } from '../conversation/formQuestions';
import { parseHtmlForm } from '../conversation/htmlForm';
import { isPromptAllowedByMode } from '../permissionModes';

/** These only decorate OMP's terminal interface and take no response. */
const DECORATION_METHODS = ['setStatus', 'setWidget', 'setTitle', 'set_editor_text'];
const APPROVE_LABEL = 'Approve';
/** OMP offers this only when its mode raised the approval, never for a safety rule or a user's policy. */
const SESSION_APPROVAL_PATTERN = /^Approve .+ for this session$/;

const REASON_PATTERN = /^Allow tool: .+\n(?:Origin: .+\n)?Reason: (.+)/;

export const uiRequestSchema = z.looseObject({
  type: z.literal('extension_ui_request'),
  id: z.string(),
  method: z.string(),
});
type UiRequest = z.infer<typeof uiRequestSchema>;

const selectSchema = z.object({
  method: z.literal('select'),
  title: z.string(),
  options: z.array(z.string()).min(1),
  approval: z.boolean().optional(),
  toolCallId: z.string().optional(),
  planFilePath: z.string().optional(),
});
type Select = z.infer<typeof selectSchema>;

const dialogSchema = z.discriminatedUnion('method', [
  selectSchema,
  z.object({ method: z.literal('confirm'), title: z.string(), message: z.string() }),
  // A secret is refused, because an answer is stored in the chat.
  z.object({
    method: z.enum(['input', 'editor']),
    title: z.string(),
    secret: z.literal(false).optional(),
  }),
  z.object({ method: z.literal('form'), html: z.string() }),
]);

const notificationSchema = z.discriminatedUnion('method', [
  z.object({ method: z.literal('cancel'), targetId: z.string() }),
  z.object({ method: z.literal('notify'), message: z.string(), notifyType: z.string().optional() }),
  z.object({ method: z.literal('open_url'), url: z.string() }),
]);

/** One OMP dialog. It is answered once each of its requests is. */
interface Dialog {
  requests: AgentRequest[];
  createResponse(answers: RequestAnswer[]): object;
}

interface OpenDialog extends Dialog {
  answers: (RequestAnswer | undefined)[];
}

export interface RpcDialogDependencies {
  channel: Pick<CommandChannel, 'sendCommand' | 'sendFrame'>;
  conversation: Conversation;
  emitUpdates: EmitUpdates;
  getPermissionMode(): string;
  getPhase(): 'starting' | 'idle' | 'working';
}

function getRequestId(dialogId: string, index: number): string {
  return `${dialogId}:${index}`;
}

function createSingleDialog(
  request: AgentRequest,
  createResponse: (choiceIndex: number, text: string) => object,
): Dialog {
  return {
    requests: [request],
    createResponse: ([answer]) =>
      createResponse((answer?.selectedChoiceNumbers[0] ?? 0) - 1, answer?.text ?? ''),
  };
}

function createFormDialog(html: string): Dialog {
  const questions = parseHtmlForm(html).map(createFormQuestion);
  return {
    requests: questions.map(({ request }) => request),
    createResponse(answers) {
      const entries = questions.map(({ name, getValue }, index) => [
        name,
        answers[index] && getValue(answers[index]),
      ]);
      return { data: Object.fromEntries(entries) };
    },
  };
}

/** Turns OMP's dialogs into approvals and questions, and sends their answers back. */
export class RpcDialogs {
  private readonly openDialogs = new Map<string, OpenDialog>();

  constructor(private readonly dependencies: RpcDialogDependencies) {}

  receiveRequest(uiRequest: UiRequest): void {
    const { id, method } = uiRequest;
    if (DECORATION_METHODS.includes(method)) return;
    const notification = notificationSchema.safeParse(uiRequest).data;
    if (notification) return this.receiveNotification(notification);

    const fields = dialogSchema.safeParse(uiRequest).data;
    if (fields?.method === 'select' && this.isAllowedByMode(fields))
      return this.sendResponse(id, { value: APPROVE_LABEL });

    const dialog = fields && this.createDialog(fields);
    const phase = this.dependencies.getPhase();
    // OMP does not finish starting while a dialog is open, and nothing can be answered before it has.
    if (!dialog?.requests.length || phase === 'starting') return this.refuseRequest(id, method);

    this.openDialogs.set(id, { ...dialog, answers: dialog.requests.map(() => undefined) });
    this.dependencies.emitUpdates(
      dialog.requests.map((request, index) => ({
        type: 'request',
        requestId: getRequestId(id, index),
        request,
        outlivesTurn: phase === 'idle',
      })),
    );
  }

  async answerRequest(requestId: string, answer: RequestAnswer): Promise<void> {
    const separatorIndex = requestId.lastIndexOf(':');
    const dialogId = requestId.slice(0, separatorIndex);
    const index = Number(requestId.slice(separatorIndex + 1));
    const dialog = this.openDialogs.get(dialogId);
    if (!dialog) throw new HostError('request_not_pending', 'OMP is no longer waiting for it.');

    dialog.answers[index] = answer;
    const answers = dialog.answers.filter(candidate => candidate !== undefined);
    if (answers.length < dialog.requests.length) return;

    this.openDialogs.delete(dialogId);
    const choice = dialog.requests[index]?.choices.find(
      ({ n }) => n === answer.selectedChoiceNumbers[0],
    );
    try {
      // A response has no field for a note. Queued first, the note reaches the model with the refusal.
      if (choice?.isRefusal && answer.text?.trim()) {
        await this.dependencies.channel.sendCommand({ type: 'steer', message: answer.text });
      }
    } finally {
      this.sendResponse(dialogId, dialog.createResponse(answers));
    }
  }

  private receiveNotification(notification: z.infer<typeof notificationSchema>): void {
    const { emitUpdates } = this.dependencies;
    switch (notification.method) {
      case 'cancel': {
        const { targetId } = notification;
        const requests = this.openDialogs.get(targetId)?.requests ?? [];
        this.openDialogs.delete(targetId);
        return emitUpdates(
          requests.map((_request, index) => ({
            type: 'requestClosed',
            requestId: getRequestId(targetId, index),
          })),
        );
      }
      case 'notify': {
        const severity = notification.notifyType === 'error' ? 'error' : 'info';
        return emitUpdates([{ type: 'notice', severity, text: notification.message }]);
      }
      case 'open_url':
        return emitUpdates([
          { type: 'notice', severity: 'info', text: `OMP asks you to open ${notification.url}` },
        ]);
    }
  }

  private isAllowedByMode({ title, options, toolCallId }: Select): boolean {
    const isRaisedByMode =
      toolCallId !== undefined && options.some(option => SESSION_APPROVAL_PATTERN.test(option));
    return isRaisedByMode && isPromptAllowedByMode(this.dependencies.getPermissionMode(), title);
  }

  private createDialog(fields: z.infer<typeof dialogSchema>): Dialog {
    switch (fields.method) {
      case 'select':
        return createSingleDialog(this.createSelectRequest(fields), index => ({
          value: fields.options[index],
        }));
      case 'confirm': {
        const text = `${fields.title}\n${fields.message}`;
        const choices = createChoices(['Yes', 'No']);
        return createSingleDialog({ kind: 'question', text, choices }, index => ({
          confirmed: index === 0,
        }));
      }
      case 'input':
      case 'editor': {
        const request: AgentRequest = {
          kind: 'question',
          text: fields.title,
          choices: [],
          allowsText: true,
        };
        return createSingleDialog(request, (_index, text) => ({ value: text }));
      }
      case 'form':
        return createFormDialog(fields.html);
    }
  }

  private createSelectRequest({
    title,
    options,
    approval,
    toolCallId,
    planFilePath,
  }: Select): AgentRequest {
    if (!approval) return { kind: 'question', text: title, choices: createChoices(options) };
    if (planFilePath) return createPlanApproval(readPreviewFile(planFilePath) || title, options);

    const { conversation } = this.dependencies;
    const call = toolCallId === undefined ? undefined : conversation.findRunningCall(toolCallId);
    if (!call) return createTextApproval(title, options);
    return createToolApproval(call, conversation.cwd, options, REASON_PATTERN.exec(title)?.[1]);
  }

  private refuseRequest(id: string, method: string): void {
    this.sendResponse(id, { cancelled: true });
    this.dependencies.emitUpdates([createUnsupportedNotice('omp', method)]);
  }

  private sendResponse(id: string, fields: object): void {
    this.dependencies.channel.sendFrame({ type: 'extension_ui_response', id, ...fields });
  }
}
