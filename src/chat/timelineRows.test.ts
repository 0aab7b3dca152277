import type { ApprovalEvent, SessionEvent } from '@porthole/protocol';
import { foldTimeline, type TimelineRow } from './timelineRows';
import { EMPTY_TRANSCRIPT, type Transcript } from './transcript';

type Unnumbered<Event> = Event extends unknown ? Omit<Event, 'seq'> : never;
type NewEvent = Unnumbered<SessionEvent>;

const approval: Unnumbered<ApprovalEvent> = {
  role: 'agent',
  kind: 'approval',
  text: 'Run it?',
  choices: [],
};

function createReply(text: string, isContinuation?: boolean): NewEvent {
  return { role: 'agent', kind: 'text', text, isContinuation };
}

function createMessage(text: string): NewEvent {
  return { role: 'user', kind: 'text', text, messageId: text };
}

function createStatus(
  messageId: string,
  status: 'queued' | 'delivered' | 'withdrawn' | 'unconfirmed',
  isPaused?: boolean,
): NewEvent {
  return { role: 'system', kind: 'message_status', messageId, status, isPaused };
}

function createStep(stepId: string, status: 'running' | 'done' = 'done'): NewEvent {
  return { role: 'tool', kind: 'tool_run', type: 'command', label: stepId, stepId, status };
}

function numberEvents(events: NewEvent[]): SessionEvent[] {
  return events.map((event, index) => ({ ...event, seq: index + 10 }));
}

function describeRow(row: TimelineRow): string {
  switch (row.kind) {
    case 'message':
      return `${row.event.text} (${row.delivery})`;
    case 'replyBlock':
      return row.block.kind === 'prose' ? row.block.source : row.block.code;
    case 'toolRun':
      return row.steps.map(step => `${step.label} ${step.status}`).join(', ');
    case 'request':
      return `${row.request.text} (${row.answer?.outcome ?? 'open'})`;
    default:
      return row.kind;
  }
}

function describeTimeline(events: NewEvent[], overrides: Partial<Transcript> = {}): string[] {
  const folded = foldTimeline({ ...EMPTY_TRANSCRIPT, events: numberEvents(events), ...overrides });
  return [...folded.historyRows, ...folded.requestRows, ...folded.queuedRows].map(describeRow);
}

test('folds consecutive steps into one row', () => {
  const events = [createStep('a'), createStep('b'), createReply('Hi'), createStep('c')];

  expect(describeTimeline(events)).toEqual(['a done, b done', 'Hi', 'c done']);
});

test('shows the latest status of a step where the step began', () => {
  const events = [createStep('a', 'running'), createReply('Hi'), createStep('a', 'done')];

  expect(describeTimeline(events)).toEqual(['a done', 'Hi']);
});

test('joins a reply that continues in the next event', () => {
  const events = [createReply('```\nconst va'), createReply('lue = 1;\n```', true)];

  expect(describeTimeline(events)).toEqual(['const value = 1;']);
});

test('keeps the blocks of a reply when events are added', () => {
  const events = numberEvents([createReply('First'), createReply('Second')]);
  const getFirstBlock = (eventCount: number) => {
    const transcript = { ...EMPTY_TRANSCRIPT, events: events.slice(0, eventCount) };
    return foldTimeline(transcript).historyRows.find(row => row.kind === 'replyBlock')?.block;
  };

  expect(getFirstBlock(2)).toBe(getFirstBlock(1));
});

describe('a queued message', () => {
  const queuedEvents = [createMessage('Next'), createStatus('Next', 'queued'), createReply('Hi')];

  test('stays at the end', () => {
    expect(describeTimeline(queuedEvents)).toEqual(['Hi', 'Next (queued)']);
  });

  test('is marked when the queue is paused', () => {
    const events = [...queuedEvents, createStatus('Next', 'queued', true)];

    expect(describeTimeline(events)).toEqual(['Hi', 'Next (paused)']);
  });

  test('shows where it was delivered', () => {
    const events = [...queuedEvents, createStatus('Next', 'delivered'), createReply('Done')];

    expect(describeTimeline(events)).toEqual(['Hi', 'Next (delivered)', 'Done']);
  });

  test('disappears when it is withdrawn', () => {
    expect(describeTimeline([...queuedEvents, createStatus('Next', 'withdrawn')])).toEqual(['Hi']);
  });

  test('shows although it is older than the loaded events', () => {
    const message = { seq: 1, role: 'user', kind: 'text', text: 'Old', isPaused: false } as const;

    expect(describeTimeline([], { queuedMessages: [message] })).toEqual(['Old (queued)']);
  });

  test('shows where it was delivered although it is older than the loaded events', () => {
    const message = { seq: 1, role: 'user', kind: 'text', text: 'Old', messageId: 'Old' } as const;
    const events = [createReply('Hi'), { ...createStatus('Old', 'delivered'), message }];

    expect(describeTimeline(events)).toEqual(['Hi', 'Old (delivered)']);
  });

  test('shows once when its status repeats a loaded event', () => {
    const message = { seq: 10, role: 'user', kind: 'text', text: 'Go', messageId: 'Go' } as const;
    const events = [message, createReply('Hi'), { ...createStatus('Go', 'delivered'), message }];

    expect(describeTimeline(events)).toEqual(['Go (delivered)', 'Hi']);
  });

  test('shows once while it waits for the agent to start', () => {
    const message = { seq: 10, role: 'user', kind: 'text', text: 'Go', messageId: 'Go' } as const;
    const queuedMessages = [{ ...message, isPaused: false }];

    expect(describeTimeline([message], { queuedMessages })).toEqual(['Go (queued)']);
  });
});

test('marks a message that may not have arrived', () => {
  const events = [createMessage('Go'), createStatus('Go', 'unconfirmed')];

  expect(describeTimeline(events)).toEqual(['Go (unconfirmed)']);
});

describe('a request', () => {
  test('stays at the end while it is open', () => {
    expect(describeTimeline([approval, createReply('Hi')])).toEqual(['Hi', 'Run it? (open)']);
  });

  test('shows where it was answered', () => {
    const answer: NewEvent = {
      role: 'user',
      kind: 'answer',
      requestSeq: 10,
      outcome: 'answered',
      selectedChoiceNumbers: [1],
    };

    expect(describeTimeline([approval, answer, createReply('Hi')])).toEqual([
      'Run it? (answered)',
      'Hi',
    ]);
  });

  test('shows although it is older than the loaded events', () => {
    const pendingRequests = [{ ...approval, seq: 1 }];

    expect(describeTimeline([], { pendingRequests })).toEqual(['Run it? (open)']);
  });
});
