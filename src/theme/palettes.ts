import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)['light'];
export type ColorToken = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = palettes;
