import { type ReactElement, useState } from 'react';

import { getNextTurbineSize } from '~/lib/editor/layout-edits';
import { getAlternative, type Project } from '~/lib/projects/project';

import { DraftMissingScreen } from './draft-missing-screen';
import { useDraftStore } from './draft-provider';
import { TurbineForm, type TurbineFormProps } from './turbine-form';

function getFormProps(project: Project, turbineId?: string): TurbineFormProps | null {
  const { name: alternativeName, turbines } = getAlternative(project);
  if (!turbineId) {
    const turbineCount = turbines.length + 1;
    return {
      alternativeName,
      initialTurbine: getNextTurbineSize(project),
      turbineNumber: turbineCount,
      turbineCount,
    };
  }
  const index = turbines.findIndex(({ id }) => id === turbineId);
  const initialTurbine = turbines[index];
  if (!initialTurbine) return null;
  return {
    alternativeName,
    turbineId,
    initialTurbine,
    turbineNumber: index + 1,
    turbineCount: turbines.length,
  };
}

/** Edits a turbine of the draft's active alternative, or adds one when `turbineId` is absent. */
export function TurbineEditorScreen({ turbineId }: { turbineId?: string }): ReactElement {
  const store = useDraftStore();
  // Read once, so that the screen stays as it is while it slides away after Save or Delete.
  const [formProps] = useState(() => {
    const { project } = store.getState();
    return project && getFormProps(project, turbineId);
  });
  return formProps ? <TurbineForm {...formProps} /> : <DraftMissingScreen />;
}
