import { useNavigation } from '@react-navigation/native';
import { useActions } from '../hooks/useApp';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface NoHostsStateProps {
  title?: string;
  description?: string;
}

export function NoHostsState({
  title = 'Add your computer',
  description = 'Enter its address, or run “porthole pair” on it and scan the code with your camera.',
}: NoHostsStateProps) {
  const navigation = useNavigation();
  const { updateSettings } = useActions();
  return (
    <EmptyState icon="desktop-outline" title={title} description={description}>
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
