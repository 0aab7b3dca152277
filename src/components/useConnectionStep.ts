import { useNavigation } from '@react-navigation/native';
import type { ConnectionState } from '../connection/connectionState';
import { describeConnection } from '../connection/describeConnection';
import { useActions } from '../hooks/useApp';

/** Returns the user's next step for a failed connection, in the form of a `Banner` action. */
export function useConnectionStep(hostId: string, connection: ConnectionState) {
  const navigation = useNavigation();
  const { reconnectHost, reviewHostKey } = useActions();
  const steps = {
    retry: { label: 'Retry', onPress: () => reconnectHost(hostId) },
    edit_host: { label: 'Edit host', onPress: () => navigation.navigate('HostEditor', { hostId }) },
    review_key: { label: 'Review key', onPress: () => reviewHostKey(hostId) },
  };
  const { nextStep } = describeConnection(connection);
  return nextStep && steps[nextStep];
}
