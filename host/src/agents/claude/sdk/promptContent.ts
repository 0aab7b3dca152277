import { readFile } from 'node:fs/promises';
import { extname } from 'node:path';
import type { SDKUserMessage } from '@anthropic-ai/claude-agent-sdk/core';
import { HostError } from '@porthole/protocol';
import type { AgentPrompt } from '@porthole/protocol/sessions';

type Content = SDKUserMessage['message']['content'];

function getMediaType(path: string) {
  switch (extname(path).toLowerCase()) {
    case '.png':
      return 'image/png';
    case '.gif':
      return 'image/gif';
    case '.webp':
      return 'image/webp';
    default:
      return 'image/jpeg';
  }
}

async function createImageBlock(path: string) {
  const data = await readFile(path, 'base64').catch(() => {
    throw new HostError(
      'file_not_found',
      `The image ${path} can’t be read on the computer. Attach it again.`,
    );
  });
  return {
    type: 'image',
    source: { type: 'base64', media_type: getMediaType(path), data },
  } as const;
}

/** Sends each image inline, because a bare path attaches nothing and reading it would need an approval. */
export async function createPromptContent({ text, attachments }: AgentPrompt): Promise<Content> {
  if (attachments.length === 0) return text;
  const imageBlocks = await Promise.all(attachments.map(createImageBlock));
  return [
    ...imageBlocks,
    { type: 'text', text: `${text}\n\n${attachments.join('\n')}`.trimStart() },
  ];
}
