import { vars } from 'nativewind';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorScheme, type Palette, PALETTES } from './palettes';

const ColorSchemeContext = createContext<ColorScheme>('light');

function getRgbChannels(hexColor: string): string {
  return [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(' ');
}

function createColorVariables(palette: Palette): ViewStyle {
  const entries = Object.entries(palette).map(([token, color]) => [
    `--${token}`,
    getRgbChannels(color),
  ]);
  return vars(Object.fromEntries(entries));
}

const COLOR_VARIABLES: Record<ColorScheme, ViewStyle> = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

interface ThemeProviderProps {
  colorScheme: ColorScheme;
  /** The provider is a view, which fills its parent unless `style` says otherwise. */
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Sets the palette that colour classes and `usePalette` read within `children`. */
export function ThemeProvider({
  colorScheme,
  style = { flex: 1 },
  children,
}: ThemeProviderProps): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <View style={[COLOR_VARIABLES[colorScheme], style]}>{children}</View>
    </ColorSchemeContext>
  );
}

export function useActiveColorScheme(): ColorScheme {
  return use(ColorSchemeContext);
}

/** Returns the colours for what cannot take a class, such as icons, SVG and animated styles. */
export function usePalette(): Palette {
  return PALETTES[useActiveColorScheme()];
}
