import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { Application } from './application';
import { createNativeServices } from './native/create-native-services';

const services = createNativeServices();

function PhoneApplication(): ReactElement {
  return <Application services={services} />;
}

registerRootComponent(PhoneApplication);
