import { useState, type ReactNode } from 'react';
import { Button } from '../Button';

interface PagedItemsProps<Item> {
  items: Item[];
  pageSize: number;
  /** Completes the button's label, "Show more …". */
  itemName: string;
  renderItems(visibleItems: Item[]): ReactNode;
}

/** Shows long content inside one list row a page at a time, so that no single render is slow. */
export function PagedItems<Item>({
  items,
  pageSize,
  itemName,
  renderItems,
}: PagedItemsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return (
    <>
      {renderItems(items.slice(0, visibleCount))}
      {items.length > visibleCount && (
        <Button
          label={`Show more ${itemName}`}
          icon="chevron-down"
          variant="plain"
          isCompact
          onPress={() => setVisibleCount(visibleCount + pageSize)}
        />
      )}
    </>
  );
}
