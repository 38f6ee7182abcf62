import { Stack, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';

import type { ViewParameters } from '~/components/navigation/routes';
import { UnavailableProject } from '~/components/projects/unavailable-project';
import { useViewedProject } from '~/components/projects/use-viewed-project';
import type { Position } from '~/lib/geo/position';
import { getAlternative } from '~/lib/projects/project';
import { ThemeProvider } from '~/theme/theme-provider';

import { DrawnView } from './drawn-view';
import { ViewpointChooser } from './viewpoint-chooser';
import type { ViewpointChoice } from './viewpoint-options';
import { ViewpointStart } from './viewpoint-start';

interface ViewpointScreenProps extends ViewParameters {
  initialPosition?: Position;
}

export function ViewpointScreen({
  initialPosition,
  ...parameters
}: ViewpointScreenProps): ReactElement {
  const isFocused = useIsFocused();
  const { project, ...projectState } = useViewedProject(parameters);
  const [alternativeId, setAlternativeId] = useState(parameters.alternativeId);
  const [choice, setChoice] = useState<ViewpointChoice | null>(
    initialPosition ? { kind: 'picked', position: initialPosition } : null,
  );
  const [isChooserOpen, setIsChooserOpen] = useState(false);
  if (!project) return <UnavailableProject {...projectState} />;

  const alternative = getAlternative(project, alternativeId);
  const optionsProps = { turbinePositions: alternative.turbines, onChoose: setChoice };
  if (!choice) return <ViewpointStart projectName={project.name} {...optionsProps} />;

  return (
    <ThemeProvider colorScheme="dark">
      {/* On iOS a drag to the right would otherwise start the system's back gesture. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isFocused && <StatusBar style="light" />}
      <DrawnView
        key={`${choice.position.lat},${choice.position.lon}`}
        project={project}
        alternative={alternative}
        choice={choice}
        onSelectAlternative={setAlternativeId}
        onOpenChooser={() => setIsChooserOpen(true)}
      />
      <ViewpointChooser
        isOpen={isChooserOpen}
        onClose={() => setIsChooserOpen(false)}
        {...optionsProps}
      />
    </ThemeProvider>
  );
}
