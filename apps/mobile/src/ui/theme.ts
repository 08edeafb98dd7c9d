import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { FORCED_COLORS } from './display';
import { useTextScale } from './text-scale';

const light = {
  ground: '#ECEEEA',
  face: '#FAFBF8',
  line: '#CDD2CB',
  /** The outline of a control, which needs a contrast of 3 where a hairline does not. */
  edge: '#7D878A',
  text: '#15191B',
  muted: '#515A5E',
  action: '#0A5A70',
  success: '#12693A',
  caution: '#855200',
  error: '#B0261B',
  overtime: '#83308F',
  /** Text on a solid tone. */
  onTone: '#FFFFFF',
};
export type Palette = typeof light;

const lit = {
  action: '#67D3EC',
  success: '#55DB8E',
  caution: '#FFBE47',
  error: '#FF8577',
  overtime: '#E59BF2',
  onTone: '#0B0E10',
};

export const palettes = {
  light,
  dark: {
    ...lit,
    ground: '#0B0E10',
    face: '#151A1D',
    line: '#2C353A',
    edge: '#626F75',
    text: '#EDF1EE',
    muted: '#9FABB0',
  },
  panel: {
    ...lit,
    ground: '#161B1E',
    face: '#222A2E',
    line: '#364147',
    edge: '#6F7D84',
    text: '#F2F5F1',
    muted: '#A5B1B6',
  },
} satisfies Record<string, Palette>;

export type Tone = 'text' | 'muted' | 'action' | 'success' | 'caution' | 'error' | 'overtime';

export const fonts = {
  regular: 'AtkinsonNext-Regular',
  strong: 'AtkinsonNext-SemiBold',
  bold: 'AtkinsonNext-Bold',
  mono: 'AtkinsonMono-Regular',
  monoStrong: 'AtkinsonMono-SemiBold',
};

export const typeScale = {
  timer: { fontSize: 60, lineHeight: 64, fontFamily: fonts.monoStrong },
  figure: { fontSize: 26, lineHeight: 32, fontFamily: fonts.monoStrong, letterSpacing: -0.5 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: fonts.bold, letterSpacing: -0.2 },
  heading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.bold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
  label: { fontSize: 12, lineHeight: 16, fontFamily: fonts.bold, letterSpacing: 0.8, textTransform: 'uppercase' },
} as const;

export const radius = { mark: 3, face: 6, panel: 10 };
export const size = { target: 44, row: 56, track: 72 };
export const SCRIM = 'rgba(6, 8, 9, 0.6)';

/** A `#RRGGBB` colour at some opacity. */
export function tint(color: string, opacity: number): string {
  return (
    color +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}

/** The solid colour that lies some share of the way from one `#RRGGBB` colour to another. */
export function mix(from: string, to: string, share: number): string {
  const channel = (color: string, at: number) => Number.parseInt(color.slice(at, at + 2), 16);
  const channels = [1, 3, 5].map((at) => Math.round(channel(from, at) * (1 - share) + channel(to, at) * share));
  return `#${channels.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Set by the graphite surfaces, so that whatever is placed on them takes the panel's colours. */
export const PaletteContext = createContext<Palette | null>(null);

/** `useColorScheme` would add a listener for each text and icon on screen. */
export const DarkContext = createContext(false);

export function useTheme(): { colors: Palette; dark: boolean } {
  const dark = use(DarkContext);
  const given = use(PaletteContext);
  // A contrast theme takes the panel's graphite away, and its pale lamps and icons would be lost.
  const kept = FORCED_COLORS && given === palettes.panel ? null : given;
  return { colors: kept ?? (dark ? palettes.dark : palettes.light), dark };
}

/** The window's width as text sees it: doubled text leaves half the room. */
export const useRoom = (): number => useWindowDimensions().width / useTextScale();

/** True where there is a sidebar, and lists become tables. */
export const useIsWide = (): boolean => useRoom() >= 768;

/** True where a list and its detail both fit beside the sidebar. */
export const useIsSplit = (): boolean => useRoom() >= 1024;
