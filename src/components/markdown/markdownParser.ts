import MarkdownIt, { type StateCore } from 'markdown-it';

const TASK_MARKER_PATTERN = /^\[([ xX])\]\s+/;

/** Moves the `[ ]` or `[x]` that starts a list item into the item's `task` attribute. */
function markTaskItems({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    const inlineToken = tokens[index + 2];
    if (token.type !== 'list_item_open' || inlineToken?.type !== 'inline') return;
    const marker = TASK_MARKER_PATTERN.exec(inlineToken.content);
    if (!marker) return;
    token.attrSet('task', marker[1] === ' ' ? 'open' : 'done');
    inlineToken.content = inlineToken.content.slice(marker[0].length);
  });
}

/** The renderer takes images and hard breaks for blocks, which would split the text around them. */
function keepInlineTokensInline({ tokens }: StateCore): void {
  for (const token of tokens.flatMap(({ children }) => children ?? [])) {
    if (token.type === 'hardbreak') token.type = 'softbreak';
    if (token.type === 'image') token.type = 'image_link';
  }
}

/** HTML stays text, and punctuation stays as written. */
export const markdownParser = new MarkdownIt({ html: false, typographer: false, linkify: true })
  // Blocks are parsed one by one, so a definition could not reach its uses and would just vanish.
  .disable('reference');

// File names such as `README.md` and `main.py` are also domain names.
markdownParser.linkify.set({ fuzzyLink: false, fuzzyEmail: false });
markdownParser.core.ruler.after('block', 'task_items', markTaskItems);
markdownParser.core.ruler.push('inline_only', keepInlineTokensInline);
