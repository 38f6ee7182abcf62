import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { ProgressBar } from '~/components/ui/progress-bar';
import { RoundButton } from '~/components/ui/round-button';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { getPackName, PACK_MARGIN_M } from '~/lib/offline-maps/pack-definition';
import type { Project } from '~/lib/projects/project';
import { useServices } from '~/services/services';
import { useIsOnline } from '~/services/use-system-state';
import { useActiveColorScheme } from '~/theme/theme-provider';

import { usePackDownloads } from './offline-maps-provider';
import { formatPackSize, useOfflinePacks } from './use-offline-packs';

/** A sheet row that saves the map around `project`. It is absent without a map or turbines. */
export function OfflineMapButton({ project }: { project: Project }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { map } = useServices();
  const isOnline = useIsOnline();
  const colorScheme = useActiveColorScheme();
  const name = getPackName(project.id, colorScheme);
  const download = usePackDownloads(({ downloads }) => downloads[name]);
  const startDownload = usePackDownloads((state) => state.startDownload);
  const savedPack = useOfflinePacks().data?.find((pack) => pack.name === name && pack.isComplete);

  const positions = project.alternatives.flatMap(({ turbines }) => turbines);
  if (!map || positions.length === 0) return null;

  function saveMap(): void {
    void startDownload({ name, title: project.name, positions, colorScheme, isOnline });
  }

  if (download?.phase === 'downloading') {
    const title = t('info.offlineMaps.saving', { percent: download.progressPercent });
    return (
      <View className="pb-2">
        <ListRow
          icon={Download}
          title={title}
          trailing={
            <RoundButton icon={X} label={t('info.offlineMaps.cancel')} onPress={download.cancel} />
          }
        />
        <ProgressBar label={title} fraction={download.progressPercent / 100} />
      </View>
    );
  }

  return (
    <View>
      {download && (
        <Notice
          tone="warning"
          message={t(`info.offlineMaps.errors.${download.errorCode}`)}
          className="my-1"
          testID="offline-map-error"
        />
      )}
      {savedPack ? (
        <ListRow
          icon={Check}
          title={t('info.offlineMaps.saved')}
          subtitle={t('info.offlineMaps.savedHint', { size: formatPackSize(savedPack, formatter) })}
          trailing={
            <RoundButton icon={RefreshCw} label={t('info.offlineMaps.update')} onPress={saveMap} />
          }
          testID="offline-map-saved"
        />
      ) : (
        <ListRow
          icon={Download}
          title={t('info.offlineMaps.save')}
          subtitle={t('info.offlineMaps.saveHint', {
            distance: formatter.formatDistance(PACK_MARGIN_M),
          })}
          onPress={saveMap}
          testID="offline-map-button"
        />
      )}
    </View>
  );
}
