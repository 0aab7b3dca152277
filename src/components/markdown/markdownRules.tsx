import { Fragment, type ComponentProps } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { ASTNode, RenderFunction, RenderRules } from 'react-native-markdown-display';
import { FONT_WEIGHTS, SPACING } from '../../theme';
import { AppText } from '../AppText';
import { CodeCard } from '../code/CodeCard';
import { Blockquote, HorizontalRule, ListItem } from './MarkdownContainers';
import { Table, TableCell, TableRow } from './MarkdownTable';
import { InlineCode, MarkdownLink } from './MarkdownText';

declare module 'react-native-markdown-display' {
  interface ASTNode {
    /** A fence's info string. The library sets it but omits it from its types. */
    sourceInfo: string;
  }
}

const SMALL_HEADING_PROPS = { role: 'heading', variant: 'prose', weight: 'semibold' } as const;

const TEXT_PROPS_BY_PARENT_TYPE: Record<string, ComponentProps<typeof AppText>> = {
  heading1: { role: 'heading', variant: 'title', color: 'heading' },
  heading2: { role: 'heading', variant: 'header', color: 'heading' },
  heading3: SMALL_HEADING_PROPS,
  heading4: SMALL_HEADING_PROPS,
  heading5: SMALL_HEADING_PROPS,
  heading6: SMALL_HEADING_PROPS,
  th: { variant: 'subhead', weight: 'semibold' },
  td: { variant: 'subhead' },
};

const styles = StyleSheet.create({
  body: { gap: SPACING.md },
  heading: { marginTop: SPACING.xs, marginBottom: -SPACING.xs },
  list: { gap: SPACING.xs },
  strong: { fontWeight: FONT_WEIGHTS.semibold },
  em: { fontStyle: 'italic' },
  s: { textDecorationLine: 'line-through' },
});

const renderChildren: RenderFunction = (node, children) => (
  <Fragment key={node.index}>{children}</Fragment>
);

const renderCell: RenderFunction = (node, children) => (
  <TableCell key={node.index} node={node}>
    {children}
  </TableCell>
);

function renderCode({ index, content, sourceInfo }: ASTNode) {
  const [language = ''] = sourceInfo.trim().split(/\s/);
  return <CodeCard key={index} code={content.replace(/\n$/, '')} language={language} />;
}

function createViewRule(styleName: 'body' | 'heading' | 'list'): RenderFunction {
  return (node, children) => (
    <View key={node.index} style={styles[styleName]}>
      {children}
    </View>
  );
}

function createSpanRule(styleName: 'strong' | 'em' | 's'): RenderFunction {
  return (node, children) => (
    <Text key={node.index} style={styles[styleName]}>
      {children}
    </Text>
  );
}

/**
 * Elements are keyed by `node.index`. The library's `node.key` is new at each parse, which would
 * remount a streaming block at each delta.
 */
export const MARKDOWN_RULES: RenderRules = {
  body: createViewRule('body'),
  heading1: createViewRule('heading'),
  heading2: createViewRule('heading'),
  heading3: createViewRule('heading'),
  heading4: createViewRule('heading'),
  heading5: createViewRule('heading'),
  heading6: createViewRule('heading'),
  bullet_list: createViewRule('list'),
  ordered_list: createViewRule('list'),
  paragraph: renderChildren,
  inline: renderChildren,
  hr: node => <HorizontalRule key={node.index} />,
  blockquote: (node, children) => <Blockquote key={node.index}>{children}</Blockquote>,
  list_item: (node, children, [list]) => (
    <ListItem key={node.index} item={node} list={list}>
      {children}
    </ListItem>
  ),
  fence: renderCode,
  code_block: renderCode,

  table: (node, children) => (
    <Table key={node.index} node={node}>
      {children}
    </Table>
  ),
  thead: renderChildren,
  tbody: renderChildren,
  tr: (node, children, [section]) => (
    <TableRow key={node.index} isHeader={section?.type === 'thead'}>
      {children}
    </TableRow>
  ),
  th: renderCell,
  td: renderCell,

  textgroup: (node, children, parents) => (
    <AppText
      key={node.index}
      selectable
      variant="prose"
      color={parents.some(({ type }) => type === 'blockquote') ? 'secondaryText' : 'text'}
      {...TEXT_PROPS_BY_PARENT_TYPE[parents[0]?.type ?? '']}
    >
      {children}
    </AppText>
  ),
  text: node => node.content,
  softbreak: () => '\n',
  strong: createSpanRule('strong'),
  em: createSpanRule('em'),
  s: createSpanRule('s'),
  code_inline: node => <InlineCode key={node.index} code={node.content} />,
  link: (node, children) => (
    <MarkdownLink key={node.index} url={node.attributes.href}>
      {children}
    </MarkdownLink>
  ),
  // Loading an image would tell its server that the chat was opened, so it is only a link.
  image_link: node => (
    <MarkdownLink key={node.index} url={node.attributes.src}>
      {node.content ? `Image: ${node.content}` : 'Image'}
    </MarkdownLink>
  ),
};
