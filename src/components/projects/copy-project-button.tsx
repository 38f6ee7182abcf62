import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getEditorRoute } from '~/components/navigation/routes';
import { ConfirmDialog } from '~/components/ui/confirm-dialog';
import { Notice } from '~/components/ui/notice';
import { RaisedButton } from '~/components/ui/raised-button';
import type { Position } from '~/lib/geo/position';
import { copyAsOwnProject } from '~/lib/projects/copy-project';
import { getAlternative, MAX_TURBINE_COUNT, type Project } from '~/lib/projects/project';
import { saveOwnProject } from '~/lib/projects/project-repository';
import { useServices } from '~/services/services';

import { useProjectWrite } from './use-project-write';

interface CopyProjectButtonProps {
  project: Project;
  /** The user's position, else the map's centre. An oversized project keeps the turbines near it. */
  referencePosition: Position;
}

/** Stores an own copy of a public project and opens it in the editor. */
export function CopyProjectButton({
  project,
  referencePosition,
}: CopyProjectButtonProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const { runWrite, isBusy, hasFailed } = useProjectWrite();
  const [isConfirming, setIsConfirming] = useState(false);
  // The write can finish between the two taps of a double tap, while the button is still on screen.
  const [copiedProjectId, setCopiedProjectId] = useState<string | null>(null);
  const counts = {
    turbineCount: getAlternative(project).turbines.length,
    maxTurbineCount: MAX_TURBINE_COUNT,
  };

  async function copyProject(): Promise<void> {
    setIsConfirming(false);
    const copy = copyAsOwnProject(project, {
      nameSuffix: t('projects.copySuffix'),
      alternativeName: t('common.asPlanned'),
      referencePosition,
      createId: () => system.createId(),
    });
    if (!(await runWrite((database) => saveOwnProject(database, copy)))) return;
    setCopiedProjectId(project.id);
    router.navigate(getEditorRoute(copy.id));
  }

  return (
    <View className="gap-2">
      <RaisedButton
        label={t('projects.copy')}
        icon={Copy}
        variant="secondary"
        isBusy={isBusy}
        isDisabled={copiedProjectId === project.id}
        onPress={() =>
          counts.turbineCount > MAX_TURBINE_COUNT ? setIsConfirming(true) : void copyProject()
        }
        testID="copy-project"
      />
      {hasFailed && <Notice tone="danger" message={t('projects.copyFailed')} />}
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('projects.copyLimitTitle', counts)}
        message={t('projects.copyLimitBody', counts)}
        confirmLabel={t('projects.copyLimitConfirm', counts)}
        onConfirm={() => void copyProject()}
        onCancel={() => setIsConfirming(false)}
      />
    </View>
  );
}
