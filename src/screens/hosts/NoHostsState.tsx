import { useNavigation } from '@react-navigation/native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useActions } from '../../hooks/useApp';

export function NoHostsState() {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  return (
    <EmptyState
      icon="desktop-outline"
      title="Add your computer"
      description="Enter its address, or run “porthole pair” on it and scan the code with your camera."
    >
      <Button label="Add host" isCompact onPress={() => navigation.navigate('HostEditor')} />
      <Button
        label="Try demo"
        variant="secondary"
        isCompact
        onPress={() => updateSettings({ isDemoVisible: true })}
      />
    </EmptyState>
  );
}
