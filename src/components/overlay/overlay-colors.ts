import type { TurbineRole } from '~/lib/scene/scene';
import { TURBINE_COLORS } from '~/lib/turbine-drawing/shape-paths';
import { PALETTES } from '~/theme/palettes';

/** Whatever lies over the landscape uses the dark palette, in either appearance. */
export const OVERLAY_PALETTE = PALETTES.dark;

export const PANEL_COLOR = `${OVERLAY_PALETTE.surface}F0`;

/** Identifies each role in labels, the mini-map and the list. */
export const ROLE_COLORS: Record<TurbineRole, string> = {
  viewed: OVERLAY_PALETTE['text-primary'],
  nearby: OVERLAY_PALETTE.warning,
  built: '#C9A7FF',
};

const NEARBY_TURBINE_COLORS = { body: '#FFD37A', shade: '#DFA53A', outline: '#4A3000' };

export function getTurbineColors(role: TurbineRole): typeof TURBINE_COLORS {
  return role === 'viewed' ? TURBINE_COLORS : NEARBY_TURBINE_COLORS;
}
