import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '~/components/ui/notice';
import { ProgressBar } from '~/components/ui/progress-bar';
import { RaisedButton } from '~/components/ui/raised-button';
import { TextButton } from '~/components/ui/text-button';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { isRefreshRunning } from '~/lib/public-data/public-data-store';

import { usePublicData, usePublicDataStatus } from './public-data-provider';

/** The refresh button, below the progress or the outcome of the latest refresh. */
export function RefreshControls(): ReactElement {
  const { t } = useTranslation();
  const { isImporting, importFailed, retryImport } = usePublicDataStatus();
  const { isRefreshing, refresh, skippedCount } = usePublicData((state) => ({
    isRefreshing: isRefreshRunning(state.refreshState),
    refresh: state.refresh,
    skippedCount: state.meta?.skippedProjectCount ?? 0,
  }));

  return (
    <View className="gap-3">
      {importFailed && (
        <View>
          <Notice tone="danger" message={t('info.refresh.importFailed')} />
          <TextButton label={t('common.retry')} onPress={() => void retryImport()} />
        </View>
      )}
      <RefreshStatus />
      {skippedCount > 0 && (
        <Notice
          tone="warning"
          message={t('info.refresh.skippedCount', { count: skippedCount })}
          testID="refresh-skipped"
        />
      )}
      <RaisedButton
        label={t('info.refresh.button')}
        icon={RefreshCw}
        variant="secondary"
        isBusy={isImporting || isRefreshing}
        onPress={() => void refresh()}
        testID="refresh-public-data"
      />
    </View>
  );
}

function RefreshStatus(): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { sourceDate } = usePublicDataStatus();
  const refreshState = usePublicData((state) => state.refreshState);
  const date = sourceDate ? formatter.formatDate(sourceDate) : '';

  switch (refreshState.phase) {
    case 'idle':
      return null;
    case 'downloading':
    case 'saving': {
      const label = t(`info.refresh.${refreshState.phase}`);
      return (
        <View className="gap-1.5" testID="refresh-progress">
          <Typography variant="caption" color="text-secondary" aria-live="polite">
            {label}
          </Typography>
          <ProgressBar label={label} fraction={refreshState.progressPercent / 100} />
        </View>
      );
    }
    case 'updated':
      return <Notice tone="success" message={t('info.refresh.updated', { date })} />;
    case 'unchanged':
      return <Notice tone="success" message={t('info.refresh.unchanged')} />;
    case 'failed':
      return (
        <View className="gap-2" testID="refresh-failed">
          <Notice
            tone="warning"
            icon={CloudOff}
            message={
              date ? t('info.refresh.failed', { date }) : t('info.refresh.failedWithoutData')
            }
          />
          <Typography variant="caption" color="text-secondary">
            {t(`info.refresh.causes.${refreshState.errorCode}`)}
          </Typography>
        </View>
      );
  }
}
