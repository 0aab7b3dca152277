import { describe, expect, test } from 'vitest';
import { createFormQuestion } from './formQuestions';
import { parseHtmlForm } from './htmlForm';

const DATABASE_RADIOS = `
  <label><input type="radio" name="db" value="pg"> Postgres</label>
  <label><input type="radio" name="db" value="lite"> <b>SQL</b>ite</label>`;
const PLATFORM_CHECKBOXES = `
  <input type="checkbox" name="os" value="linux"> Linux<br>
  <input type="checkbox" name="os" value="mac"> macOS<br>`;

function listRequests(html: string) {
  return parseHtmlForm(html).map(field => createFormQuestion(field).request);
}

function submitAnswer(html: string, selectedChoiceNumbers: number[], text?: string): unknown {
  const [value] = parseHtmlForm(html).map(field =>
    createFormQuestion(field).getValue({ selectedChoiceNumbers, text }),
  );
  return value;
}

describe('questions', () => {
  test('asks one question for each field, with the text before it', () => {
    const html = `<form><fieldset><legend>Which database?</legend>${DATABASE_RADIOS}</fieldset>
      <p>Which platforms?</p>${PLATFORM_CHECKBOXES}<button>Send</button></form>`;

    expect(listRequests(html)).toMatchObject([
      {
        text: 'Which database?',
        isMultiSelect: false,
        choices: [{ label: 'Postgres' }, { label: 'SQLite' }],
      },
      {
        text: 'Which platforms?',
        isMultiSelect: true,
        choices: [{ label: 'Linux' }, { label: 'macOS' }],
      },
    ]);
  });

  test('finds a label that refers to its control by id', () => {
    const html = '<label for="n">Name &amp; title</label><input id="n" name="name" required>';

    expect(listRequests(html)).toEqual([
      { kind: 'question', text: 'Name & title', choices: [], allowsText: true },
    ]);
  });

  test('keeps the options of a select out of its question', () => {
    const html = `<label>Region <select name="region"><option value="">Choose…</option>
      <option>Europe</option><option disabled>Mars</option></select></label>`;

    expect(listRequests(html)).toMatchObject([
      { text: 'Region', choices: [{ label: 'Europe' }], allowsText: false },
    ]);
  });

  test('offers no free text beside the form’s own Other option', () => {
    const html = `${DATABASE_RADIOS}<label><input type="radio" name="db" value="x">Other</label>`;

    expect(listRequests(html)).toMatchObject([{ allowsText: false }]);
  });

  test('leaves out scripts, hidden inputs and unnamed controls', () => {
    const html = '<script>run()</script><input type="hidden" name="id"><input><input name="city">';

    expect(listRequests(html)).toMatchObject([{ text: 'city' }]);
  });

  test('reads a form whose tags are never closed', () => {
    const html =
      '<form><p>Pick<ul><li><input type=radio name=a value=1>One<li><input type=radio name=a value=2>Two';

    expect(listRequests(html)).toMatchObject([
      { text: 'Pick', choices: [{ label: 'One' }, { label: 'Two' }] },
    ]);
  });

  test('labels a card’s choices as its deck does', () => {
    const html =
      '<booldeck yes="Keep" no="Drop"><card name="logo"><p>The old logo</p></card></booldeck>';

    expect(listRequests(html)).toMatchObject([
      { text: 'The old logo', choices: [{ label: 'Keep' }, { label: 'Drop' }] },
    ]);
  });
});

describe('answers', () => {
  test('submits the value of the chosen option', () => {
    expect(submitAnswer(DATABASE_RADIOS, [2])).toBe('lite');
  });

  test('submits free text in place of an option', () => {
    expect(submitAnswer(DATABASE_RADIOS, [], ' DuckDB ')).toBe('DuckDB');
  });

  test('submits checked options and free text as one list', () => {
    expect(submitAnswer(PLATFORM_CHECKBOXES, [2], 'BSD')).toEqual(['mac', 'BSD']);
  });

  test.each([
    [1, 'on'],
    [2, undefined],
  ])('submits choice %i of a lone checkbox as %s', (choiceNumber, expectedValue) => {
    expect(
      submitAnswer('<label><input type="checkbox" name="ci">Add CI</label>', [choiceNumber]),
    ).toBe(expectedValue);
  });

  test('submits a number field as a number', () => {
    expect(submitAnswer('<input type="number" name="port">', [], '8080')).toBe(8080);
  });

  test('submits the prefilled text when its choice is taken', () => {
    expect(submitAnswer('<textarea name="note">Ship it</textarea>', [1])).toBe('Ship it');
  });

  test('submits a card as a boolean', () => {
    expect(submitAnswer('<booldeck><card name="logo">Keep it?</card></booldeck>', [2])).toBe(false);
  });
});
