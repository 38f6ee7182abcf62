import type { ReactElement } from 'react';

import { InfoScreen } from '~/components/info/info-screen';

export default function InfoRoute(): ReactElement {
  return <InfoScreen />;
}
