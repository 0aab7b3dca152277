import type { Options, PermissionUpdate } from '@anthropic-ai/claude-agent-sdk/core';
import type { AgentSessionOptions } from '@porthole/protocol/sessions';
import { createUnsupportedNotice } from '../../notices';
import type { PendingPrompts } from '../permissions/pendingPrompts';

type CallbackOptions = Pick<
  AgentSessionOptions,
  'cwd' | 'origin' | 'isDirectoryTrusted' | 'emitUpdates'
>;

/** Returns the SDK callbacks for everything that Claude Code can ask. Each of them always answers. */
export function createRequestCallbacks(
  { cwd, origin, isDirectoryTrusted, emitUpdates }: CallbackOptions,
  prompts: PendingPrompts,
): Required<Pick<Options, 'canUseTool' | 'onElicitation' | 'onUserDialog'>> {
  /** A rule saved in a directory that is not trusted would be configuration that blocks the next resume. */
  function limitScope(suggestion: PermissionUpdate): PermissionUpdate {
    return isDirectoryTrusted || origin === 'terminal'
      ? suggestion
      : { ...suggestion, destination: 'session' };
  }

  return {
    async canUseTool(name, input, { signal, suggestions = [], suppressAlwaysAllowRule }) {
      const offeredSuggestions = suppressAlwaysAllowRule ? [] : suggestions.map(limitScope);
      const result = await prompts.requestDecision(
        { name, input, cwd, suggestions: offeredSuggestions },
        signal,
      );
      if (result) return result;

      if (!signal.aborted) emitUpdates([createUnsupportedNotice('claude', name)]);
      return { behavior: 'deny', message: 'The request could not be shown to the user.' };
    },
    async onElicitation({ serverName }) {
      emitUpdates([createUnsupportedNotice('claude', `a form from ${serverName}`)]);
      return { action: 'decline' };
    },
    async onUserDialog({ dialogKind }) {
      emitUpdates([createUnsupportedNotice('claude', dialogKind)]);
      return { behavior: 'cancelled' };
    },
  };
}
