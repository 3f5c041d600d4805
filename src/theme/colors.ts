import { vars } from 'nativewind';
import { createContext, use } from 'react';
import palettes from './palettes.json';

export type ColorScheme = keyof typeof palettes;
export type Palette = typeof palettes.light;
export type ColorName = keyof Palette;

const TINT_OPACITY = 0.13;

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** For props that take no class, such as SVG paints. */
export function useColors(): Palette {
  return palettes[use(ColorSchemeContext)];
}

function getChannels(hexColor: string): number[] {
  return [1, 3, 5].map(offset =>
    parseInt(hexColor.slice(offset, offset + 2), 16),
  );
}

/** Returns the background of a badge or tile whose content has `hexColor`. */
export function getTint(hexColor: string, opacity = TINT_OPACITY): string {
  return `rgba(${getChannels(hexColor).join(', ')}, ${opacity})`;
}

function buildVariables(palette: Palette): ReturnType<typeof vars> {
  return vars(
    Object.fromEntries(
      Object.entries(palette).map(([name, hexColor]) => [
        `--color-${name}`,
        getChannels(hexColor).join(' '),
      ]),
    ),
  );
}

/** The style that gives the semantic colour classes their values within a view. */
export const COLOR_VARIABLES = {
  light: buildVariables(palettes.light),
  dark: buildVariables(palettes.dark),
};
