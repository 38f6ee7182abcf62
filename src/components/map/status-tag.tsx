import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '~/components/ui/tag';
import type { Project, ProjectStatus } from '~/lib/projects/project';
import type { ColorToken } from '~/theme/palettes';

const STATUS_COLORS: Record<ProjectStatus | 'own', ColorToken> = {
  planned: 'warning',
  permitted: 'primary',
  rejected: 'danger',
  built: 'text-secondary',
  unknown: 'text-secondary',
  own: 'own-project',
};

export function StatusTag({
  project,
}: {
  project: Pick<Project, 'source' | 'status'>;
}): ReactElement {
  const { t } = useTranslation();
  const status = project.source === 'own' ? 'own' : project.status;
  return <Tag label={t(`common.status.${status}`)} color={STATUS_COLORS[status]} />;
}
