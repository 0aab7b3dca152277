import { AGENT_DESCRIPTORS } from '@porthole/protocol';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Section } from '../../components/Section';
import { Sheet } from '../../components/Sheet';
import { useSettings } from '../../hooks/useSettings';
import { DefaultForm } from './DefaultForm';
import { useDefaultOptions, type DefaultChoice, type DefaultName } from './useDefaultOptions';

const LABELS: Record<DefaultName, string> = { model: 'Default model', effort: 'Default effort' };

function formatChoice({ options, value }: DefaultChoice): string {
  return options.find(option => option.value === value)?.label ?? value ?? 'Automatic';
}

export function DefaultSettings() {
  const agentKind = useSettings(settings => settings.lastAgentKind);
  const { model, effort } = useDefaultOptions(agentKind);
  const [editedName, setEditedName] = useState<DefaultName>();
  const closeSheet = () => setEditedName(undefined);
  return (
    <Section title={`New ${AGENT_DESCRIPTORS[agentKind].name} chats`}>
      <Card>
        <Row
          icon="sparkles-outline"
          label={LABELS.model}
          value={formatChoice(model)}
          onPress={() => setEditedName('model')}
        />
        <Row
          icon="speedometer-outline"
          label={LABELS.effort}
          value={formatChoice(effort)}
          onPress={() => setEditedName('effort')}
        />
      </Card>
      {editedName && (
        <Sheet isOpen title={LABELS[editedName]} onDismiss={closeSheet}>
          <DefaultForm name={editedName} initialAgentKind={agentKind} onDone={closeSheet} />
        </Sheet>
      )}
    </Section>
  );
}
