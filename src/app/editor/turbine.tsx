import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TurbineEditorScreen } from '~/components/editor/turbine-editor-screen';

export default function TurbineEditorRoute(): ReactElement {
  const { turbineId } = useLocalSearchParams<{ turbineId?: string }>();
  return <TurbineEditorScreen key={turbineId} turbineId={turbineId} />;
}
