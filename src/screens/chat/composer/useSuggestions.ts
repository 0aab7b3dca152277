import { AGENT_DESCRIPTORS, BUILT_IN_COMMANDS } from '@porthole/protocol';
import { useEffect, useState } from 'react';
import type { Chat } from '../../../chat/chat';
import { filterCommands, type CompletionTarget } from '../../../chat/completion';
import { splitPath } from '../../../chat/splitPath';
import { useHostRequest } from '../../../hooks/useHostRequest';
import { useIsConnected } from '../../../hooks/useHosts';

const MAX_SUGGESTION_COUNT = 50;

/** These only open a picker or show figures, so choosing one needs no second tap. */
const IMMEDIATE_COMMAND_NAMES = ['model', 'effort', 'permissions', 'context'];

export interface Suggestion {
  title: string;
  description: string;
  /** Replaces the word before the caret. */
  word: string;
  isSentImmediately: boolean;
}

function useMatchingPaths({ hostId, chatId: sessionId }: Chat, query: string | undefined) {
  useHostRequest(hostId, 'prefetchFiles', { sessionId });
  const params = query === undefined ? undefined : { sessionId, query };
  const { data, isLoading, retry } = useHostRequest(hostId, 'searchFiles', params);
  const isConnected = useIsConnected(hostId);
  useEffect(() => {
    // While the host is offline, `retry` starts a new login.
    if (isConnected && data?.isPartial) retry();
  }, [isConnected, data, retry]);

  // The previous matches stay while the next search runs, so the list does not blink at each key.
  const [paths, setPaths] = useState<string[]>();
  if (!isLoading && data?.paths !== paths) setPaths(data?.paths);
  return paths;
}

export function useSuggestions(chat: Chat, target: CompletionTarget | undefined): Suggestion[] {
  const { hostId, chatId: sessionId } = chat;
  const commandParams = target?.kind === 'command' ? { sessionId } : undefined;
  const commands = useHostRequest(hostId, 'listCommands', commandParams).data?.commands;
  const paths = useMatchingPaths(chat, target?.kind === 'file' ? target.query : undefined);

  if (!target) return [];
  if (target.kind === 'file') {
    return (paths ?? []).slice(0, MAX_SUGGESTION_COUNT).map(path => {
      const { name, directory } = splitPath(path);
      const word = AGENT_DESCRIPTORS[chat.agentKind].formatFileMention(path);
      return { title: name, description: directory, word, isSentImmediately: false };
    });
  }
  return filterCommands(commands ?? BUILT_IN_COMMANDS, target.query)
    .slice(0, MAX_SUGGESTION_COUNT)
    .map(({ name, description, argumentHint }) => ({
      title: argumentHint ? `/${name} ${argumentHint}` : `/${name}`,
      description,
      word: `/${name}`,
      isSentImmediately: IMMEDIATE_COMMAND_NAMES.includes(name),
    }));
}
