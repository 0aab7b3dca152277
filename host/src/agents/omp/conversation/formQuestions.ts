import type { AgentRequest, RequestAnswer } from '@porthole/protocol/sessions';
import { createChoices } from '../../choices';
import type { FormField } from './htmlForm';

type TextField = Extract<FormField, { kind: 'text' }>;
type ChoiceField = Exclude<FormField, TextField>;

/** One field of a form as a question, with the translation of its answer back to form data. */
export interface FormQuestion {
  name: string;
  request: Extract<AgentRequest, { kind: 'question' }>;
  getValue(answer: RequestAnswer): unknown;
}

function createTextQuestion({
  name,
  question,
  isNumeric,
  isRequired,
  defaultValue,
}: TextField): FormQuestion {
  const skipLabels = isRequired ? [] : ['Skip'];
  const choices = createChoices(defaultValue === '' ? skipLabels : [defaultValue]);
  return {
    name,
    request: { kind: 'question', text: question, choices, allowsText: true },
    getValue({ text }) {
      const value = text?.trim() || defaultValue;
      return isNumeric && value !== '' && Number.isFinite(Number(value)) ? Number(value) : value;
    },
  };
}

/** A lone checkbox submits its value when it is checked, and nothing otherwise. */
function createFlagQuestion({ name, question, options: [option] }: ChoiceField): FormQuestion {
  const text = [question, option?.label].filter(Boolean).join('\n');
  return {
    name,
    request: { kind: 'question', text, choices: createChoices(['Yes', 'No']) },
    getValue: ({ selectedChoiceNumbers }) =>
      selectedChoiceNumbers[0] === 1 ? option?.value : undefined,
  };
}

function createChoiceQuestion({ kind, name, question, options }: ChoiceField): FormQuestion {
  const isMultiSelect = (kind === 'checkbox' || kind === 'multiSelect') && options.length > 1;
  // OMP accepts free text for a group of inputs, unless the group has an "Other" option of its own.
  const isInputGroup = (kind === 'radio' || kind === 'checkbox') && options.length > 1;
  const allowsText = isInputGroup && !options.some(({ label }) => /^other\b/i.test(label));
  const choices = createChoices(options.map(({ label }) => label));
  return {
    name,
    request: { kind: 'question', text: question || name, choices, isMultiSelect, allowsText },
    getValue({ selectedChoiceNumbers, text }) {
      const values = selectedChoiceNumbers.map(n => options[n - 1]?.value);
      if (allowsText && text?.trim()) values.push(text.trim());
      return isMultiSelect ? values : values[0];
    },
  };
}

export function createFormQuestion(field: FormField): FormQuestion {
  if (field.kind === 'text') return createTextQuestion(field);
  const isFlag = field.kind === 'checkbox' && field.options.length === 1;
  return isFlag ? createFlagQuestion(field) : createChoiceQuestion(field);
}
