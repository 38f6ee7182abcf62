import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { PANEL_CLASSES } from '~/components/ui/panel';
import { Typography } from '~/components/ui/typography';
import { useFormatter } from '~/lib/i18n/use-formatter';
import { isLayoutIncomplete } from '~/lib/projects/caveats';
import type { ProjectSummary } from '~/lib/projects/project';

import { StatusTag } from './status-tag';

export const CARD_CLASSES = `${PANEL_CLASSES} w-[256px] gap-1 px-3.5 py-3 active:bg-surface-muted`;

interface ProjectCardProps {
  project: ProjectSummary;
  /** Null when the user's position is unknown. */
  distanceM: number | null;
  isSelected: boolean;
  onPress: (project: ProjectSummary) => void;
}

export function ProjectCard({
  project,
  distanceM,
  isSelected,
  onPress,
}: ProjectCardProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const turbineCount = project.turbinePositions.length;
  return (
    <Pressable
      role="button"
      onPress={() => onPress(project)}
      testID="project-card"
      className={CARD_CLASSES}
    >
      <View>
        <Typography
          variant="heading"
          color={isSelected ? 'primary' : 'text-primary'}
          numberOfLines={1}
        >
          {project.name}
        </Typography>
        <Typography variant="caption" color="text-secondary">
          {t('common.turbineCount', { count: turbineCount })} ·{' '}
          {formatter.formatHeight(project.maxTipHeightM)}
        </Typography>
        {isLayoutIncomplete(project, turbineCount) && (
          <Typography variant="caption" color="warning">
            {t('map.nearest.mayHaveMore')}
          </Typography>
        )}
      </View>
      <View className="mt-0.5 flex-row items-center justify-between gap-2">
        <StatusTag project={project} />
        <Typography variant="compact">{formatter.formatDistance(distanceM)}</Typography>
      </View>
    </Pressable>
  );
}
