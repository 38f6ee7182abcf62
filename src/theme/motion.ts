/** For sheets, tabs and segments. Reanimated skips it when the phone asks for reduced motion. */
export const INTERFACE_SPRING = { stiffness: 440, damping: 36, mass: 0.8 };
