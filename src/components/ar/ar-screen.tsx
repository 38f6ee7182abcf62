import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ViewParameters } from '~/components/navigation/routes';
import { UnavailableProject } from '~/components/projects/unavailable-project';
import { useViewedProject } from '~/components/projects/use-viewed-project';
import { ThemeProvider } from '~/theme/theme-provider';

import { ProjectArView } from './project-ar-view';

/** AR uses the dark palette in either appearance. */
export function ArScreen(parameters: ViewParameters): ReactElement {
  const isFocused = useIsFocused();
  const { project, ...projectState } = useViewedProject(parameters);
  return (
    <ThemeProvider colorScheme="dark">
      {isFocused && <StatusBar style="light" />}
      <View testID="ar-screen" className="flex-1 overflow-hidden bg-background">
        {project ? (
          <ProjectArView project={project} parameters={parameters} />
        ) : (
          <UnavailableProject {...projectState} />
        )}
      </View>
    </ThemeProvider>
  );
}
