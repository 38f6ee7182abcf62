import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { useUserLocation } from '~/components/location/use-user-position';
import { Notice } from '~/components/ui/notice';
import { Panel } from '~/components/ui/panel';
import { SkeletonBlock } from '~/components/ui/skeleton-block';
import { TextButton } from '~/components/ui/text-button';
import { Typography } from '~/components/ui/typography';
import type { ProjectSummary } from '~/lib/projects/project';
import { useSetting } from '~/lib/settings/use-setting';

import { CARD_CLASSES, ProjectCard } from './project-card';
import type { MapProjects } from './use-map-projects';

interface NearestCardsProps {
  projects: MapProjects;
  onSelect: (project: ProjectSummary) => void;
}

function PlaceholderCard(): ReactElement {
  return (
    <View className={CARD_CLASSES}>
      <SkeletonBlock className="h-5 w-32 rounded-sm" />
      <SkeletonBlock className="h-4 w-40 rounded-sm" />
      <SkeletonBlock className="mt-1 h-6 w-20 rounded-full" />
    </View>
  );
}

/** Says why distances are missing, and leads to the remedy. */
function LocationCard(): ReactElement | null {
  const { t } = useTranslation();
  const { state, enableLocation } = useUserLocation();
  if (state === 'located') return null;
  return (
    <Pressable
      role="button"
      onPress={() => void enableLocation()}
      testID="location-card"
      className={CARD_CLASSES}
    >
      <Typography variant="heading" color="primary">
        {t('map.location.title')}
      </Typography>
      <Typography variant="caption" color="text-secondary">
        {t(`map.location.${state}`)}
      </Typography>
    </Pressable>
  );
}

/** The row of cards above the tab bar, with its loading, empty and failed states. */
export function NearestCards({ projects, onSelect }: NearestCardsProps): ReactElement {
  const { t } = useTranslation();
  const { position } = useUserLocation();
  const mapFilter = useSetting((settings) => settings.mapFilter);
  const { nearestProjects, selectedProject, isLoading, hasFailed, retry } = projects;

  if (hasFailed) {
    return (
      <Panel className="mx-5 px-3 pt-3">
        <Notice tone="danger" message={t('map.nearest.importFailed')} />
        <TextButton label={t('common.retry')} onPress={retry} />
      </Panel>
    );
  }
  if (!isLoading && nearestProjects.length === 0) {
    return (
      <Panel className="mx-5 p-4">
        <Notice
          message={t(mapFilter === 'own' ? 'map.nearest.noOwnProjects' : 'map.nearest.noProjects')}
        />
      </Panel>
    );
  }
  return (
    <ScrollView
      horizontal
      scrollEnabled={!isLoading}
      showsHorizontalScrollIndicator={false}
      contentContainerClassName="items-end gap-2.5 px-5"
    >
      <LocationCard />
      {isLoading
        ? [0, 1].map((index) => <PlaceholderCard key={index} />)
        : nearestProjects.map(({ project, distanceM }) => (
            <ProjectCard
              key={project.id}
              project={project}
              distanceM={position ? distanceM : null}
              isSelected={project.id === selectedProject?.id}
              onPress={onSelect}
            />
          ))}
    </ScrollView>
  );
}
