import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { Application } from './application';
import { createNativeServices } from './native/create-native-services';

// The application hides the splash screen once its fonts and its database are ready.
void preventAutoHideAsync();

const services = createNativeServices();

function PhoneApplication(): ReactElement {
  return <Application services={services} />;
}

registerRootComponent(PhoneApplication);
