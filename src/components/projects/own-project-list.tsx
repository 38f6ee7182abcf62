import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import FileInput from 'lucide-react-native/icons/file-input';
import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getImportRoute, getMapRoute } from '~/components/navigation/routes';
import { AR_BUTTON_OVERHANG_PX, useTabBarInset } from '~/components/navigation/use-tab-bar-inset';
import { MessageView } from '~/components/ui/message-view';
import { RaisedButton } from '~/components/ui/raised-button';
import { SkeletonBlock } from '~/components/ui/skeleton-block';
import type { ProjectSummary } from '~/lib/projects/project';
import { useProjectSummaries } from '~/lib/projects/project-queries';

import { DeleteProjectDialog } from './delete-project-dialog';
import { LoadFailedMessage } from './load-failed-message';
import { OwnProjectRow } from './own-project-row';

function NoProjectsMessage(): ReactElement {
  const { t } = useTranslation();
  return (
    <MessageView icon={MapPinPlus} title={t('projects.emptyTitle')} message={t('projects.empty')}>
      <RaisedButton
        label={t('projects.openMap')}
        icon={MapIcon}
        onPress={() => router.navigate(getMapRoute())}
      />
      <RaisedButton
        label={t('projects.importLayout')}
        icon={FileInput}
        variant="secondary"
        onPress={() => router.navigate(getImportRoute('project'))}
      />
    </MessageView>
  );
}

/** The own projects, last edited first, or the loading, error or empty state. */
export function OwnProjectList(): ReactElement {
  const { data: summaries, isError, refetch } = useProjectSummaries('own');
  const [deletionTarget, setDeletionTarget] = useState<ProjectSummary | null>(null);
  const bottomInset = { paddingBottom: useTabBarInset() + AR_BUTTON_OVERHANG_PX };

  function renderContent(): ReactElement {
    if (isError) return <LoadFailedMessage onRetry={() => void refetch()} />;
    if (!summaries) {
      return (
        <View className="gap-3 px-5">
          {[0, 1, 2].map((index) => (
            <SkeletonBlock key={index} className="h-24 rounded-lg" />
          ))}
        </View>
      );
    }
    if (summaries.length === 0) return <NoProjectsMessage />;
    return (
      <FlashList
        data={summaries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <OwnProjectRow summary={item} onDelete={setDeletionTarget} />}
        // Otherwise a project that moves to the top after a save lands above the visible area.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={bottomInset}
        testID="project-list"
      />
    );
  }

  // The list scrolls below the tab bar, while a message is centred above it.
  const hasRows = !isError && Boolean(summaries?.length);
  return (
    <View className="flex-1" style={!hasRows && bottomInset}>
      {renderContent()}
      {deletionTarget && (
        <DeleteProjectDialog summary={deletionTarget} onClose={() => setDeletionTarget(null)} />
      )}
    </View>
  );
}
