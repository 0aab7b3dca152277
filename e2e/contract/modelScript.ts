import type { Task } from '@porthole/protocol';

export interface ScriptedQuestion {
  text: string;
  options: string[];
  isMultiSelect?: boolean;
}

/** One action of the model, in terms that are the same for every agent. Paths are absolute. */
export type ModelReply =
  | { type: 'text'; text: string }
  /** Streams the start of `text`, then pauses until `releaseStreams`. `text` has 60 or more characters. */
  | { type: 'pausedText'; text: string }
  /** Several commands are parallel tool calls of one response. */
  | { type: 'runCommands'; commands: string[] }
  /** `oldText` and `newText` are whole lines, without the final newline. */
  | { type: 'editFile'; path: string; oldText: string; newText: string }
  | { type: 'readFile'; path: string }
  | { type: 'askQuestions'; questions: ScriptedQuestion[] }
  | { type: 'proposePlan'; plan: string }
  | { type: 'keepTasks'; tasks: Task[] }
  /** Repeats for each retry of the request. */
  | { type: 'providerError'; status: number; message: string };

/** What the model received in one request. */
export interface ModelRequest {
  /** The scripted prompt that the request continues, if there is one. */
  prompt: string | undefined;
  model: string;
  effort: string | undefined;
  userTexts: string[];
  assistantTexts: string[];
  toolResults: string[];
  imageCount: number;
}

/** A model that a test scripts and inspects. */
export interface ScriptedModel {
  /**
   * Plays `replies` in order once `prompt` is the latest scripted prompt in a conversation. Every other
   * request gets `DEFAULT_REPLY_TEXT`. No scripted prompt may contain another.
   */
  scriptTurn(prompt: string, replies: ModelReply[]): void;
  /** Lists the requests that continue `prompt`, or all of them, oldest first. */
  listRequests(prompt?: string): ModelRequest[];
  /** Lets each `pausedText` reply run to its end. */
  releaseStreams(): Promise<void>;
}

export const DEFAULT_REPLY_TEXT = 'Done.';

/** Returns the element of `prompts` that occurs last in `userTexts`. */
export function findLatestPrompt(prompts: string[], userTexts: string[]): string | undefined {
  const conversation = userTexts.join('\n');
  return prompts
    .filter(prompt => conversation.includes(prompt))
    .sort((left, right) => conversation.lastIndexOf(left) - conversation.lastIndexOf(right))
    .at(-1);
}

/** A reply long enough for `pausedText`. */
export const LONG_REPLY_TEXT =
  'The login form posts to the old route, so the redirect never reaches the dashboard.';

/** Returns the user text and tool results of the last request that continues `prompt`. */
export function getReceivedText(model: ScriptedModel, prompt: string): string {
  const request = model.listRequests(prompt).at(-1);
  return [...(request?.userTexts ?? []), ...(request?.toolResults ?? [])].join('\n');
}
