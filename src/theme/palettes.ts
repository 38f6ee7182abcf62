import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type Palette = (typeof palettes)['light'];
export type ColorToken = keyof Palette;

export const PALETTES: Record<ColorScheme, Palette> = palettes;

/** Appends an alpha channel to a six-digit hexadecimal colour. */
export function withOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
