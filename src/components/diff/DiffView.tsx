import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';
import { parseDiffLines, type DiffLine } from '../../chat/diffLines';
import { getFileExtension } from '../../chat/syntaxHighlighting';
import { PagedItems } from '../code/PagedItems';
import { DiffLineRow } from './DiffLineRow';

const INLINE_PAGE_LINE_COUNT = 60;

interface DiffProps {
  /** A unified diff. */
  diff: string;
  /** Its extension selects the highlighting. */
  path: string | undefined;
}

function useDiffLines({ diff, path = '' }: DiffProps) {
  return useMemo(() => {
    const lines = parseDiffLines(diff);
    const maxLineNumber = lines.reduce((max, line) => Math.max(max, line.lineNumber ?? 0), 0);
    return { lines, language: getFileExtension(path), digitCount: String(maxLineNumber).length };
  }, [diff, path]);
}

/** A diff inside a row of another list. */
export function InlineDiff(props: DiffProps) {
  const { lines, ...rowProps } = useDiffLines(props);
  return (
    <View>
      <PagedItems
        items={lines}
        pageSize={INLINE_PAGE_LINE_COUNT}
        itemName="lines"
        renderItems={visibleLines =>
          visibleLines.map((line, index) => <DiffLineRow key={index} line={line} {...rowProps} />)
        }
      />
    </View>
  );
}

interface DiffListProps extends DiffProps, Omit<FlashListProps<DiffLine>, 'data' | 'renderItem'> {
  onLinePress(line: DiffLine): void;
}

/** A virtualized diff that fills a screen. */
export function DiffList({ diff, path, onLinePress, ...listProps }: DiffListProps) {
  const { lines, ...rowProps } = useDiffLines({ diff, path });
  return (
    <FlashList
      {...listProps}
      data={lines}
      getItemType={line => line.type}
      renderItem={({ item }) => <DiffLineRow line={item} {...rowProps} onPress={onLinePress} />}
    />
  );
}
