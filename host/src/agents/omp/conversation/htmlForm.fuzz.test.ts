import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createFormQuestion } from './formQuestions';
import { parseHtmlForm } from './htmlForm';

const TAG_NAMES = [
  'form',
  'label',
  'input',
  'select',
  'option',
  'textarea',
  'card',
  'pre',
  'b',
  'p',
];
const ATTRIBUTES = [
  ...['radio', 'checkbox', 'number', 'hidden'].map(type => `type="${type}"`),
  ...['name="a"', 'name="b"', 'id="a"', 'for="a"', 'value=""', 'value="1"'],
  ...['multiple', 'required', 'disabled', 'alt="image"', '"'],
];

const tagName = fc.constantFrom(...TAG_NAMES);
const openingTag = fc
  .tuple(tagName, fc.subarray(ATTRIBUTES))
  .map(([name, attributes]) => `<${[name, ...attributes].join(' ')}>`);
const html = fc.string({
  unit: fc.oneof(
    openingTag,
    openingTag,
    tagName.map(name => `</${name}>`),
    fc.string(),
  ),
  maxLength: 40,
  size: 'max',
});

test('every field of any markup is a question that can be answered', () => {
  const property = fc.property(html, markup => {
    for (const { name, request } of parseHtmlForm(markup).map(createFormQuestion)) {
      expect(name).not.toBe('');
      expect(request.text).not.toBe('');
      expect(request.allowsText || request.choices.length > 0).toBe(true);
    }
  });

  fc.assert(property, { seed: 1, numRuns: 1000 });
});
