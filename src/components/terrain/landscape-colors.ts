/** A clear day in both themes, so that the turbines look as they do over the camera's picture. */
export const SKY_COLORS = ['#3573AC', '#4F8FC0', '#76A9D0', '#9FC4DC', '#CBDFE4'] as const;
export const SKY_COLOR_LOCATIONS = [0, 0.35, 0.7, 0.9, 1] as const;

/** One for each of `RIDGE_DISTANCES_M`: meadow green nearby, fading into blue haze. */
export const RIDGE_COLORS = [
  '#5B7C3D',
  '#61823F',
  '#6D8C46',
  '#72914E',
  '#5F8450',
  '#48704F',
  '#3B6550',
  '#456F5F',
  '#557D73',
  '#688D89',
  '#7D9E9F',
  '#92AFB4',
  '#A4BEC6',
  '#B4CAD3',
] as const;

/** Grey, so that a plain without terrain is not taken for flat country. */
export const PLAIN_COLORS = ['#93A39F', '#56645F'] as const;

/** Darkens the ground towards the viewer's feet. */
export const FOREGROUND_SHADE_COLORS = ['#12240C00', '#12240C8C'] as const;
