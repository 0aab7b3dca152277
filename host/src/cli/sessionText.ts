import {
  AGENT_DESCRIPTORS,
  type RequestEvent,
  type Session,
  type SessionEvent,
  type SessionState,
} from '@porthole/protocol';
import { formatTable } from './terminalText';

const STATE_LABELS: Record<SessionState, string> = {
  needs_input: 'Needs input',
  working: 'Working',
  finished: 'Finished',
  idle: 'Idle',
};

const SEQ_WIDTH = 5;
const ROLE_WIDTH = 6;
const BODY_INDENT = ' '.repeat(SEQ_WIDTH + ROLE_WIDTH + 4);

export function formatSessionTable(sessions: Session[]): string {
  return formatTable([
    ['SESSION', 'STATE', 'AGENT', 'FOLDER', 'TITLE'],
    ...sessions.map(({ id, state, agent, cwd, title }) => [
      id,
      STATE_LABELS[state],
      AGENT_DESCRIPTORS[agent].name,
      cwd,
      title,
    ]),
  ]);
}

function formatRequest(request: RequestEvent): string {
  const lines = [request.text];
  if (request.kind === 'approval' && request.approvalDetail) {
    lines.push(request.approvalDetail);
    if (request.hasMoreApprovalDetail) lines.push('(Too long to show in full here.)');
  }
  return [...lines, ...request.choices.map(({ n, label }) => `${n}. ${label}`)].join('\n');
}

function formatEventBody(event: SessionEvent): string {
  switch (event.kind) {
    case 'text':
      return [event.text, ...(event.attachments ?? [])].join('\n');
    case 'message_status':
      return `Message ${event.status}`;
    case 'tool_run':
      return `${event.label} (${event.status})`;
    case 'answer': {
      const answer = [event.selectedChoiceNumbers.join(', '), event.text]
        .filter(Boolean)
        .join(': ');
      return `Request ${event.requestSeq} ${event.outcome} ${answer}`.trimEnd();
    }
    default:
      return formatRequest(event);
  }
}

/** Every line of the body is indented, so an agent's text cannot pass for another event. */
export function formatEvent(event: SessionEvent): string {
  const body = formatEventBody(event).replaceAll('\n', `\n${BODY_INDENT}`);
  return `${String(event.seq).padStart(SEQ_WIDTH)}  ${event.role.padEnd(ROLE_WIDTH)}  ${body}`;
}
