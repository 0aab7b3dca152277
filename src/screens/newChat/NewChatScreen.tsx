import { useState } from 'react';
import { HostRequestState } from '../../components/HostRequestState';
import { NoHostsState } from '../../components/NoHostsState';
import { CloseButton } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { useHostRequest } from '../../hooks/useHostRequest';
import { useConnectedHostIds, useHostInfo, useHosts } from '../../hooks/useHosts';
import type { RootScreenProps } from '../../navigation/routes';
import type { Host } from '../../storage/host';
import { HostCard } from './HostCard';
import { NewChatForm } from './NewChatForm';

function HostNewChat({ host, onSelectHost }: { host: Host; onSelectHost(hostId: string): void }) {
  const knownHostInfo = useHostInfo(host.id);
  // The background refresh has no loading or error state, which a host's first answer needs.
  const firstRequest = useHostRequest(host.id, 'getHostInfo', knownHostInfo ? undefined : {});
  const hostInfo = knownHostInfo ?? firstRequest.data;
  const hostCard = <HostCard host={host} onSelect={onSelectHost} />;

  if (hostInfo) {
    return <NewChatForm hostId={host.id} hostInfo={hostInfo} hostCard={hostCard} />;
  }
  return (
    <ScrollScreen title="New chat" leading={<CloseButton />}>
      {hostCard}
      <HostRequestState hostId={host.id} subject="this host’s agents" result={firstRequest} />
    </ScrollScreen>
  );
}

export function NewChatScreen({ route, navigation }: RootScreenProps<'NewChat'>) {
  const hosts = useHosts();
  const connectedHostIds = useConnectedHostIds();
  const firstConnectedHost = hosts.find(
    ({ id, isDemo }) => !isDemo && connectedHostIds.includes(id),
  );
  // Fixed at the first render, so that a host which connects later does not replace the form.
  const [defaultHostId] = useState((firstConnectedHost ?? hosts[0])?.id);
  const hostId = route.params?.hostId ?? defaultHostId;
  const host = hosts.find(({ id }) => id === hostId) ?? hosts[0];

  if (host) {
    return (
      <HostNewChat
        key={host.id}
        host={host}
        onSelectHost={id => navigation.setParams({ hostId: id })}
      />
    );
  }
  return (
    <ScrollScreen title="New chat" leading={<CloseButton />}>
      <NoHostsState />
    </ScrollScreen>
  );
}
