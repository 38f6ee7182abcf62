import type { PreviewState } from '../preview/preview-state';

export interface Variant {
  /** Such as `dark-sv-360x640-large`. */
  name: string;
  state: Pick<PreviewState, 'colorScheme' | 'language' | 'screenSize' | 'textScale'>;
}

export const VARIANTS: Variant[] = (['light', 'dark'] as const).flatMap((colorScheme) =>
  (['en', 'sv'] as const).flatMap((language) =>
    (['393x852', '360x640'] as const).flatMap((screenSize) =>
      ([1, 1.3] as const).map((textScale) => ({
        name: `${colorScheme}-${language}-${screenSize}-${textScale === 1 ? 'normal' : 'large'}`,
        state: { colorScheme, language, screenSize, textScale },
      })),
    ),
  ),
);

/** The roomiest and the tightest variant, which between them have every value of every setting. */
export const DEFAULT_VARIANT_NAMES = ['light-en-393x852-normal', 'dark-sv-360x640-large'];
