import { useRecyclingState } from '@shopify/flash-list';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { getEditorRoute } from '~/components/navigation/routes';
import { PANEL_CLASSES } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import type { ProjectSummary } from '~/lib/projects/project';
import { usePalette } from '~/theme/theme-provider';

import { LayoutThumbnail } from './layout-thumbnail';
import { useProjectCaptions } from './use-project-captions';

interface OwnProjectRowProps {
  summary: ProjectSummary;
  onDelete: (summary: ProjectSummary) => void;
}

export const OwnProjectRow = memo(function OwnProjectRow({
  summary,
  onDelete,
}: OwnProjectRowProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const captions = useProjectCaptions(summary);
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useRecyclingState(false, [summary.id]);

  // FlashList reuses this component for other projects, which must not inherit an open swipe.
  useEffect(() => swipeableRef.current?.reset(), [summary.id]);

  function requestDelete(): void {
    swipeableRef.current?.close();
    onDelete(summary);
  }

  // The action extends below the card's rounded corners, so that no gap shows between the two.
  const deleteAction = (
    <View className="w-24" aria-hidden={!isSwiped}>
      <Pressable
        role="button"
        aria-label={t('projects.deleteLabel', { name: summary.name })}
        tabIndex={isSwiped ? 0 : -1}
        onPress={requestDelete}
        testID={`delete-project-${summary.id}`}
        className="-ml-8 flex-1 items-center justify-center gap-1 rounded-r-lg bg-danger pl-8 active:opacity-80"
      >
        <Trash size={20} color={palette.surface} />
        <Typography variant="label" color="surface">
          {t('common.delete')}
        </Typography>
      </Pressable>
    </View>
  );

  return (
    <View className="px-5 pb-3">
      <ReanimatedSwipeable
        ref={swipeableRef}
        overshootRight={false}
        containerStyle={{ overflow: 'visible' }}
        renderRightActions={() => deleteAction}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        testID={`project-swipe-${summary.id}`}
      >
        <Pressable
          role="button"
          aria-label={[summary.name, ...captions].join(', ')}
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === 'delete' && requestDelete()
          }
          onPress={() => !isSwiped && router.navigate(getEditorRoute(summary.id))}
          testID={`project-row-${summary.id}`}
          className={`${PANEL_CLASSES} flex-row items-center gap-3 p-3 active:bg-surface-muted`}
        >
          <LayoutThumbnail positions={summary.turbinePositions} />
          <View className="flex-1 gap-0.5">
            <Typography variant="heading" numberOfLines={3}>
              {summary.name}
            </Typography>
            <Typography variant="caption" color="text-secondary">
              {captions[0]}
            </Typography>
            <Typography variant="caption" color="text-muted">
              {captions[1]}
            </Typography>
          </View>
          <ChevronRight size={18} color={palette['text-muted']} />
        </Pressable>
      </ReanimatedSwipeable>
    </View>
  );
});
