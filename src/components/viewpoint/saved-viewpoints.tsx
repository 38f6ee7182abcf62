import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmDialog } from '~/components/ui/confirm-dialog';
import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { RowPanel } from '~/components/ui/panel';
import { RoundButton } from '~/components/ui/round-button';
import { SkeletonBlock } from '~/components/ui/skeleton-block';
import { TextButton } from '~/components/ui/text-button';
import { findNearest } from '~/lib/geo/great-circle';
import type { Position } from '~/lib/geo/position';
import { useFormatter } from '~/lib/i18n/use-formatter';
import type { Viewpoint } from '~/lib/viewpoints/viewpoint';
import { useDeleteViewpoint, useViewpoints } from '~/lib/viewpoints/viewpoint-queries';

import { ViewpointNameDialog } from './viewpoint-name-dialog';

interface SavedViewpointsProps {
  turbinePositions: readonly Position[];
  onChoose: (viewpoint: Viewpoint) => void;
}

/** Lists the saved viewpoints, to choose, rename or delete one. */
export function SavedViewpoints({
  turbinePositions,
  onChoose,
}: SavedViewpointsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPosition } = useFormatter();
  const { data: viewpoints, isError, refetch } = useViewpoints();
  const deletion = useDeleteViewpoint();
  const [viewpointToRename, setViewpointToRename] = useState<Viewpoint | null>(null);
  const [viewpointToDelete, setViewpointToDelete] = useState<Viewpoint | null>(null);

  function describeViewpoint(viewpoint: Viewpoint): string {
    const nearest = findNearest(viewpoint, turbinePositions);
    return nearest
      ? t('viewpoint.chooser.nearestTurbine', { distance: formatDistance(nearest.distanceM) })
      : formatPosition(viewpoint);
  }

  if (isError) {
    return (
      <View>
        <Notice tone="danger" message={t('viewpoint.saved.loadFailed')} />
        <TextButton label={t('common.retry')} onPress={() => void refetch()} />
      </View>
    );
  }
  if (!viewpoints) return <SkeletonBlock className="h-16 rounded-lg" />;
  if (viewpoints.length === 0) {
    return <Notice icon={Bookmark} message={t('viewpoint.saved.empty')} />;
  }
  return (
    <>
      {deletion.isError && <Notice tone="danger" message={t('viewpoint.saved.deleteFailed')} />}
      <RowPanel>
        {viewpoints.map((viewpoint) => (
          <View key={viewpoint.id} className="flex-row items-center gap-2">
            <View className="flex-1">
              <ListRow
                title={viewpoint.name}
                subtitle={describeViewpoint(viewpoint)}
                trailing={false}
                onPress={() => onChoose(viewpoint)}
              />
            </View>
            <RoundButton
              icon={Pencil}
              label={t('viewpoint.saved.rename', { name: viewpoint.name })}
              onPress={() => setViewpointToRename(viewpoint)}
            />
            <RoundButton
              icon={Trash2}
              label={t('viewpoint.saved.delete', { name: viewpoint.name })}
              onPress={() => setViewpointToDelete(viewpoint)}
            />
          </View>
        ))}
      </RowPanel>
      {viewpointToRename && (
        <ViewpointNameDialog
          target={viewpointToRename}
          onClose={() => setViewpointToRename(null)}
        />
      )}
      {viewpointToDelete && (
        <ConfirmDialog
          isOpen
          isDestructive
          title={t('viewpoint.saved.deleteTitle', { name: viewpointToDelete.name })}
          message={t('viewpoint.saved.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => {
            deletion.mutate(viewpointToDelete.id);
            setViewpointToDelete(null);
          }}
          onCancel={() => setViewpointToDelete(null)}
        />
      )}
    </>
  );
}
