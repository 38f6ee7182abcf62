import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TitledSection } from '~/components/ui/titled-section';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { getTipHeightM } from '~/lib/projects/project';
import { VALIDATION_LIMITS } from '~/lib/projects/project-schema';
import {
  type ImportedTurbine,
  quoteCells,
  type RejectedRow,
  type TableRow,
} from '~/lib/turbine-layouts/layout';

import { PagedRows } from './paged-rows';

const BADGE_CLASSES = {
  'own-project': 'bg-own-project/10',
  danger: 'bg-danger/10',
  'text-secondary': 'bg-surface-muted',
};

interface NumberedRowProps {
  rowNumber: number;
  color: keyof typeof BADGE_CLASSES;
  title: string;
  caption?: string;
  isCaptionWarning?: boolean;
  detail?: string;
}

function NumberedRow({
  rowNumber,
  color,
  title,
  caption,
  isCaptionWarning,
  detail,
}: NumberedRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="min-h-14 flex-row items-center gap-3 py-2">
      <View
        className={clsx(
          'min-h-10 min-w-11 items-center justify-center rounded-[12px] px-1.5 py-0.5',
          BADGE_CLASSES[color],
        )}
      >
        <Typography variant="label" color={color}>
          {t('files.preview.row')}
        </Typography>
        <Typography variant="compact" color={color}>
          {rowNumber}
        </Typography>
      </View>
      <View className="flex-1">
        <Typography>{title}</Typography>
        {caption ? (
          <Typography variant="caption" color={isCaptionWarning ? 'warning' : 'text-secondary'}>
            {caption}
          </Typography>
        ) : null}
        {detail ? (
          <Typography variant="caption" color="text-muted">
            {detail}
          </Typography>
        ) : null}
      </View>
    </View>
  );
}

export function RejectedRowSection({ rows }: { rows: RejectedRow[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <TitledSection title={t('files.preview.rejectedHeading')}>
      <PagedRows
        items={rows}
        renderRow={({ rowNumber, cause, text }, index) => (
          <NumberedRow
            key={index}
            rowNumber={rowNumber}
            color="danger"
            title={t(cause, VALIDATION_LIMITS)}
            caption={text}
          />
        )}
      />
    </TitledSection>
  );
}

export function TitleRowSection({ rows }: { rows: TableRow[] }): ReactElement | null {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <TitledSection title={t('files.preview.titleRowsHeading')}>
      <PagedRows
        items={rows}
        renderRow={({ number, cells }) => (
          <NumberedRow
            key={number}
            rowNumber={number}
            color="text-secondary"
            title={quoteCells(cells)}
          />
        )}
      />
    </TitledSection>
  );
}

export function TurbineRowSection({
  turbines,
}: {
  turbines: ImportedTurbine[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatHeight, formatPosition } = useFormatter();
  if (turbines.length === 0) return null;

  function describeSize({ values, assumedFields }: ImportedTurbine): string {
    const parts = (['hubHeightM', 'rotorDiameterM', 'groundElevationM'] as const).flatMap(
      (field) => {
        if (values[field] === null) return [];
        const size = t(`files.preview.${field}`, { height: formatHeight(values[field]) });
        const isAssumed = assumedFields.some((assumedField) => assumedField === field);
        return isAssumed ? t('files.preview.assumed', { size }) : size;
      },
    );
    return parts.join(' · ');
  }

  return (
    <TitledSection title={t('files.preview.turbines')}>
      <PagedRows
        items={turbines}
        renderRow={(turbine, index) => (
          <NumberedRow
            key={index}
            rowNumber={turbine.rowNumber}
            color="own-project"
            title={t('editor.tipSummary', { height: formatHeight(getTipHeightM(turbine.values)) })}
            detail={formatPosition(turbine.values)}
            caption={describeSize(turbine)}
            isCaptionWarning={turbine.assumedFields.length > 0}
          />
        )}
      />
    </TitledSection>
  );
}
