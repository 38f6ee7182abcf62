import { router } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';

import { useUserLocation } from '~/components/location/use-user-position';
import { getArRoute } from '~/components/navigation/routes';

import { useMapProjects } from './use-map-projects';

const POSITION_TIMEOUT_MS = 6000;

interface ArShortcut {
  state: 'idle' | 'waiting' | 'noProject';
  openAr: () => void;
  dismiss: () => void;
}

/**
 * Opens the selected project in AR, else the nearest. "Nearest" needs the projects and a position,
 * so it waits briefly for them, and then settles for the project nearest to the map's centre.
 */
export function useArShortcut(): ArShortcut {
  const { selectedProject, nearestProjects, isLoading } = useMapProjects();
  const { state: locationState, enableLocation } = useUserLocation();
  const [state, setState] = useState<ArShortcut['state']>('idle');
  const isReady = selectedProject !== null || (!isLoading && locationState !== 'locating');

  const openProject = useEffectEvent(() => {
    const project = selectedProject ?? nearestProjects[0]?.project;
    setState(project ? 'idle' : 'noProject');
    if (project) router.navigate(getArRoute({ projectId: project.id }));
  });
  useEffect(() => {
    if (state !== 'waiting') return;
    const timer = setTimeout(openProject, isReady ? 0 : POSITION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, isReady]);

  async function openAr(): Promise<void> {
    if (!selectedProject && locationState === 'undetermined') await enableLocation();
    setState('waiting');
  }
  return { state, openAr: () => void openAr(), dismiss: () => setState('idle') };
}
