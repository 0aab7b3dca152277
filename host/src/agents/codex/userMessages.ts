import { randomUUID } from 'node:crypto';
import { parseJsonLine } from '@porthole/protocol';
import type { AgentPrompt } from '@porthole/protocol/sessions';
import * as z from 'zod';
import type { SkillMetadata, ThreadItemOf, UserInput } from './threadTypes';

// Codex stores the client id of a user message, which tells Porthole's from a terminal's in any replay.
const CLIENT_ID_PREFIX = 'porthole:';
const ANSWER_CLIENT_ID_PREFIX = `${CLIENT_ID_PREFIX}answer:`;

const REPLY_TAG = 'send_user_message_question_reply';
const REPLY_PATTERN = new RegExp(`<${REPLY_TAG}>(.*)</${REPLY_TAG}>\\s*$`, 's');

const questionReplySchema = z.object({
  questionItemId: z.string(),
  question: z.string(),
  answer: z.string(),
});
type QuestionReply = z.infer<typeof questionReplySchema>;

type UserMessage = ThreadItemOf<'userMessage'>;

export interface TurnMessage {
  clientUserMessageId: string;
  input: UserInput[];
}

function createTextInput(text: string): UserInput {
  return { type: 'text', text, text_elements: [] };
}

/** `skill` is the skill that the prompt's leading `/name` refers to, which Codex spells `$name`. */
export function createPromptMessage(
  { messageId, text, attachments }: AgentPrompt,
  skill?: SkillMetadata,
): TurnMessage {
  const promptText = skill ? `$${text.slice(1)}` : text;
  const input = [
    createTextInput([promptText, ...attachments].filter(Boolean).join('\n')),
    ...attachments.map((path): UserInput => ({ type: 'localImage', path })),
  ];
  if (skill) input.push({ type: 'skill', name: skill.name, path: skill.path });
  return { clientUserMessageId: `${CLIENT_ID_PREFIX}prompt:${messageId}`, input };
}

/** Creates a message that carries the answer to a card, so the chat does not show it a second time. */
export function createAnswerMessage(text: string): TurnMessage {
  return {
    clientUserMessageId: ANSWER_CLIENT_ID_PREFIX + randomUUID(),
    input: [createTextInput(text)],
  };
}

export function isOwnMessage({ clientId }: UserMessage): boolean {
  return clientId?.startsWith(CLIENT_ID_PREFIX) ?? false;
}

export function isAnswerMessage({ clientId }: UserMessage): boolean {
  return clientId?.startsWith(ANSWER_CLIENT_ID_PREFIX) ?? false;
}

/** Returns the id by which Codex's own clients refer to one asynchronous question. */
export function getQuestionItemId(itemId: string, questionIndex: number): string {
  return JSON.stringify(['request_user_input_async', itemId, questionIndex]);
}

export function formatQuestionReply(reply: QuestionReply): string {
  // Codex scans user text for `$skill` and `@plugin` mentions, which the model's question must not trigger.
  const question = JSON.stringify(reply.question)
    .replaceAll('$', '\\u0024')
    .replaceAll('@', '\\u0040');
  const fields = `"answer":${JSON.stringify(reply.answer)},"question":${question},"questionItemId":${JSON.stringify(reply.questionItemId)}`;
  return `<${REPLY_TAG}>\n[{${fields}}]\n</${REPLY_TAG}>`;
}

function joinText({ content }: UserMessage): string {
  return content.flatMap(input => (input.type === 'text' ? [input.text] : [])).join('\n');
}

/** Lists the answers to asynchronous questions that `message` carries. */
export function listQuestionReplies(message: UserMessage): QuestionReply[] {
  const json = REPLY_PATTERN.exec(joinText(message))?.[1];
  if (json === undefined) return [];
  return questionReplySchema.array().safeParse([parseJsonLine(json)].flat()).data ?? [];
}

export function getDisplayText(message: UserMessage): string {
  const replies = listQuestionReplies(message);
  if (replies.length > 0) return replies.map(reply => reply.answer).join('\n');
  return joinText(message) || '[Image]';
}
