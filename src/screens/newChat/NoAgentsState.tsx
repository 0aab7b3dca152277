import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { CopyableText } from '../../components/code/CopyableText';
import { useActions } from '../../hooks/useApp';

export function NoAgentsState({ hostId }: { hostId: string }) {
  const { refreshHostInfo } = useActions();
  return (
    <>
      <Banner
        tone="attention"
        icon="alert-circle-outline"
        title="No agent is installed"
        message="Run one of these on the computer, then sign in to it."
        action={{ label: 'Recheck', onPress: () => refreshHostInfo(hostId) }}
      />
      <Card>
        {Object.values(AGENT_DESCRIPTORS).map(({ name, installCommand }) => (
          <CopyableText
            key={name}
            title={name}
            text={installCommand}
            copyLabel={`Copy the command that installs ${name}`}
          />
        ))}
      </Card>
    </>
  );
}
