import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/notice';
import type { Layout } from '~/lib/turbine-layouts/layout';
import { formatRowRanges, listLayoutWarnings } from '~/lib/turbine-layouts/review-layout';

export function LayoutWarnings({ layout }: { layout: Layout }): ReactElement {
  const { t } = useTranslation();
  const warnings = useMemo(() => listLayoutWarnings(layout), [layout]);
  return (
    <>
      {warnings.map(({ code, rowNumbers }) => {
        const rows = t('files.preview.rows', {
          count: rowNumbers.length,
          ranges: formatRowRanges(rowNumbers),
        });
        return <Notice key={code} tone="warning" message={t(`files.warnings.${code}`, { rows })} />;
      })}
    </>
  );
}
