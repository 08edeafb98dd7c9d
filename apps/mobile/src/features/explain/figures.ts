import { formatMinutes, type Minutes, PREMIUMS } from '@timekeeping/rules';

export type FigureKey = keyof Minutes;

/** Each figure's key under `hours` in the common words. */
export const FIGURE_NAMES = {
  workedMin: 'worked',
  regularMin: 'regular',
  overtimeMin: 'overtime',
  doubleTimeMin: 'doubleTime',
  breakMin: 'breaks',
  nightMin: 'night',
  sundayMin: 'sunday',
  holidayMin: 'holiday',
} as const satisfies Record<FigureKey, string>;

/** The figures that worked time is the sum of. */
export const PAID_FIGURES = ['regularMin', 'overtimeMin', 'doubleTimeMin'] as const;

export const PREMIUM_FIGURES: FigureKey[] = Object.values(PREMIUMS);

export const signedMinutes = (minutes: number) => `${minutes > 0 ? '+' : ''}${formatMinutes(minutes)}`;

export const toneOf = (figure: FigureKey, minutes: number) =>
  minutes !== 0 && (figure === 'overtimeMin' || figure === 'doubleTimeMin') ? ('overtime' as const) : undefined;

/** The figures that a total shows. Most have no double time and no premium time. */
export const totalFiguresOf = (totals: Minutes): FigureKey[] => [
  'workedMin',
  'regularMin',
  'overtimeMin',
  ...['doubleTimeMin' as const, ...PREMIUM_FIGURES].filter((figure) => totals[figure] !== 0),
];
