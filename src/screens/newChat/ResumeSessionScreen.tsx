import { AGENT_DESCRIPTORS, type ResumableSession } from '@porthole/protocol';
import { useState } from 'react';
import { matchesQuery } from '../../chat/matchesQuery';
import { formatRelativeTime, formatSpokenTime } from '../../chat/relativeTime';
import { CardListScreen } from '../../components/CardListScreen';
import { EmptyState } from '../../components/EmptyState';
import { HostRequestState } from '../../components/HostRequestState';
import { Row } from '../../components/Row';
import { BackButton } from '../../components/ScreenHeader';
import { Spinner } from '../../components/Spinner';
import { useActions } from '../../hooks/useApp';
import { useHostRequest } from '../../hooks/useHostRequest';
import { useHostInfo } from '../../hooks/useHosts';
import { useNow } from '../../hooks/useNow';
import type { RootScreenProps } from '../../navigation/routes';
import { abbreviatePath } from './directoryPaths';
import { FilterField } from './FilterField';
import { useChatStart } from './useChatStart';

const CLOCK_INTERVAL_MS = 60_000;

function filterSessions(sessions: ResumableSession[], query: string): ResumableSession[] {
  return sessions.filter(({ title, cwd, agent }) =>
    matchesQuery(`${title} ${cwd} ${AGENT_DESCRIPTORS[agent].name}`, query),
  );
}

/** Lists a host's recently ended terminal sessions, and turns the chosen one into a chat. */
export function ResumeSessionScreen({ route }: RootScreenProps<'ResumeSession'>) {
  const { hostId } = route.params;
  const { importChat } = useActions();
  const { startChat, isStarting } = useChatStart();
  const homeDirectory = useHostInfo(hostId)?.homeDirectory;
  const request = useHostRequest(hostId, 'listResumableSessions', {});
  const now = useNow(CLOCK_INTERVAL_MS);
  const [query, setQuery] = useState('');
  const [chosenSession, setChosenSession] = useState<ResumableSession>();
  const sessions = request.data?.sessions ?? [];

  function continueSession(session: ResumableSession) {
    if (isStarting) return;
    setChosenSession(session);
    void startChat(shouldTrustDirectory => importChat({ hostId, session, shouldTrustDirectory }));
  }

  function renderRow(session: ResumableSession) {
    const { title, cwd, agent, updatedAt } = session;
    const description = `${abbreviatePath(cwd, homeDirectory)} · ${AGENT_DESCRIPTORS[agent].name}`;
    const isOpening = isStarting && session === chosenSession;
    return (
      <Row
        label={title}
        description={`${description} · ${formatRelativeTime(updatedAt, now)}`}
        accessibilityLabel={`${title}, ${description}, ${formatSpokenTime(updatedAt, now)}`}
        accessory={isOpening && <Spinner size={18} />}
        hasChevron={!isOpening}
        onPress={() => continueSession(session)}
      />
    );
  }

  function renderPlaceholder() {
    if (!request.data) {
      return <HostRequestState hostId={hostId} subject="sessions" result={request} />;
    }
    if (sessions.length > 0) {
      return <EmptyState icon="search-outline" title="No results" description="Try fewer words." />;
    }
    return (
      <EmptyState
        icon="terminal-outline"
        title="Nothing to continue"
        description="Sessions that ended in a terminal appear here. Running ones are already in Chats."
      />
    );
  }

  return (
    <CardListScreen
      title="Terminal sessions"
      leading={<BackButton />}
      cardHeader={
        sessions.length > 0 && (
          <FilterField
            label="Find by title or folder"
            value={query}
            onChangeText={setQuery}
            onClose={query === '' ? undefined : () => setQuery('')}
          />
        )
      }
      items={filterSessions(sessions, query)}
      getKey={({ agent, agentSessionId }) => `${agent}/${agentSessionId}`}
      renderRow={renderRow}
      placeholder={renderPlaceholder()}
    />
  );
}
