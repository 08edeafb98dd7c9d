import type { Summary } from '@/data/reports';
import { Columns, Figure, type Naming, RankedBars, WeekColumns } from '@/ui';
import { signedMinutes } from '../explain/figures';
import { Report } from './Report';
import { Totals } from './Totals';
import { highestOf, type SummaryProps, shareOf, useReportWords } from './useReportWords';

type Job = Summary['jobs'][number];
type Hours = Pick<Job, 'workedMin' | 'regularMin' | 'overtimeMin' | 'doubleTimeMin'>;

const extraOf = ({ overtimeMin, doubleTimeMin }: Hours) => overtimeMin + doubleTimeMin;

export function HoursReport({ summary: { totals, weeks, teams, jobs }, request }: SummaryProps) {
  const words = useReportWords();
  const { t, format, duration, percent } = words;
  const worked = duration(t('common:hours.worked'), (row: Hours) => row.workedMin);
  const doubleTime = duration(t('common:hours.doubleTime'), (row: Hours) => row.doubleTimeMin, 'text');
  const series = [
    duration(t('common:hours.regular'), (row: Hours) => row.regularMin, 'success', true),
    duration(t('common:hours.overtime'), (row: Hours) => row.overtimeMin, 'overtime'),
    ...(weeks.some((week) => week.doubleTimeMin !== 0) ? [doubleTime] : []),
  ];
  const measures = [worked, ...series];
  const extra = duration(t(series.includes(doubleTime) ? 'hours.extra' : 'common:hours.overtime'), extraOf, 'overtime');
  const plot = { series, unit: words.hours };

  function findingOf<Row extends Hours>(rows: readonly Row[], nameOf: (row: Row) => string) {
    const most = highestOf(rows, extraOf);
    if (extraOf(most) <= 0) return t('hours.noOvertime');
    const share = percent(shareOf(extraOf(most), most.workedMin));
    return t('hours.most', { name: nameOf(most), time: format.duration(extraOf(most)), share });
  }

  /** `rest` is left out of the chart, where it would dwarf the others. */
  function ranked<Row extends Hours>(
    by: 'team' | 'job',
    rows: Row[],
    naming: Naming<Row> & { subject: string },
    rest?: Row,
  ) {
    const drawn = rows.filter((row) => row !== rest);
    const { bars, footnote } = words.leading<Row>(drawn, naming, worked);
    return (
      <Report<Row>
        title={t(`hours.by.${by}`)}
        finding={findingOf(drawn, naming.nameOf)}
        footnote={[footnote, rest && t('hours.rest', { time: worked.text(rest) })].filter(Boolean).join(' ')}
        file={{ ...request, report: `hours-by-${by}` }}
        table={{ ...naming, rows, measures }}
      >
        <RankedBars<Row> {...plot} {...bars} aside={extra} />
      </Report>
    );
  }

  const jobNaming = {
    subject: t('job'),
    keyOf: ({ jobId }: Job) => jobId ?? '',
    nameOf: ({ name }: Job) => name ?? t('noJob'),
  };
  const finding = findingOf(weeks, ({ from }) => t('weekOf', { date: format.date(from, 'short') }));
  return (
    <>
      <Totals>
        <Figure
          label={worked.label}
          value={worked.text(totals)}
          detail={totals.adjustedMin ? t('hours.adjusted', { time: signedMinutes(totals.adjustedMin) }) : undefined}
        />
        {series.map(({ label, value, text, tone }) => (
          <Figure
            key={label}
            label={label}
            value={text(totals)}
            tone={tone === 'overtime' && value(totals) > 0 ? tone : undefined}
            detail={percent(shareOf(value(totals), totals.workedMin))}
          />
        ))}
      </Totals>
      <Report<(typeof weeks)[number]>
        title={t('hours.by.week')}
        finding={finding}
        footnote={t('partWeeks')}
        file={{ ...request, report: 'hours-by-week' }}
        table={{ ...words.weeks, rows: weeks, measures }}
      >
        <WeekColumns<(typeof weeks)[number]>
          {...plot}
          rows={weeks}
          band={extra}
          description={t('hours.described', { count: weeks.length, time: worked.text(totals), finding })}
        />
      </Report>
      <Columns minWidth={420} gap={16}>
        {ranked('team', teams, words.teams)}
        {jobs.length > 0 &&
          ranked(
            'job',
            jobs,
            jobNaming,
            jobs.find(({ jobId }) => jobId === null),
          )}
      </Columns>
    </>
  );
}
