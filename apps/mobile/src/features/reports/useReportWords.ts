import type { Period } from '@timekeeping/rules';
import type { Summary, SummaryRequest } from '@/data/reports';
import { useFormat, useTranslation } from '@/i18n';
import type { Measure, Naming, Tone } from '@/ui';
import { signedMinutes } from '../explain/figures';

export interface SummaryProps {
  summary: Summary;
  request: SummaryRequest;
}

type Team = Summary['teams'][number];
type Person = Pick<Summary['people'][number], 'membershipId' | 'name' | 'teamName' | 'branchName'>;

/** More bars than this are better read as a table. */
const MOST_BARS = 10;

export const shareOf = (part: number, whole: number): number => (whole > 0 ? (100 * part) / whole : 0);

export const highestOf = <Row>(rows: readonly Row[], value: (row: Row) => number): Row =>
  rows.reduce((best, row) => (value(row) > value(best) ? row : best));

/** The names, units and figures that the reports share. */
export function useReportWords() {
  const { t } = useTranslation(['reports', 'common']);
  const format = useFormat();
  const percent = (share: number) => t('unit.percent', { value: format.number(share) });
  const measure =
    (write: (value: number) => string) =>
    <Row>(label: string, value: (row: Row) => number, tone?: Tone, hollow?: boolean): Measure<Row> => ({
      label,
      value,
      text: (row) => write(value(row)),
      tone,
      hollow,
    });
  return {
    t,
    format,
    percent,
    duration: measure(format.duration),
    difference: measure(signedMinutes),
    count: measure(format.number),
    share: measure(percent),
    hours: { per: 60, text: (hours: number) => t('unit.hours', { value: format.number(hours) }) },
    weeks: {
      subject: t('week'),
      keyOf: ({ from }: Period) => from,
      nameOf: ({ from, to }: Period) => format.dateRange(from, to),
    },
    teams: {
      subject: t('common:word.team'),
      keyOf: ({ teamId, branchId }: Team) => teamId ?? branchId,
      nameOf: ({ teamName }: Team) => teamName ?? t('noTeam'),
      detailOf: ({ branchName }: Team) => branchName,
    },
    people: {
      subject: t('common:word.person'),
      keyOf: ({ membershipId }: Person) => membershipId,
      nameOf: ({ name }: Person) => name,
      detailOf: ({ teamName, branchName }: Person) => teamName ?? branchName,
    },

    /** The first rows as bars, with the words for them and for what was left out. */
    leading<Row>(all: readonly Row[], naming: Naming<Row>, note: Measure<Row>) {
      const rows = all.slice(0, MOST_BARS);
      const description = rows.map((row) => `${naming.nameOf(row)}: ${note.text(row)}`).join('; ');
      const footnote = all.length > rows.length ? t('firstOf', { shown: rows.length, all: all.length }) : undefined;
      return { bars: { ...naming, rows, note, description: `${note.label}. ${description}` }, footnote };
    },
  };
}
