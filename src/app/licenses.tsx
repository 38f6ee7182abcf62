import type { ReactElement } from 'react';

import { LicensesScreen } from '~/components/info/licenses-screen';

export default function LicensesRoute(): ReactElement {
  return <LicensesScreen />;
}
