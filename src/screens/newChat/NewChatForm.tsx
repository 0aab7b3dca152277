import type { AgentKind } from '@porthole/protocol';
import { useState, type ReactNode } from 'react';
import { AgentSelector } from '../../components/AgentSelector';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardListScreen } from '../../components/CardListScreen';
import { HostRequestState } from '../../components/HostRequestState';
import { CloseButton } from '../../components/ScreenHeader';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { isOffline } from '../../connection/connectionState';
import type { HostInfo } from '../../connection/connectionTestReport';
import { useActions } from '../../hooks/useApp';
import { useConnection, useRecentDirectories } from '../../hooks/useHosts';
import { useSettings } from '../../hooks/useSettings';
import { describeAgentStatus } from '../hosts/describeAgentStatus';
import { getInitialDirectory, joinPath } from './directoryPaths';
import { DirectoryPlaceholder } from './DirectoryPlaceholder';
import { DirectoryRow } from './DirectoryRow';
import { DirectoryToolbar } from './DirectoryToolbar';
import { NoAgentsState } from './NoAgentsState';
import { RecentDirectories } from './RecentDirectories';
import { useChatStart } from './useChatStart';
import { useDirectoryBrowser } from './useDirectoryBrowser';

interface NewChatFormProps {
  hostId: string;
  hostInfo: HostInfo;
  hostCard: ReactNode;
}

export function NewChatForm({ hostId, hostInfo, hostCard }: NewChatFormProps) {
  const { homeDirectory, agents } = hostInfo;
  const { createChat, refreshHostInfo } = useActions();
  const { startChat, isStarting } = useChatStart();
  const connection = useConnection(hostId);
  const recentDirectories = useRecentDirectories(hostId);
  const initialDirectory = getInitialDirectory(recentDirectories, homeDirectory);
  const browser = useDirectoryBrowser(hostId, homeDirectory, initialDirectory);
  const lastAgentKind = useSettings(settings => settings.lastAgentKind);
  const [chosenAgentKind, setChosenAgentKind] = useState<AgentKind>();

  const installedAgents = agents.filter(({ status }) => status !== 'not_installed');
  const readyAgents = agents.filter(({ status }) => status === 'ready');
  const agent =
    installedAgents.find(({ kind }) => kind === chosenAgentKind) ??
    readyAgents.find(({ kind }) => kind === lastAgentKind) ??
    readyAgents[0] ??
    installedAgents[0];

  // The form stays mounted while the host is offline, so that it keeps the directory and the agent.
  if (isOffline(connection) || !agent) {
    return (
      <ScrollScreen title="New chat" leading={<CloseButton />}>
        {hostCard}
        {isOffline(connection) ? (
          <HostRequestState hostId={hostId} subject="this folder" result={browser.listing} />
        ) : (
          <NoAgentsState hostId={hostId} />
        )}
      </ScrollScreen>
    );
  }

  const chatOptions = { hostId, agentKind: agent.kind, workingDirectory: browser.path };
  const canStart =
    connection.status === 'connected' &&
    agent.status === 'ready' &&
    browser.listing.data !== undefined;
  // Without the header, the matches appear above the keyboard.
  const isFiltering = browser.filterText !== undefined;

  function createChatHere() {
    void startChat(shouldTrustDirectory => createChat({ ...chatOptions, shouldTrustDirectory }));
  }

  const header = (
    <>
      {hostCard}
      <Section title="Agent">
        <AgentSelector
          agentKinds={installedAgents.map(({ kind }) => kind)}
          value={agent.kind}
          onChange={setChosenAgentKind}
        />
        {agent.status === 'signed_out' && (
          <Banner
            tone="attention"
            icon="alert-circle-outline"
            title="Sign in first"
            message={describeAgentStatus(agent)}
            action={{ label: 'Recheck', onPress: () => refreshHostInfo(hostId) }}
          />
        )}
      </Section>
      <Section title="Folder">
        {recentDirectories.length > 0 && (
          <RecentDirectories
            directories={recentDirectories}
            currentPath={browser.path}
            onOpen={browser.openDirectory}
          />
        )}
      </Section>
    </>
  );

  return (
    <CardListScreen
      title="New chat"
      leading={<CloseButton />}
      header={!isFiltering && header}
      cardHeader={<DirectoryToolbar browser={browser} homeDirectory={homeDirectory} />}
      items={browser.entries}
      getKey={entry => entry.name}
      renderRow={entry => (
        <DirectoryRow
          entry={entry}
          onPress={() => browser.openDirectory(joinPath(browser.path, entry.name))}
        />
      )}
      placeholder={<DirectoryPlaceholder hostId={hostId} browser={browser} />}
      footer={
        !isFiltering && (
          <Button
            label="Use this folder"
            isDisabled={!canStart}
            isLoading={isStarting}
            onPress={createChatHere}
          />
        )
      }
    />
  );
}
