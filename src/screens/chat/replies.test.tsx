import { fireEvent, screen } from '@testing-library/react-native';
import highlightJs from 'highlight.js/lib/core';
import type { TestInstance } from 'test-renderer';
import { openIdleChat, openWorkingChat } from '../../../dev/testing/chatDriver';
import { pressButton } from '../../../dev/testing/renderApp';
import { markdownParser } from '../../components/markdown/markdownParser';

function showReply(markdown: string) {
  return openIdleChat({ history: [{ agent: markdown }] });
}

function isInsideHorizontalScrollView(element: TestInstance | null): boolean {
  if (!element) return false;
  return element.props.horizontal === true || isInsideHorizontalScrollView(element.parent);
}

afterEach(() => jest.restoreAllMocks());

test('the last of eight table columns is reached by scrolling sideways', async () => {
  await showReply(`|a|b|c|d|e|f|g|h|\n${'|--:'.repeat(8)}|\n|1|2|3|4|5|6|7|last cell|`);

  expect(isInsideHorizontalScrollView(screen.getByText('last cell'))).toBe(true);
});

test('a 200-character code line scrolls sideways', async () => {
  const line = 'x'.repeat(200);
  await showReply(`\`\`\`\n${line}\n\`\`\``);

  expect(isInsideHorizontalScrollView(screen.getByText(line))).toBe(true);
});

test('identifiers, flags and quotes are shown as written', async () => {
  const text = `Set a_b_c, pass --flag and "quote" (c) README.md...`;
  await showReply(text);

  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(screen.queryByRole('link')).toBeNull();
});

test('a numbered list inside a bulleted list keeps its numbers', async () => {
  await showReply('- Setup\n\n  3. Install\n  4. Run');

  expect(screen.getAllByText(/^(•|\d\.)$/).map(marker => marker.props.children)).toEqual([
    '•',
    '3.',
    '4.',
  ]);
});

test('a task list shows which items are done', async () => {
  await showReply('- [x] Build\n- [ ] Ship');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(1);
  expect(screen.getByText('Ship')).toBeOnTheScreen();
});

test('a remote image is not loaded', async () => {
  await showReply('**See ![chart](https://example.com/chart.png) here**');

  expect(screen.getByText('See Image: chart here')).toBeOnTheScreen();
  expect(screen.container.queryAll(element => element.type === 'Image')).toEqual([]);
});

test('HTML stays text', async () => {
  await showReply('<script>alert(1)</script>');

  expect(screen.getByText('<script>alert(1)</script>')).toBeOnTheScreen();
});

test('only web links open', async () => {
  const { services } = await showReply(
    '[a](javascript:alert(1)) [b](porthole://add-host) [c](tel:123) [d](https://example.com/docs)',
  );

  for (const link of screen.getAllByRole('link')) await fireEvent.press(link);

  expect(services.record.openedUrls).toEqual(['https://example.com/docs']);
});

test('a code block is copied without its fence', async () => {
  const { services } = await showReply('Run:\n\n```sh\nnpm\ttest\n```');

  await pressButton('Copy code');

  expect(services.record.copiedTexts).toEqual(['npm\ttest']);
});

test('a reply is copied as Markdown', async () => {
  const { services } = await showReply('First\n\n**Second**');

  await pressButton('Copy reply');

  expect(services.record.copiedTexts).toEqual(['First\n\n**Second**']);
});

test('a 200 KB reply parses only the part on screen', async () => {
  const parse = jest.spyOn(markdownParser, 'parse');

  await showReply(`${'many words '.repeat(20_000)}the end`);

  expect(screen.getByText(/the end$/)).toBeOnTheScreen();
  expect(parse.mock.calls.map(([source]) => source).join('').length).toBeLessThan(100_000);
});

describe('while a reply streams', () => {
  test('an unclosed fence is already a code block', async () => {
    const { emitUpdates } = await openWorkingChat();

    await emitUpdates({ type: 'textDelta', text: '```python\n# not a heading' });

    expect(await screen.findByText('# not a heading')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Copy code' })).toBeOnTheScreen();
  });

  test('a delta parses only the last block and leaves the list’s data alone', async () => {
    const history = Array.from({ length: 150 }, (_, index) => ({ agent: `Reply ${index}` }));
    const { emitUpdates } = await openWorkingChat({ history });
    await emitUpdates({ type: 'textDelta', text: 'First block\n\nSecond' });
    await screen.findByText('Second');
    const listProps = screen.getByTestId('timeline').props;
    const parse = jest.spyOn(markdownParser, 'parse');

    await emitUpdates({ type: 'textDelta', text: ' block' });
    await screen.findByText('Second block');

    expect(parse.mock.calls.map(([source]) => source)).toEqual(['Second block']);
    expect(screen.getByTestId('timeline').props).toBe(listProps);
  });

  test('a delta highlights only the last lines of a code block', async () => {
    const { emitUpdates } = await openWorkingChat();
    await emitUpdates({ type: 'textDelta', text: `\`\`\`python\n${'x = 1\n'.repeat(80)}last` });
    await screen.findByText(/last$/);
    const highlight = jest.spyOn(highlightJs, 'highlight');

    await emitUpdates({ type: 'textDelta', text: '_line' });
    await screen.findByText(/last_line$/);

    expect(highlight.mock.calls.map(([code]) => code)).toEqual(['last_line']);
  });

  test('its text view stays mounted until the reply is stored', async () => {
    const { emitUpdates } = await openWorkingChat();
    await emitUpdates({ type: 'textDelta', text: 'Almost' });
    const textView = await screen.findByText('Almost');

    await emitUpdates({ type: 'agentText', text: 'Almost done' });

    expect(await screen.findByText('Almost done')).toBe(textView);
  });
});
