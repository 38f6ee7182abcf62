import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePublicData } from '~/components/public-data/public-data-provider';
import { RefreshControls } from '~/components/public-data/refresh-controls';
import { Notice } from '~/components/ui/notice';
import { RowPanel } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import { UNKNOWN_VALUE } from '~/lib/i18n/formatter';
import { useFormatter } from '~/lib/i18n/use-formatter';

const CREDITED_SOURCES = ['map', 'terrain', 'towns', 'magneticModel', 'geoidModel'] as const;

/** The stored snapshot's source and date, with the refresh. */
export function PublicDataPanel(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const meta = usePublicData((state) => state.meta);
  const isImporting = usePublicData((state) => state.isImporting);

  const description = meta
    ? `${meta.sourceName}\n${t('info.sources.projectCount', {
        count: meta.projectCount,
        number: formatter.formatNumber(meta.projectCount),
        date: formatter.formatDate(meta.fetchedAt),
      })}`
    : t(isImporting ? 'info.refresh.importing' : 'info.sources.noProjects');

  return (
    <RowPanel>
      <SourceRow
        title={t('info.sources.projects')}
        description={description}
        date={meta ? formatter.formatDate(meta.sourceDate) : UNKNOWN_VALUE}
      />
      <View className="gap-3 py-3">
        <Notice message={t('info.sources.incomplete')} />
        <RefreshControls />
      </View>
    </RowPanel>
  );
}

export function CreditsPanel(): ReactElement {
  const { t } = useTranslation();
  return (
    <RowPanel>
      {CREDITED_SOURCES.map((source) => (
        <SourceRow
          key={source}
          title={t(`info.sources.${source}.title`)}
          description={t(`info.sources.${source}.credit`)}
          date={t(`info.sources.${source}.date`)}
        />
      ))}
    </RowPanel>
  );
}

interface SourceRowProps {
  title: string;
  description: string;
  date: string;
}

/** Unlike in a `ListRow`, the description has the full width, since a credit can be long. */
function SourceRow({ title, description, date }: SourceRowProps): ReactElement {
  return (
    <View accessible className="gap-0.5 py-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Typography>{title}</Typography>
        <Typography variant="caption" color="text-secondary">
          {date}
        </Typography>
      </View>
      <Typography variant="caption" color="text-secondary">
        {description}
      </Typography>
    </View>
  );
}
