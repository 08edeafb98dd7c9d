import { formatMinutes, type Minutes } from '@timekeeping/rules';

export type FigureKey = keyof Minutes;

/** Each figure's key under `hours` in the common words. */
export const FIGURE_NAMES = {
  workedMin: 'worked',
  regularMin: 'regular',
  overtimeMin: 'overtime',
  doubleTimeMin: 'doubleTime',
  breakMin: 'breaks',
} as const satisfies Record<FigureKey, string>;

/** The figures that worked time is the sum of. */
export const PAID_FIGURES = ['regularMin', 'overtimeMin', 'doubleTimeMin'] as const;

export const signedMinutes = (minutes: number) => `${minutes > 0 ? '+' : ''}${formatMinutes(minutes)}`;

export const toneOf = (figure: FigureKey, minutes: number) =>
  minutes !== 0 && (figure === 'overtimeMin' || figure === 'doubleTimeMin') ? ('overtime' as const) : undefined;

/** The figures that a total shows. Most places have no double time. */
export const totalFiguresOf = (totals: Minutes): FigureKey[] =>
  ['workedMin' as const, ...PAID_FIGURES].filter((figure) => figure !== 'doubleTimeMin' || totals[figure] !== 0);
