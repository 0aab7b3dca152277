import { Fragment, useMemo, type ReactNode } from 'react';
import { splitPlainText } from '../../../chat/markdownBlocks';
import { PagedItems } from '../../../components/code/PagedItems';

interface LongTextProps {
  text: string;
  renderPart(part: string): ReactNode;
}

/** Plain text of any length, shown a part at a time. */
export function LongText({ text, renderPart }: LongTextProps) {
  const parts = useMemo(() => splitPlainText(text), [text]);
  return (
    <PagedItems
      items={parts}
      pageSize={1}
      itemName="text"
      renderItems={visibleParts =>
        visibleParts.map((part, index) => <Fragment key={index}>{renderPart(part)}</Fragment>)
      }
    />
  );
}
