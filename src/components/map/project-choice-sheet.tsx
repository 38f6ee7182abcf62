import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowPanel } from '~/components/ui/panel';
import { Sheet } from '~/components/ui/sheet';
import type { ProjectSummary } from '~/lib/projects/project';

import { ProjectRow } from './project-row';

interface ProjectChoiceSheetProps {
  projects: readonly ProjectSummary[];
  onSelect: (project: ProjectSummary) => void;
  onClose: () => void;
}

export function ProjectChoiceSheet({
  projects,
  onSelect,
  onClose,
}: ProjectChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      onClose={onClose}
      overline={t('map.choice.overline')}
      title={t('map.choice.title')}
      maxHeightFraction={0.6}
    >
      <RowPanel>
        {projects.map((project) => (
          <ProjectRow key={project.id} project={project} onPress={onSelect} />
        ))}
      </RowPanel>
    </Sheet>
  );
}
