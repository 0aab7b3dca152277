import { AGENT_DESCRIPTORS, type AgentKind } from '@porthole/protocol';
import { SegmentedControl } from './SegmentedControl';

interface AgentSelectorProps {
  agentKinds: readonly AgentKind[];
  value: AgentKind;
  onChange(agentKind: AgentKind): void;
}

export function AgentSelector({ agentKinds, value, onChange }: AgentSelectorProps) {
  const options = agentKinds.map(kind => ({ value: kind, label: AGENT_DESCRIPTORS[kind].name }));
  return <SegmentedControl label="Agent" options={options} value={value} onChange={onChange} />;
}
