import type { AgentRequest, RequestAnswer } from '@porthole/protocol/sessions';
import { createChoices, findSelectedOption, listAnswerTexts } from '../choices';
import { getDisplayPath } from '../displayPath';
import { formatUnifiedDiff, getChangedPath } from './fileChanges';
import type {
  ApprovalDecision,
  CommandApprovalParams,
  ElicitationParams,
  PermissionsApprovalParams,
  ThreadRequest,
  UserInputParams,
} from './messageTypes';
import { describePermissions } from './permissionText';
import { unwrapShellCommand } from './shellCommand';
import type { FileUpdateChange } from './threadTypes';

/** The cards for one request from Codex, and how their answers become its response. */
export interface RequestForm {
  cards: AgentRequest[];
  /** `answers` has one element for each card. `note` is text that came with a refusal. */
  createResponse(answers: RequestAnswer[]): { result: object; note?: string };
}

type ApprovalFields = Omit<Extract<AgentRequest, { kind: 'approval' }>, 'kind' | 'choices'>;

interface OptionText {
  label: string;
  description?: string;
}

interface ApprovalOption extends OptionText {
  result: object;
}

/** `decline` lets the turn continue; Codex's `cancel` would also stop it, which the chat offers as Stop. */
const DECLINE_RESULT = { decision: 'decline' };

function createApprovalForm(
  fields: ApprovalFields,
  options: ApprovalOption[],
  refusalResult: object,
): RequestForm {
  const texts = options.map(({ label, description }) => ({ label, description }));
  const choices = createChoices([...texts, { label: 'No', isRefusal: true }]);
  return {
    cards: [{ kind: 'approval', ...fields, choices }],
    createResponse([answer]) {
      const option = findSelectedOption(options, answer);
      return option ? { result: option.result } : { result: refusalResult, note: answer?.text };
    },
  };
}

function joinLines(...lines: (string | null | undefined | false)[]): string {
  return lines.filter(Boolean).join('\n');
}

/** Returns `undefined` for a refusal, and for a decision from a newer Codex whose effect is unknown. */
function describeDecision(decision: ApprovalDecision): OptionText | undefined {
  if (decision === 'accept') return { label: 'Yes' };
  if (decision === 'acceptForSession') return { label: 'Yes, and don’t ask again in this chat' };
  if (typeof decision === 'string') return undefined;
  if ('acceptWithExecpolicyAmendment' in decision) {
    const words = decision.acceptWithExecpolicyAmendment.execpolicy_amendment;
    return {
      label: 'Yes, and don’t ask again',
      description: `From now on, allows commands that start with “${words.join(' ')}”`,
    };
  }
  if (!('applyNetworkPolicyAmendment' in decision)) return undefined;
  const { host, action } = decision.applyNetworkPolicyAmendment.network_policy_amendment;
  return {
    label: action === 'allow' ? `Yes, and always allow ${host}` : `No, and always block ${host}`,
  };
}

function getCommandQuestion({ kind, networkApprovalContext }: CommandApprovalParams): string {
  if (networkApprovalContext) return `Allow network access to ${networkApprovalContext.host}?`;
  return kind === 'writeStdin' ? 'Send this input to a running command?' : 'Run this command?';
}

function createCommandForm(params: CommandApprovalParams, cwd: string): RequestForm {
  const decisions = params.availableDecisions ?? ['accept'];
  const options = decisions.flatMap(decision => {
    const optionText = describeDecision(decision);
    return optionText ? [{ ...optionText, result: { decision } }] : [];
  });
  const text = joinLines(
    getCommandQuestion(params),
    params.reason,
    params.cwd && params.cwd !== cwd && `In ${params.cwd}`,
    params.additionalPermissions && describePermissions(params.additionalPermissions),
  );
  const approvalDetail = params.command ? unwrapShellCommand(params.command) : undefined;
  return createApprovalForm(
    { text, approvalDetail, approvalDetailType: 'command' },
    options,
    DECLINE_RESULT,
  );
}

function createFileChangeForm(
  changes: FileUpdateChange[],
  reason: string | null | undefined,
  cwd: string,
): RequestForm {
  const paths = changes.map(change => getDisplayPath(getChangedPath(change), cwd));
  const path = paths.length === 1 ? paths[0] : undefined;
  const fields: ApprovalFields = {
    text: joinLines(path ? `Edit ${path}?` : `Edit ${paths.length} files?`, reason),
    path,
    approvalDetail: changes.map(change => formatUnifiedDiff(change, cwd)).join(''),
    approvalDetailType: 'diff',
  };
  const options = [
    { label: 'Yes', result: { decision: 'accept' } },
    { label: 'Yes, and don’t ask again for these files', result: { decision: 'acceptForSession' } },
  ];
  return createApprovalForm(fields, options, DECLINE_RESULT);
}

function createPermissionsForm({ reason, permissions }: PermissionsApprovalParams): RequestForm {
  const fields: ApprovalFields = {
    text: joinLines('Give Codex more access?', reason),
    approvalDetail: describePermissions(permissions),
    approvalDetailType: 'text',
  };
  const options = [
    { label: 'Yes, for this turn', result: { permissions, scope: 'turn' } },
    { label: 'Yes, for this chat', result: { permissions, scope: 'session' } },
  ];
  return createApprovalForm(fields, options, { permissions: {}, scope: 'turn' });
}

/** An MCP tool's approval is an elicitation with nothing to fill in; other elicitations have no card. */
function createElicitationForm({
  serverName,
  mode,
  message,
  requestedSchema,
}: ElicitationParams): RequestForm | undefined {
  if (mode !== 'form' || requestedSchema?.required?.length) return undefined;
  return createApprovalForm(
    {
      text: `Allow this request from ${serverName}?`,
      approvalDetail: message,
      approvalDetailType: 'text',
    },
    [{ label: 'Yes', result: { action: 'accept', content: {} } }],
    { action: 'decline', content: null },
  );
}

/** An answer is stored in the chat as plain text, so a question that asks for a secret has no card. */
function createQuestionsForm({ questions }: UserInputParams): RequestForm | undefined {
  if (questions.length === 0 || questions.some(question => question.isSecret)) return undefined;
  const cards = questions.map(({ question, options, isOther }): AgentRequest => ({
    kind: 'question',
    text: question,
    choices: createChoices(options ?? []),
    allowsText: isOther || !options?.length,
  }));
  return {
    cards,
    createResponse(answers) {
      const entries = questions.map(({ id }, index) => [
        id,
        { answers: listAnswerTexts(cards[index]?.choices ?? [], answers[index]) },
      ]);
      return { result: { answers: Object.fromEntries(entries) } };
    },
  };
}

/**
 * Returns `undefined` for a request that the phone cannot answer. `changesByItemId` has the running
 * edits, because the request to approve one carries no diff.
 */
export function createRequestForm(
  request: ThreadRequest,
  cwd: string,
  changesByItemId: ReadonlyMap<string, FileUpdateChange[]>,
): RequestForm | undefined {
  switch (request.method) {
    case 'item/commandExecution/requestApproval':
      return createCommandForm(request.params, cwd);
    case 'item/fileChange/requestApproval': {
      const changes = changesByItemId.get(request.params.itemId);
      return changes && createFileChangeForm(changes, request.params.reason, cwd);
    }
    case 'item/permissions/requestApproval':
      return createPermissionsForm(request.params);
    case 'item/tool/requestUserInput':
      return createQuestionsForm(request.params);
    case 'mcpServer/elicitation/request':
      return createElicitationForm(request.params);
    default:
      return undefined;
  }
}
