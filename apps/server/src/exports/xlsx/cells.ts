import { DAY, type LocalDate, type LocalTime, MINUTE } from '@timekeeping/rules';

/** A cell's style is its place here. 49 is the built-in format for text. */
export const STYLES = {
  plain: { format: 0 },
  text: { format: 49 },
  indented: { format: 49, align: 'left', indent: 1 },
  indentedHeading: { format: 0, bold: true, align: 'left', indent: 1 },
  heading: { format: 0, bold: true },
  figureHeading: { format: 0, bold: true, align: 'right' },
  date: { format: 164, code: 'yyyy\\-mm\\-dd', align: 'left' },
  time: { format: 165, code: 'hh:mm' },
  duration: { format: 166, code: '[h]:mm' },
  total: { format: 166, bold: true },
  // Excel shows a negative duration as #####. The value stays true, so sums hold, and is shown as a number of days.
  belowZero: { format: 167, code: '[h]:mm;\\-0.000\\ &quot;{{daysUnit}}&quot;' },
} satisfies Record<string, CellStyle>;

export interface CellStyle {
  format: number;
  code?: string;
  bold?: boolean;
  align?: string;
  indent?: number;
}
export type Style = keyof typeof STYLES;

/** A cell's XML from just after its reference, or null for an empty one. */
export type Cell = string | null;

const STYLE_NAMES = Object.keys(STYLES);
const EPOCH = Date.UTC(1899, 11, 30);

// What XML cannot hold, and text that looks like the format's own escape for it.
const NEEDS_CODE = /(?![\t\n])[\p{Cc}\uFFFE\uFFFF]|_(?=x[\da-f]{4}_)/giu;

const escaped = (value: string) =>
  value
    .replace(NEEDS_CODE, (character) => `_x${character.charCodeAt(0).toString(16).padStart(4, '0')}_`)
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');

/** Never a formula or a number, whatever it looks like. */
export const text = (value: string | null, style: Style = 'text'): Cell =>
  value
    ? ` s="${STYLE_NAMES.indexOf(style)}" t="inlineStr"><is><t xml:space="preserve">${escaped(value)}</t></is>`
    : null;

const days = (ms: number, style: Style): Cell => ` s="${STYLE_NAMES.indexOf(style)}"><v>${ms / DAY}</v>`;

export const date = (value: LocalDate): Cell => days(Date.parse(value) - EPOCH, 'date');
/** Shows the time and holds its date too, so that a night's end comes after its start. */
export const time = (on: LocalDate, at: LocalTime): Cell => days(Date.parse(`${on}T${at}Z`) - EPOCH, 'time');
export const duration = (minutes: number, style: Style = 'duration'): Cell =>
  days(minutes * MINUTE, minutes < 0 ? 'belowZero' : style);
