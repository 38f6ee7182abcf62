/** The direction of the back camera. */
export interface CameraOrientation {
  /** Clockwise from true north, in [0, 360). */
  headingDeg: number;
  /** Positive above the horizon. */
  pitchDeg: number;
  /** Positive when the user turns the phone clockwise. */
  rollDeg: number;
}
