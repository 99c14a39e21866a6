import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

const dark = {
  scheme: 'dark' as 'dark' | 'light',
  ground: '#0B101C',
  card: '#151C2E',
  raised: '#222B45',
  line: '#28324D',
  bar: '#101729',
  scrim: '#03060DB8',
  text: '#F3F6FC',
  quiet: '#93A0B8',
  accent: '#FF8A3D',
  good: '#3DD68C',
  bad: '#FF6369',
  caution: '#F5C451',
  ultra: '#B9A5FF',
  /** Accent, good, bad and caution as fills, under `onFill` text, are the same in both themes. */
  fill: { accent: '#FF8A3D', good: '#3DD68C', bad: '#FF6369', caution: '#F5C451' },
  onFill: '#160B02',
  court: {
    near: '#53331B',
    far: '#2E1E12',
    paint: '#FF8A3D2B',
    line: '#F3D9BC52',
    plate: '#0B101C',
  },
};

export type Theme = typeof dark;

const light: Theme = {
  ...dark,
  scheme: 'light',
  ground: '#F2F4F9',
  card: '#FFFFFF',
  raised: '#E7EBF3',
  line: '#DDE2EC',
  bar: '#FFFFFF',
  scrim: '#0B101C73',
  text: '#101728',
  quiet: '#525E78',
  accent: '#A84000',
  good: '#086B3F',
  bad: '#B71F2A',
  caution: '#795400',
  ultra: '#5B3CC9',
  court: {
    near: '#F0CF9F',
    far: '#E2B479',
    paint: '#E0621233',
    line: '#FFFFFFD9',
    plate: '#FFFFFF',
  },
};

export const themes = { dark, light };

export type Tone = 'text' | 'quiet' | 'accent' | 'good' | 'bad' | 'caution' | 'ultra' | 'onFill';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, round: 999 } as const;
export const font = {
  regular: 'Inter_400Regular',
  medium: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** The most that the system's text size enlarges text: in content, and in bars and controls. */
export const MAX_FONT_SCALE = { content: 1.6, control: 1.2 } as const;

/** The least size of anything that can be tapped. */
export const TARGET = 44;
/** A wider window centres the app at this width. */
export const PHONE_WIDTH = 480;

/** A six-digit colour at an opacity from 0 to 1. */
export const faded = (color: string, opacity: number): string =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

export const ThemeContext = createContext(dark);

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook that gives these styles in the current theme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  describe: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetFor = (theme: Theme): Styles =>
    (sheets[theme.scheme] ??= StyleSheet.create(describe(theme)));
  return function useStyles() {
    return sheetFor(useTheme());
  };
}
