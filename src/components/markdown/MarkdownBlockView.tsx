import { memo } from 'react';
import Markdown, { AstRenderer } from 'react-native-markdown-display';
import { getFencedCode, type MarkdownBlock } from '../../chat/markdownBlocks';
import { CodeCard } from '../code/CodeCard';
import { markdownParser } from './markdownParser';
import { MARKDOWN_RULES } from './markdownRules';

const renderer = new AstRenderer(MARKDOWN_RULES, {});

interface MarkdownBlockViewProps {
  block: MarkdownBlock;
  /** The text that `block` was split from, which is read only when code is copied. */
  source: { readonly text: string };
  /** `block` is the end of a reply that is still growing. */
  isStreaming?: boolean;
}

export const MarkdownBlockView = memo(function MarkdownBlockView({
  block,
  source,
  isStreaming,
}: MarkdownBlockViewProps) {
  if (block.kind === 'prose') {
    return (
      <Markdown markdownit={markdownParser} renderer={renderer}>
        {block.source}
      </Markdown>
    );
  }
  return (
    <CodeCard
      code={block.code}
      language={block.fence.language}
      isFirstPart={block.isFirstPart}
      isLastPart={block.isLastPart}
      isStreaming={isStreaming}
      getFullCode={() => getFencedCode(source.text, block)}
    />
  );
});
