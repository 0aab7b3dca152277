import {
  type ChatCompletionRequest,
  type ChatMessage,
  type FixtureResponse,
  LLMock,
  type SentRequest,
} from '@copilotkit/aimock';
import { z } from 'zod';
import type { AgentFixture, ModelResponse } from './agentFixture';
import {
  DEFAULT_REPLY_TEXT,
  findLatestPrompt,
  type ModelReply,
  type ModelRequest,
  type ScriptedModel,
} from './modelScript';

export interface MockModel extends ScriptedModel {
  /** The loopback origin, without `/v1`. */
  url: string;
  stop(): Promise<void>;
}

interface ScriptedResponse {
  response: ModelResponse;
  replyType: ModelReply['type'];
}

/** Eight frames cover each wire format's preamble and a few text chunks. */
const PAUSED_STREAM_OPTIONS = { chunkSize: 4, hold: { afterFrames: 8, timeoutMs: 300_000 } };
const STREAM_PAUSE_TIMEOUT_MS = 60_000;

/** Without it, the mock's OpenAI Responses endpoint reports no tokens. */
const DEFAULT_REPLY_USAGE = { input_tokens: 1000, output_tokens: 10 };

/** The image part types of Anthropic Messages, OpenAI Responses and OpenAI Chat Completions. */
const IMAGE_PART_PATTERN = /"type":\s*"(image|input_image|image_url)"/g;

const effortSchema = z.object({
  output_config: z.object({ effort: z.string().optional() }).nullish(),
  reasoning: z.object({ effort: z.string().nullish() }).nullish(),
  reasoning_effort: z.string().optional(),
});

function getEffort(body: unknown): string | undefined {
  const { output_config, reasoning, reasoning_effort } = effortSchema.parse(body ?? {});
  return output_config?.effort ?? reasoning?.effort ?? reasoning_effort;
}

function listTexts({ messages }: ChatCompletionRequest, role: ChatMessage['role']): string[] {
  return messages
    .filter(message => message.role === role)
    .map(({ content }) =>
      Array.isArray(content) ? content.map(part => part.text ?? '').join('\n') : (content ?? ''),
    );
}

/** Starts an HTTP model on loopback that plays scripted replies through the tools of `fixture`'s agent. */
export async function startMockModel(
  fixture: Pick<AgentFixture, 'translateReply' | 'normalizeToolResult'>,
): Promise<MockModel> {
  const server = new LLMock({ host: '127.0.0.1', port: 0, responsesTools: 'extended' });
  const responsesByPrompt = new Map<string, ScriptedResponse[]>();
  const requests: ModelRequest[] = [];

  function translateReply(reply: ModelReply): ModelResponse[] {
    switch (reply.type) {
      case 'text':
      case 'pausedText':
        return [{ content: reply.text }];
      case 'providerError':
        return [{ status: reply.status, error: { message: reply.message } }];
      default:
        return fixture.translateReply(reply);
    }
  }

  function findPrompt(request: ChatCompletionRequest): string | undefined {
    // A request without tools or for structured output is a side task of the agent, such as writing a title.
    const hasTools = Boolean(request.tools?.length || request.customTools?.length);
    if (!hasTools || request.response_format?.type === 'json_schema') return undefined;
    return findLatestPrompt([...responsesByPrompt.keys()], listTexts(request, 'user'));
  }

  function getRemainingResponses(request: ChatCompletionRequest): ScriptedResponse[] {
    return responsesByPrompt.get(findPrompt(request) ?? '') ?? [];
  }

  function createResponse(request: ChatCompletionRequest, sent?: SentRequest): FixtureResponse {
    requests.push({
      prompt: findPrompt(request),
      model: request.model,
      effort: getEffort(sent?.body),
      userTexts: listTexts(request, 'user'),
      assistantTexts: listTexts(request, 'assistant'),
      toolResults: listTexts(request, 'tool').map(
        text => fixture.normalizeToolResult?.(text) ?? text,
      ),
      imageCount: sent?.raw.match(IMAGE_PART_PATTERN)?.length ?? 0,
    });

    const responses = getRemainingResponses(request);
    const [next] = responses;
    if (!next) return { content: DEFAULT_REPLY_TEXT, usage: DEFAULT_REPLY_USAGE };
    if (next.replyType !== 'providerError') responses.shift();
    return typeof next.response === 'function'
      ? next.response(request, sent?.raw ?? '')
      : next.response;
  }

  server.addFixtures([
    {
      match: {
        predicate: request => getRemainingResponses(request)[0]?.replyType === 'pausedText',
      },
      response: createResponse,
      ...PAUSED_STREAM_OPTIONS,
    },
    { match: { predicate: () => true }, response: createResponse },
  ]);

  return {
    url: await server.start(),
    scriptTurn(prompt, replies) {
      const responses = replies.flatMap(reply =>
        translateReply(reply).map(response => ({ response, replyType: reply.type })),
      );
      responsesByPrompt.set(prompt, responses);
    },
    listRequests: prompt =>
      requests.filter(request => prompt === undefined || request.prompt === prompt),
    async releaseStreams() {
      await server.waitForHeld({ timeoutMs: STREAM_PAUSE_TIMEOUT_MS });
      for (const { id } of server.streams({ state: 'held' })) {
        server.releaseStream(id, { all: true });
      }
    },
    stop: () => server.stop(),
  };
}
