import { useMutation } from '@tanstack/react-query';
import MapIcon from 'lucide-react-native/icons/map';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '~/components/ui/confirm-dialog';
import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { RowPanel } from '~/components/ui/panel';
import { RoundButton } from '~/components/ui/round-button';
import { SkeletonBlock } from '~/components/ui/skeleton-block';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { getPackColorScheme } from '~/lib/offline-maps/pack-definition';
import type { OfflinePack } from '~/services/map';
import { useServices } from '~/services/services';

import { formatPackSize, useOfflinePacks } from './use-offline-packs';

/** The saved maps with their sizes, each with a delete button. */
export function OfflinePackList(): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const { data: packs, isPending, isError, refetch } = useOfflinePacks();
  const [packToDelete, setPackToDelete] = useState<OfflinePack | null>(null);
  const deletion = useMutation({
    mutationFn: async (packName: string) => map?.deleteOfflinePack(packName),
    onSettled: () => refetch(),
  });

  if (isPending) return <SkeletonBlock className="h-[68px] rounded-lg" />;
  if (isError) {
    return (
      <RowPanel>
        <ListRow
          icon={MapIcon}
          color="warning"
          title={t('info.offlineMaps.listFailed')}
          subtitle={t('common.retry')}
          onPress={() => void refetch()}
        />
      </RowPanel>
    );
  }

  return (
    <>
      <RowPanel>
        {packs.length === 0 && (
          <ListRow
            icon={MapIcon}
            title={t(map ? 'info.offlineMaps.emptyTitle' : 'info.offlineMaps.unavailableTitle')}
            subtitle={t(map ? 'info.offlineMaps.emptyBody' : 'info.offlineMaps.unavailableBody')}
          />
        )}
        {packs.map((pack) => (
          <PackRow key={pack.name} pack={pack} onDelete={() => setPackToDelete(pack)} />
        ))}
      </RowPanel>
      {deletion.isError && <Notice tone="danger" message={t('info.offlineMaps.deleteFailed')} />}
      {packToDelete && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('info.offlineMaps.deleteTitle')}
          message={t('info.offlineMaps.deleteMessage', { title: packToDelete.title })}
          confirmLabel={t('common.delete')}
          onCancel={() => setPackToDelete(null)}
          onConfirm={() => {
            deletion.mutate(packToDelete.name);
            setPackToDelete(null);
          }}
        />
      )}
    </>
  );
}

function PackRow({ pack, onDelete }: { pack: OfflinePack; onDelete: () => void }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const description = pack.isComplete ? getPackColorScheme(pack.name) : 'incomplete';
  return (
    <ListRow
      icon={MapIcon}
      title={pack.title}
      subtitle={`${t(`info.offlineMaps.${description}`)} · ${formatPackSize(pack, formatter)}`}
      trailing={
        <RoundButton
          icon={Trash2}
          label={t('info.offlineMaps.deleteLabel', { title: pack.title })}
          onPress={onDelete}
          testID="delete-offline-pack"
        />
      }
    />
  );
}
