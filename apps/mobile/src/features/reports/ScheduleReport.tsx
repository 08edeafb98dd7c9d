import type { Tally } from '@timekeeping/contract';
import type { Summary } from '@/data/reports';
import { Figure, RankedBars, WeekColumns } from '@/ui';
import { Report } from './Report';
import { Totals } from './Totals';
import { highestOf, type SummaryProps, shareOf, useReportWords } from './useReportWords';

type Week = Summary['weeks'][number];
type Team = Summary['teams'][number];

const gapOf = ({ workedMin, scheduledMin }: Tally) => workedMin - scheduledMin;
const distanceOf = (tally: Tally) => Math.abs(gapOf(tally));

export function ScheduleReport({ summary: { totals, weeks, teams }, request }: SummaryProps) {
  const words = useReportWords();
  const { t, format, duration } = words;
  const scheduled = duration(t('schedule.scheduled'), (row: Tally) => row.scheduledMin);
  const worked = duration(t('common:hours.worked'), (row: Tally) => row.workedMin, 'success', true);
  const gap = words.difference(t('schedule.difference'), gapOf, 'text');
  const measures = [scheduled, worked, gap];
  const plot = { series: [worked], target: scheduled, unit: words.hours };

  function findingOf<Row extends Tally>(rows: readonly Row[], nameOf: (row: Row) => string) {
    const furthest = highestOf(rows, distanceOf);
    if (gapOf(furthest) === 0) return t('schedule.exact');
    const told = { name: nameOf(furthest), time: format.duration(distanceOf(furthest)) };
    return t(gapOf(furthest) > 0 ? 'schedule.over' : 'schedule.under', told);
  }

  const finding = findingOf(weeks, ({ from }) => t('weekOf', { date: format.date(from, 'short') }));
  const ranked = [...teams].sort((a, b) => distanceOf(b) - distanceOf(a));
  const { bars, footnote } = words.leading<Team>(ranked, words.teams, gap);
  const share = words.percent(shareOf(totals.workedMin, totals.scheduledMin));
  return (
    <>
      <Totals>
        <Figure label={scheduled.label} value={scheduled.text(totals)} />
        <Figure
          label={worked.label}
          value={worked.text(totals)}
          detail={totals.scheduledMin > 0 ? t('schedule.share', { share }) : undefined}
        />
        <Figure label={gap.label} value={gap.text(totals)} />
      </Totals>
      <Report<Week>
        title={t('schedule.byWeek')}
        finding={finding}
        footnote={t('schedule.footnote')}
        file={{ ...request, report: 'schedule-by-week' }}
        table={{ ...words.weeks, rows: weeks, measures }}
      >
        <WeekColumns<Week>
          {...plot}
          rows={weeks}
          band={{ ...gap, tone: 'muted' }}
          description={t('schedule.described', { count: weeks.length, time: gap.text(totals), finding })}
        />
      </Report>
      <Report<Team>
        title={t('schedule.byTeam')}
        finding={findingOf(teams, words.teams.nameOf)}
        footnote={footnote}
        file={{ ...request, report: 'schedule-by-team' }}
        table={{ ...words.teams, rows: ranked, measures }}
      >
        <RankedBars<Team> {...plot} {...bars} />
      </Report>
    </>
  );
}
