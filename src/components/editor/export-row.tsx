import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExport } from '~/components/export/use-export';
import { ListRow } from '~/components/ui/list-row';
import { Notice } from '~/components/ui/notice';
import { getAlternative } from '~/lib/projects/project';
import { usePalette } from '~/theme/theme-provider';

import { useDraftProject } from './draft-provider';
import { useDraftName } from './use-draft-name';

/** Shares the draft, or its active alternative, as it is on screen. */
export function ExportRow({ scope }: { scope: 'project' | 'alternative' }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { exportProject, exportAlternative, isBusy, hasFailed } = useExport();
  const project = { ...useDraftProject((draft) => draft), name: useDraftName() };
  const isProject = scope === 'project';

  return (
    <>
      <ListRow
        icon={Share}
        title={t(isProject ? 'editor.exportProject' : 'editor.exportAlternative')}
        subtitle={t(isProject ? 'editor.exportProjectHint' : 'editor.exportAlternativeHint')}
        trailing={isBusy ? <ActivityIndicator color={palette.primary} /> : undefined}
        onPress={() =>
          void (isProject
            ? exportProject(project)
            : exportAlternative(project, getAlternative(project)))
        }
        testID={`export-${scope}`}
      />
      {hasFailed && <Notice tone="danger" message={t('files.export.failed')} />}
    </>
  );
}
