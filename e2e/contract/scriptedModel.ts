import { spawnSync } from 'node:child_process';
import { EventEmitter, once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import type { ApprovalEvent } from '@porthole/protocol';
import { createPatch } from 'diff';
import { PERMISSION_MODES, SKIP_APPROVALS_MODE } from '../../src/demo/agentCatalog';
import { describeAnswer } from '../../src/demo/scriptedRequests';
import type { AgentScript, ScriptedTurn } from '../../src/demo/scriptedTurn';
import {
  DEFAULT_REPLY_TEXT,
  type ModelReply,
  type ModelRequest,
  type ScriptedModel,
  type ScriptedQuestion,
} from './modelScript';

type Approval = Pick<ApprovalEvent, 'approvalDetail' | 'approvalDetailType'>;

const APPROVAL_CHOICES = [
  { n: 1, label: 'Yes' },
  { n: 2, label: 'No', isRefusal: true },
];

/** Resolves to the tool result: that of `perform`, or the refusal with its note. */
async function performIfApproved(
  turn: ScriptedTurn,
  approval: Approval,
  perform: () => Promise<string>,
): Promise<string> {
  if (turn.options.settings.permissionMode === SKIP_APPROVALS_MODE) return perform();
  const answer = await turn.ask({
    kind: 'approval',
    text: 'Go ahead?',
    choices: APPROVAL_CHOICES,
    ...approval,
  });
  return answer.selectedChoiceNumbers[0] === 1 ? perform() : `Refused: ${answer.text}`;
}

function runCommand(turn: ScriptedTurn, command: string): Promise<string> {
  return performIfApproved(
    turn,
    { approvalDetail: command, approvalDetailType: 'command' },
    async () => {
      const { stdout, status } = spawnSync('sh', ['-c', command], {
        encoding: 'utf8',
        env: { PATH: '/usr/bin:/bin' },
      });
      await turn.playStep({
        type: 'command',
        label: command,
        output: stdout,
        exitCode: status ?? undefined,
      });
      return stdout;
    },
  );
}

async function editFile(
  turn: ScriptedTurn,
  path: string,
  oldText: string,
  newText: string,
): Promise<string> {
  const content = await readFile(path, 'utf8');
  const newContent = content.replace(oldText, newText);
  const diff = createPatch(path, content, newContent);
  return performIfApproved(turn, { approvalDetail: diff, approvalDetailType: 'diff' }, async () => {
    await writeFile(path, newContent);
    await turn.playStep({ type: 'edit', label: path, path, diff });
    return 'Edited';
  });
}

async function askQuestion(
  turn: ScriptedTurn,
  { text, options, isMultiSelect }: ScriptedQuestion,
): Promise<string> {
  const choices = options.map((label, index) => ({ n: index + 1, label }));
  const answer = await turn.ask({
    kind: 'question',
    text,
    choices,
    isMultiSelect,
    allowsText: true,
  });
  return `${text} ${describeAnswer(choices, answer)}`;
}

function proposePlan(turn: ScriptedTurn, plan: string): Promise<string> {
  return performIfApproved(turn, { approvalDetail: plan, approvalDetailType: 'plan' }, async () => {
    const permissionMode = PERMISSION_MODES[0].value;
    turn.options.settings.permissionMode = permissionMode;
    turn.options.emitUpdates([{ type: 'settings', permissionMode }]);
    return 'Approved';
  });
}

/** Returns a model that is a script of the scripted agent. It plays the replies in process, with real side effects. */
export function createScriptedModel(): ScriptedModel & { script: AgentScript } {
  const repliesByPrompt = new Map<string, ModelReply[]>();
  const requests: ModelRequest[] = [];
  const streamEvents = new EventEmitter();

  /** Resolves to the tool results. */
  async function playReply(turn: ScriptedTurn, reply: ModelReply): Promise<string[]> {
    switch (reply.type) {
      case 'text':
        await turn.streamText(reply.text);
        return [];
      case 'pausedText':
        turn.options.emitUpdates([{ type: 'textDelta', text: reply.text.slice(0, 20) }]);
        await once(streamEvents, 'release', { signal: turn.signal });
        turn.options.emitUpdates([{ type: 'agentText', text: reply.text }]);
        return [];
      case 'runCommands':
        return Promise.all(reply.commands.map(command => runCommand(turn, command)));
      case 'editFile':
        return [await editFile(turn, reply.path, reply.oldText, reply.newText)];
      case 'readFile': {
        const output = await readFile(reply.path, 'utf8');
        await turn.playStep({ type: 'read', label: reply.path, path: reply.path, output });
        return [output];
      }
      case 'askQuestions':
        return Promise.all(reply.questions.map(question => askQuestion(turn, question)));
      case 'proposePlan':
        return [await proposePlan(turn, reply.plan)];
      case 'keepTasks':
        turn.setTasks(reply.tasks);
        return ['Updated'];
      case 'providerError':
        throw new Error(reply.message);
    }
  }

  return {
    scriptTurn: (prompt, replies) => void repliesByPrompt.set(prompt, [...replies]),
    listRequests: prompt =>
      requests.filter(request => prompt === undefined || request.prompt === prompt),
    releaseStreams: async () => void streamEvents.emit('release'),

    async script(turn) {
      const { prompt, previousPrompts, settings } = turn.options;
      const toolResults: string[] = [];
      let newResults: string[];
      // As with a real model, each tool result leads to another request, and text ends the turn.
      do {
        requests.push({
          prompt: prompt.text,
          model: settings.model,
          effort: settings.effort,
          userTexts: [...previousPrompts, prompt.text, ...prompt.attachments],
          assistantTexts: [],
          toolResults: [...toolResults],
          imageCount: prompt.attachments.length,
        });
        const reply = repliesByPrompt.get(prompt.text)?.shift() ?? {
          type: 'text',
          text: DEFAULT_REPLY_TEXT,
        };
        newResults = await playReply(turn, reply);
        toolResults.push(...newResults);
      } while (newResults.length > 0);
    },
  };
}
