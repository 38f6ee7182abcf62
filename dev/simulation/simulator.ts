import type { ActivityStore } from './device-activity';
import type { DeviceStore } from './device-state';

/** The input and the output of every fake service, in the preview and in Jest. */
export interface Simulator {
  device: DeviceStore;
  activity: ActivityStore;
}
