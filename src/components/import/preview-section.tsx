import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowPanel } from '~/components/ui/panel';
import { TextButton } from '~/components/ui/text-button';
import { Typography } from '~/components/ui/typography';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 50;

interface PreviewSectionProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

export function PreviewSection({ title, hint, children }: PreviewSectionProps): ReactElement {
  return (
    <View className="gap-2">
      <View className="gap-0.5">
        <Typography variant="label" color="text-muted" role="heading">
          {title}
        </Typography>
        {hint ? (
          <Typography variant="caption" color="text-secondary">
            {hint}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}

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
