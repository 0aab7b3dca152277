import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import type { AgentPrompt } from '@porthole/protocol/sessions';

/** OMP attaches an image that the prompt mentions as `@path`; a bare path would attach nothing. */
export function formatPromptText({ text, attachments }: AgentPrompt): string {
  const mentions = attachments.map(AGENT_DESCRIPTORS.omp.formatFileMention).join('\n');
  return [text, mentions].filter(part => part !== '').join('\n\n');
}
