import type { Choice, PickerEvent } from '@porthole/protocol';
import { useState } from 'react';
import type { ChatReference } from '../../chat/chat';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { useFeedback } from '../../components/FeedbackProvider';
import { OptionRow } from '../../components/OptionRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { useActions } from '../../hooks/useApp';

/** An agent with several providers offers hundreds of models. A longer list gets a filter. */
const MAX_VISIBLE_CHOICE_COUNT = 8;

type Scope = 'session' | 'default';

function describeChoice({ isCurrent, description }: Choice): string | undefined {
  return [isCurrent && 'Current', description].filter(Boolean).join(' · ') || undefined;
}

function filterChoices(choices: Choice[], query: string): Choice[] {
  if (choices.length <= MAX_VISIBLE_CHOICE_COUNT) return choices;
  const lowercaseQuery = query.trim().toLowerCase();
  const matches = choices.filter(({ label, value = '' }) =>
    `${label} ${value}`.toLowerCase().includes(lowercaseQuery),
  );
  return [
    ...matches.filter(choice => choice.isCurrent),
    ...matches.filter(choice => !choice.isCurrent),
  ];
}

interface PickerProps {
  reference: ChatReference;
  picker: PickerEvent;
}

function PickerForm({ reference, picker }: PickerProps) {
  const { answerRequest } = useActions();
  const { showToast, showError } = useFeedback();
  const [selection, setSelection] = useState(picker.choices.find(choice => choice.isCurrent));
  const [query, setQuery] = useState('');
  const [savingScope, setSavingScope] = useState<Scope>();
  const matches = filterChoices(picker.choices, query);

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

  return (
    <>
      {picker.choices.length > MAX_VISIBLE_CHOICE_COUNT && (
        <TextField
          label="Filter"
          value={query}
          onChangeText={setQuery}
          hint={`Showing ${Math.min(matches.length, MAX_VISIBLE_CHOICE_COUNT)} of ${picker.choices.length}`}
        />
      )}
      {matches.slice(0, MAX_VISIBLE_CHOICE_COUNT).map(choice => (
        <OptionRow
          key={choice.n}
          label={choice.label}
          description={describeChoice(choice)}
          isSelected={choice.n === selection?.n}
          onPress={() => setSelection(choice)}
        />
      ))}
      <ButtonRow>
        {picker.setting !== 'permissionMode' && renderButton('Make default', 'default')}
        {renderButton('This session', 'session')}
      </ButtonRow>
    </>
  );
}

interface PickerSheetProps {
  reference: ChatReference;
  picker: PickerEvent | undefined;
}

export function PickerSheet({ reference, picker }: PickerSheetProps) {
  const { answerRequest } = useActions();
  const { showError } = useFeedback();

  function dismissPicker() {
    if (!picker) return;
    answerRequest(reference, { requestSeq: picker.seq, selectedChoiceNumbers: [] }).catch(
      showError,
    );
  }

  return (
    <Sheet isOpen={picker !== undefined} title={picker?.text} onDismiss={dismissPicker}>
      {picker && <PickerForm key={picker.seq} reference={reference} picker={picker} />}
    </Sheet>
  );
}
