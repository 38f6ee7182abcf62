import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { MAX_FONT_SCALE } from '~/theme/fonts';
import type { ColorToken } from '~/theme/palettes';
import { usePalette } from '~/theme/theme-provider';

const VARIANT_CLASSES = {
  hero: 'font-display-strong text-hero',
  title: 'font-display-strong text-title',
  figure: 'font-display-strong text-figure',
  heading: 'font-display-strong text-heading',
  /** Short figures and names on panels over the map and the camera. */
  compact: 'font-display-strong text-button',
  button: 'font-display text-button uppercase tracking-[1px]',
  label: 'font-display text-label uppercase tracking-[1px]',
  overline: 'font-display text-label uppercase tracking-[2.5px]',
  tab: 'font-display text-[11px] uppercase leading-[15px]',
  body: 'font-body text-body',
  strong: 'font-body-strong text-body',
  caption: 'font-body text-caption',
  /** Badges and notes that must cover little of the camera's view. */
  fine: 'font-body text-label',
};

export interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorToken;
}

/** The app's text. Set the font with `variant` and the colour with `color`, not with classes. */
export function Typography({
  variant = 'body',
  color = 'text-primary',
  className,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(VARIANT_CLASSES[variant], className)}
      style={[{ color: palette[color] }, style]}
      {...textProps}
    />
  );
}
