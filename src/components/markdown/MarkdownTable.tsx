import { createContext, useContext, useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import type { ASTNode } from 'react-native-markdown-display';
import { createStyleHook, RADII } from '../../theme';

const CELL_PADDING = 10;
const CHARACTER_WIDTH = 8.6;
const MIN_TEXT_WIDTH = 28;
const MAX_TEXT_WIDTH = 240;

/** Rows are laid out one by one, so their cells align only if the widths are known beforehand. */
const ColumnWidthsContext = createContext<number[]>([]);

/** A Chinese, Japanese or Korean character counts as two. */
function getTextLength(node: ASTNode): number {
  if (node.children.length === 0) return node.content.replace(/[\u2e80-\ud7af]/g, '..').length;
  return node.children.reduce((length, child) => length + getTextLength(child), 0);
}

function estimateColumnWidths(table: ASTNode, fontScale: number): number[] {
  const textWidths: number[] = [];
  for (const row of table.children.flatMap(section => section.children)) {
    row.children.forEach((cell, columnIndex) => {
      const cellWidth = Math.min(getTextLength(cell) * CHARACTER_WIDTH + 4, MAX_TEXT_WIDTH);
      textWidths[columnIndex] = Math.max(textWidths[columnIndex] ?? MIN_TEXT_WIDTH, cellWidth);
    });
  }
  return textWidths.map(width => Math.ceil(width * fontScale) + 2 * CELL_PADDING);
}

interface TablePartProps {
  node: ASTNode;
  children: ReactNode;
}

export function Table({ node, children }: TablePartProps) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [viewportWidth, setViewportWidth] = useState(Infinity);
  const [isScrolled, setIsScrolled] = useState(false);
  const columnWidths = estimateColumnWidths(node, fontScale);
  const isOverflowing = columnWidths.reduce((sum, width) => sum + width, 0) > viewportWidth;
  return (
    <View style={styles.table}>
      <ScrollView
        horizontal
        onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.x > 0)}
        contentContainerStyle={styles.content}
      >
        <ColumnWidthsContext value={columnWidths}>{children}</ColumnWidthsContext>
      </ScrollView>
      {isOverflowing && !isScrolled && <View style={styles.overflowShadow} />}
    </View>
  );
}

export function TableRow({ isHeader, children }: { isHeader: boolean; children: ReactNode }) {
  const styles = useStyles();
  return <View style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>{children}</View>;
}

export function TableCell({ node, children }: TablePartProps) {
  const styles = useStyles();
  const width = useContext(ColumnWidthsContext)[node.index];
  const { style: alignment } = node.attributes;
  return (
    <View
      style={[
        styles.cell,
        { width },
        alignment === 'text-align:right' && styles.rightCell,
        alignment === 'text-align:center' && styles.centerCell,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  // A table that is cut between two columns would otherwise look complete.
  overflowShadow: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    boxShadow: `inset -10px 0 12px -12px ${colors.disabled}`,
  },
  content: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.mutedSurface },
  bodyRow: { borderTopWidth: 1, borderColor: colors.border },
  cell: { flexGrow: 1, padding: CELL_PADDING },
  rightCell: { alignItems: 'flex-end' },
  centerCell: { alignItems: 'center' },
}));
