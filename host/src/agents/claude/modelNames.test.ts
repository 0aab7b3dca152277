import { expect, test } from 'vitest';
import { convertModelRows, formatModelId } from './modelNames';

const ROWS = [
  { value: 'default', resolvedModel: 'claude-opus-5-6', displayName: 'Default', description: '' },
  { value: 'opus', resolvedModel: 'claude-opus-5-6', displayName: 'Opus', description: '' },
  { value: 'haiku', resolvedModel: 'claude-haiku-5-5', displayName: 'Haiku', description: '' },
];

test.each([
  ['claude-opus-5-6', 'Opus 5.6'],
  ['claude-sonnet-5', 'Sonnet 5'],
  ['claude-sonnet-4-20250514', 'Sonnet 4'],
  ['us.anthropic.custom', undefined],
])('formats the model id %s as %s', (modelId, expectedLabel) => {
  expect(formatModelId(modelId)).toBe(expectedLabel);
});

test('lists the recommended model once, as the default', () => {
  expect(convertModelRows(ROWS)).toMatchObject([
    { value: 'opus', isDefault: true },
    { value: 'haiku', isDefault: false },
  ]);
});

test('marks the model that the user’s settings name by its full id', () => {
  const models = convertModelRows(ROWS, 'claude-haiku-5-5');

  expect(models.filter(model => model.isDefault)).toMatchObject([{ value: 'haiku' }]);
});
