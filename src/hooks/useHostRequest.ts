import {
  type HostRequests,
  MAX_QUERY_LENGTH,
  type MessageSearchResult,
  type MethodName,
  type MethodParams,
  type MethodResult,
} from '@porthole/protocol';
import type { ChatReference } from '../chat/chat';
import { isOffline } from '../connection/connectionState';
import { useActions } from './useApp';
import { type AsyncResult, type AsyncResultOptions, useAsyncResult } from './useAsyncResult';
import { useConnectedHostIds, useConnection } from './useHosts';

const SEARCH_DEBOUNCE_MS = 200;

/** Sends one request, and again after a reconnect. `params` is compared by value; `undefined` sends nothing. */
export function useHostRequest<Name extends MethodName>(
  hostId: string,
  method: Name,
  params: MethodParams<Name> | undefined,
  { debounceMs, refreshKey }: AsyncResultOptions = {},
): AsyncResult<MethodResult<Name>> {
  const { getHostClient, reconnectHost } = useActions();
  const connection = useConnection(hostId);
  const isConnected = connection.status === 'connected';

  const result = useAsyncResult(
    params && JSON.stringify([hostId, method, params]),
    () => {
      if (!params) throw new Error(`params of ${method} must be defined`);
      const requests: HostRequests = getHostClient(hostId);
      return requests[method](params);
    },
    { debounceMs, refreshKey: `${isConnected}:${refreshKey}` },
  );

  if (isConnected || !params) return result;
  if (isOffline(connection)) return { ...result, retry: () => reconnectHost(hostId) };
  return { ...result, isLoading: true, error: undefined, errorMessage: undefined };
}

export type MessageSearchHit = MessageSearchResult & ChatReference;

interface MessageSearch {
  hits: MessageSearchHit[];
  failedHostIds: string[];
}

/** Searches message text on every connected host. One host's failure hides no other's hits. */
export function useMessageSearch(text: string): AsyncResult<MessageSearch> {
  const { getHostClient } = useActions();
  const hostIds = useConnectedHostIds();
  const query = text.trim().slice(0, MAX_QUERY_LENGTH);

  async function searchHost(hostId: string): Promise<MessageSearchHit[]> {
    const { results } = await getHostClient(hostId).searchMessages({ query });
    return results.map(result => ({ ...result, hostId, chatId: result.sessionId }));
  }

  async function searchHosts(): Promise<MessageSearch> {
    const outcomes = await Promise.allSettled(hostIds.map(searchHost));
    return {
      hits: outcomes.flatMap(outcome => (outcome.status === 'fulfilled' ? outcome.value : [])),
      failedHostIds: hostIds.filter((_hostId, index) => outcomes[index]?.status === 'rejected'),
    };
  }

  return useAsyncResult(query || undefined, searchHosts, {
    debounceMs: SEARCH_DEBOUNCE_MS,
    refreshKey: hostIds.join(),
  });
}
