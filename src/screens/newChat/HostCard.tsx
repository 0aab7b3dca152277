import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { OptionRow } from '../../components/OptionRow';
import { Row } from '../../components/Row';
import { Sheet } from '../../components/Sheet';
import { describeConnection } from '../../connection/describeConnection';
import { useConnection, useHosts, useIsConnected } from '../../hooks/useHosts';
import type { Host } from '../../storage/host';

interface HostOptionProps {
  host: Host;
  isSelected: boolean;
  onPress(): void;
}

function HostOption({ host, ...optionProps }: HostOptionProps) {
  const { label } = describeConnection(useConnection(host.id));
  return <OptionRow label={host.name} description={label} {...optionProps} />;
}

export function HostCard({ host, onSelect }: { host: Host; onSelect(hostId: string): void }) {
  const navigation = useNavigation();
  const hosts = useHosts();
  const isConnected = useIsConnected(host.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectHost(hostId: string) {
    setIsSheetOpen(false);
    onSelect(hostId);
  }

  return (
    <>
      <Card>
        <Row
          icon="desktop-outline"
          label="Host"
          value={host.name}
          onPress={hosts.length > 1 ? () => setIsSheetOpen(true) : undefined}
        />
        {isConnected && (
          <Row
            icon="terminal-outline"
            label="Continue a terminal session"
            onPress={() => navigation.navigate('ResumeSession', { hostId: host.id })}
          />
        )}
      </Card>
      <Sheet isOpen={isSheetOpen} title="Choose a host" onDismiss={() => setIsSheetOpen(false)}>
        {hosts.map(option => (
          <HostOption
            key={option.id}
            host={option}
            isSelected={option.id === host.id}
            onPress={() => selectHost(option.id)}
          />
        ))}
      </Sheet>
    </>
  );
}
