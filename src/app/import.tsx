import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ImportScreen } from '~/components/import/import-screen';

export default function ImportRoute(): ReactElement {
  const { target } = useLocalSearchParams<{ target?: string }>();
  return <ImportScreen target={target === 'alternative' ? 'alternative' : 'project'} />;
}
