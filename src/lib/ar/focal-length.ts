/** Half the long side of the 4:3 frame that has the diagonal of 35 mm film. */
const HALF_FRAME_LONG_SIDE_MM = 17.31;
/** Main back cameras lie between about 23 and 33 mm. Some Android vendors report 0 or the true length. */
const MIN_FOCAL_LENGTH_MM = 20;
const MAX_FOCAL_LENGTH_MM = 40;

export function isPlausibleFocalLength(focalLength35Mm: unknown): focalLength35Mm is number {
  return (
    typeof focalLength35Mm === 'number' &&
    focalLength35Mm >= MIN_FOCAL_LENGTH_MM &&
    focalLength35Mm <= MAX_FOCAL_LENGTH_MM
  );
}

/** Returns the tangent of half the field of view across the long side of the uncropped frame. */
export function getTanHalfSensorFov(focalLength35Mm: number): number {
  return HALF_FRAME_LONG_SIDE_MM / focalLength35Mm;
}
