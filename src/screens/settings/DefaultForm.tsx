import { AGENT_DESCRIPTORS, AGENT_KINDS, type AgentKind } from '@porthole/protocol';
import { useState } from 'react';
import { matchesQuery } from '../../chat/matchesQuery';
import { AgentSelector } from '../../components/AgentSelector';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { MAX_VISIBLE_OPTION_COUNT, OptionFilter } from '../../components/OptionFilter';
import { OptionRow } from '../../components/OptionRow';
import { useActions } from '../../hooks/useApp';
import { useDefaultOptions, type DefaultName } from './useDefaultOptions';

function DefaultOptionList({ name, agentKind }: { name: DefaultName; agentKind: AgentKind }) {
  const { setAgentDefaults } = useActions();
  const choices = useDefaultOptions(agentKind);
  const { options, value } = choices[name];
  const [query, setQuery] = useState('');
  const agentName = AGENT_DESCRIPTORS[agentKind].name;

  const matches = options
    .filter(option => matchesQuery(`${option.label} ${option.value}`, query))
    .slice(0, MAX_VISIBLE_OPTION_COUNT);
  const unlistedSelection = options.filter(
    option => option.value === value && !matches.includes(option),
  );

  return (
    <>
      <OptionFilter
        optionCount={options.length}
        visibleOptionCount={matches.length}
        onQueryChange={setQuery}
      />
      <OptionRow
        label="Automatic"
        description={`As set in ${agentName} on the computer`}
        isSelected={value === undefined}
        onPress={() => setAgentDefaults(agentKind, { [name]: undefined })}
      />
      {[...unlistedSelection, ...matches].map(option => (
        <OptionRow
          key={option.value}
          label={option.label}
          description={option.description}
          isSelected={option.value === value}
          onPress={() => setAgentDefaults(agentKind, { [name]: option.value })}
        />
      ))}
      {options.length === 0 && (
        <AppText variant="caption" color="mutedText" isCentered>
          {choices.model.options.length === 0
            ? `Connect to a computer that has ${agentName} to see its options.`
            : 'The default model has no effort setting.'}
        </AppText>
      )}
    </>
  );
}

interface DefaultFormProps {
  name: DefaultName;
  initialAgentKind: AgentKind;
  onDone(): void;
}

/** Chooses the default model or effort of each agent. A tap applies at once. */
export function DefaultForm({ name, initialAgentKind, onDone }: DefaultFormProps) {
  const [agentKind, setAgentKind] = useState(initialAgentKind);
  return (
    <>
      <AgentSelector agentKinds={AGENT_KINDS} value={agentKind} onChange={setAgentKind} />
      <DefaultOptionList key={agentKind} name={name} agentKind={agentKind} />
      <ButtonRow>
        <Button label="Done" onPress={onDone} />
      </ButtonRow>
    </>
  );
}
