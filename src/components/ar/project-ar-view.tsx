import { router, useIsFocused } from 'expo-router';
import { type ReactElement, useState } from 'react';

import { useUserPosition } from '~/components/location/use-user-position';
import { getViewpointRoute, type ViewParameters } from '~/components/navigation/routes';
import { useSnapshot } from '~/components/snapshot/use-snapshot';
import { useTerrainArea } from '~/components/terrain/use-terrain-area';
import { createAlignmentStore } from '~/lib/alignment/alignment-store';
import { getAlternative, type Project } from '~/lib/projects/project';
import { useIsForeground } from '~/services/use-system-state';

import { AccessGate } from './access-gate';
import { CameraSession } from './camera-session';
import { UnsupportedPhone } from './unsupported-phone';
import { areAllGranted, useArAccess } from './use-ar-access';

interface ProjectArViewProps {
  project: Project;
  parameters: ViewParameters;
}

/**
 * Mounts a `CameraSession` while the screen is visible and has every permission, and holds the
 * state that outlives a session, such as the user's choices and a snapshot that is being saved.
 */
export function ProjectArView({ project, parameters }: ProjectArViewProps): ReactElement | null {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const { access, isCurrent, requestPermission } = useArAccess(isFocused && isForeground);
  const snapshot = useSnapshot();
  const [alignmentStore] = useState(createAlignmentStore);
  const [alternativeId, setAlternativeId] = useState(parameters.alternativeId);
  const [restartCount, setRestartCount] = useState(0);
  const [isCalibrationHintDismissed, setIsCalibrationHintDismissed] = useState(false);
  const alternative = getAlternative(project, alternativeId);
  // Loading terrain is the slowest step, so it starts from the map's position while AR awaits a fix.
  useTerrainArea(useUserPosition());

  function openDrawnView(): void {
    router.navigate(getViewpointRoute({ ...parameters, alternativeId: alternative.id }));
  }

  if (!access) return null;
  if (!access.hasMotionSensors) return <UnsupportedPhone onOpenDrawnView={openDrawnView} />;
  if (!areAllGranted(access.statuses)) {
    return (
      <AccessGate
        statuses={access.statuses}
        onRequest={requestPermission}
        onOpenDrawnView={openDrawnView}
      />
    );
  }
  if (!isCurrent) return null;
  return (
    <CameraSession
      key={restartCount}
      project={project}
      alternative={alternative}
      snapshot={snapshot}
      alignmentStore={alignmentStore}
      isCalibrationHintDismissed={isCalibrationHintDismissed}
      onDismissCalibrationHint={() => setIsCalibrationHintDismissed(true)}
      onSelectAlternative={setAlternativeId}
      onRestart={() => setRestartCount(restartCount + 1)}
      onOpenDrawnView={openDrawnView}
    />
  );
}
