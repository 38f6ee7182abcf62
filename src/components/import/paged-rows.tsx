import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowPanel } from '~/components/ui/panel';
import { TextButton } from '~/components/ui/text-button';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

interface PagedRowsProps<Item> {
  items: readonly Item[];
  initialCount?: number;
  renderRow: (item: Item, index: number) => ReactElement;
}

/** A `RowPanel` that starts short and grows a page at a time, since a file can have 2,000 rows. */
export function PagedRows<Item>({
  items,
  initialCount = INITIAL_ROW_COUNT,
  renderRow,
}: PagedRowsProps<Item>): ReactElement {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = Math.min(items.length - visibleCount, PAGE_ROW_COUNT);
  return (
    <RowPanel>
      {items.slice(0, visibleCount).map(renderRow)}
      {hiddenCount > 0 && (
        <TextButton
          label={t('files.preview.showMore', { hiddenCount })}
          onPress={() => setVisibleCount(visibleCount + PAGE_ROW_COUNT)}
        />
      )}
    </RowPanel>
  );
}
