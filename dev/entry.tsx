// This import comes first: it removes its parameters from the URL before the router reads it.
import { isInsideFrame, simulator } from './preview/preview-simulator';
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { PreviewPage } from './panel/preview-page';
import { installFakeClock } from './preview/fake-clock';
import { PhoneScreen } from './preview/phone-screen';
import { requiresRestart } from './preview/preview-state';
import { applyTextScale } from './preview/text-scale';
import { createPreviewServices } from './services/preview-services';

const MIN_PANEL_WINDOW_WIDTH_PX = 820;

async function startApplication(): Promise<void> {
  installFakeClock(simulator);
  applyTextScale(simulator.device.getState().textScale);
  const services = await createPreviewServices(simulator);
  registerRootComponent(() => <PhoneScreen services={services} />);
}

if (!isInsideFrame) {
  simulator.device.subscribe((state, previousState) => {
    if (requiresRestart(state, previousState)) window.location.reload();
  });
}

// A wide window shows the panel, and loads this same page again in a phone-sized frame.
if (!isInsideFrame && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH_PX) {
  registerRootComponent(PreviewPage);
} else {
  void startApplication();
}
