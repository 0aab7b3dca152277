import type { Choice, PickerEvent } from '@porthole/protocol';
import { useState } from 'react';
import type { ChatReference } from '../../chat/chat';
import { matchesQuery } from '../../chat/matchesQuery';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useFeedback } from '../../components/FeedbackProvider';
import { MAX_VISIBLE_OPTION_COUNT, OptionFilter } from '../../components/OptionFilter';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { useActions } from '../../hooks/useApp';

type Scope = 'session' | 'default';

function describeChoice({ isCurrent, description }: Choice): string | undefined {
  return [isCurrent && 'Current', description].filter(Boolean).join(' · ') || undefined;
}

function filterChoices(choices: Choice[], query: string): Choice[] {
  if (choices.length <= MAX_VISIBLE_OPTION_COUNT) return choices;
  const matches = choices.filter(({ label, value = '' }) =>
    matchesQuery(`${label} ${value}`, query),
  );
  return [
    ...matches.filter(choice => choice.isCurrent),
    ...matches.filter(choice => !choice.isCurrent),
  ];
}

interface OpenPickerProps {
  reference: ChatReference;
  picker: PickerEvent;
  onDismiss(): void;
}

function OpenPicker({ reference, picker, onDismiss }: OpenPickerProps) {
  const { answerRequest } = useActions();
  const { showToast, showError } = useFeedback();
  const [selection, setSelection] = useState(picker.choices.find(choice => choice.isCurrent));
  const [query, setQuery] = useState('');
  const [savingScope, setSavingScope] = useState<Scope>();
  const visibleChoices = filterChoices(picker.choices, query).slice(0, MAX_VISIBLE_OPTION_COUNT);

  async function applySelection(scope: Scope) {
    if (!selection || savingScope) return;
    setSavingScope(scope);
    try {
      const selectedChoiceNumbers = [selection.n];
      await answerRequest(reference, { requestSeq: picker.seq, selectedChoiceNumbers, scope });
      if (scope === 'default') showToast(`${selection.label} is now the default`);
    } catch (error) {
      showError(error);
    } finally {
      setSavingScope(undefined);
    }
  }

  function renderButton(label: string, scope: Scope) {
    return (
      <Button
        label={label}
        variant={scope === 'session' ? 'primary' : 'secondary'}
        isDisabled={!selection}
        isLoading={savingScope === scope}
        onPress={() => applySelection(scope)}
      />
    );
  }

  const footer = (
    <ButtonRow>
      {picker.setting !== 'permissionMode' && renderButton('Make default', 'default')}
      {renderButton('This session', 'session')}
    </ButtonRow>
  );

  return (
    <Sheet isOpen title={picker.text} footer={footer} onDismiss={onDismiss}>
      <OptionFilter
        optionCount={picker.choices.length}
        visibleOptionCount={visibleChoices.length}
        onQueryChange={setQuery}
      />
      {visibleChoices.map(choice => (
        <OptionRow
          key={choice.n}
          label={choice.label}
          description={describeChoice(choice)}
          isSelected={choice.n === selection?.n}
          onPress={() => setSelection(choice)}
        />
      ))}
    </Sheet>
  );
}

interface PickerSheetProps {
  reference: ChatReference;
  picker: PickerEvent | undefined;
}

export function PickerSheet({ reference, picker }: PickerSheetProps) {
  const { answerRequest } = useActions();
  const { showError } = useFeedback();
  if (!picker) return null;
  const requestSeq = picker.seq;

  function dismissPicker() {
    answerRequest(reference, { requestSeq, selectedChoiceNumbers: [] }).catch(showError);
  }

  return (
    <OpenPicker key={requestSeq} reference={reference} picker={picker} onDismiss={dismissPicker} />
  );
}
