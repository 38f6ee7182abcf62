import { getModelDeclinationDeg } from '~/lib/orientation/declination';
import type { MotionService } from '~/services/sensors';

import { toDeviceRotation } from '../sensors/device-rotation';
import { trackResource } from './device-activity';
import { watchDeviceValue } from './device-state';
import type { Simulator } from './simulator';

const SAMPLE_INTERVAL_MS = 16;

/** A sequence that covers [-1, 1) evenly and is the same in every run. */
function getNoise(sampleIndex: number): number {
  return 2 * ((sampleIndex * Math.SQRT2) % 1) - 1;
}

/** Reports the simulated orientation as raw `DeviceMotion` angles, from magnetic north. */
export function createFakeMotion({ device, activity }: Simulator): MotionService {
  const northAxis = device.getState().platform === 'ios' ? 'x' : 'y';
  return {
    northAxis,
    isAvailable: async () => device.getState().motion !== 'missing',
    watchRotation(onRotation) {
      let sampleIndex = 0;
      let declinationDeg = getModelDeclinationDeg(device.getState().position, Date.now());
      const unsubscribe = watchDeviceValue(device, 'position', (position) => {
        declinationDeg = getModelDeclinationDeg(position, Date.now());
      });

      const sampleTimer = setInterval(() => {
        const state = device.getState();
        if (state.motion !== 'available' || !state.isForeground) return;
        const headingErrorDeg =
          state.compassErrorDeg + state.sensorNoiseDeg * getNoise(++sampleIndex);
        const pitchErrorDeg = state.pitchErrorDeg + state.sensorNoiseDeg * getNoise(++sampleIndex);
        const measuredOrientation = {
          headingDeg: state.headingDeg - declinationDeg + headingErrorDeg,
          pitchDeg: state.pitchDeg + pitchErrorDeg,
          rollDeg: state.rollDeg,
        };
        onRotation(toDeviceRotation(measuredOrientation, northAxis));
      }, SAMPLE_INTERVAL_MS);

      return trackResource(activity, 'rotation', () => {
        clearInterval(sampleTimer);
        unsubscribe();
      });
    },
  };
}
