import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/Card';
import { CircleButton } from '../../components/CircleButton';
import { useFeedback } from '../../components/FeedbackProvider';
import { NoHostsState } from '../../components/NoHostsState';
import { Row } from '../../components/Row';
import { ScrollScreen } from '../../components/ScrollScreen';
import { Section } from '../../components/Section';
import { useActions } from '../../hooks/useApp';
import { useHosts } from '../../hooks/useHosts';
import type { Host } from '../../storage/host';
import { HostRow } from './HostRow';

export function HostsScreen() {
  const navigation = useNavigation();
  const hosts = useHosts();
  const { updateSettings } = useActions();
  const { requestConfirmation } = useFeedback();
  const isDemoVisible = hosts.some(host => host.isDemo);

  async function offerToHideDemo() {
    const isConfirmed = await requestConfirmation({
      title: 'Demo',
      message:
        'Its chats are samples and its replies are simulated. Nothing leaves this device. If you hide it, you can bring it back here.',
      confirmLabel: 'Hide Demo',
      cancelLabel: 'Keep',
      isDestructive: false,
    });
    if (isConfirmed) updateSettings({ isDemoVisible: false });
  }

  function openHost(host: Host) {
    if (host.isDemo) void offerToHideDemo();
    else navigation.navigate('HostEditor', { hostId: host.id });
  }

  function addHost() {
    navigation.navigate('HostEditor');
  }

  if (hosts.length === 0) {
    return (
      <ScrollScreen title="Hosts" isTab>
        <NoHostsState />
      </ScrollScreen>
    );
  }

  return (
    <ScrollScreen
      title="Hosts"
      isTab
      trailing={<CircleButton icon="add" label="Add host" onPress={addHost} />}
    >
      <Card>
        {hosts.map(host => (
          <HostRow key={host.id} host={host} onPress={() => openHost(host)} />
        ))}
      </Card>
      <Section footnote="To skip the typing, run “porthole pair” on the computer and scan the code with your camera.">
        <Card>
          <Row icon="add-circle-outline" label="Add a computer" onPress={addHost} />
          {!isDemoVisible && (
            <Row
              icon="flask-outline"
              label="Show Demo"
              hasChevron={false}
              onPress={() => updateSettings({ isDemoVisible: true })}
            />
          )}
        </Card>
      </Section>
    </ScrollScreen>
  );
}
