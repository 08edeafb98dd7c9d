import type { Tally } from '@timekeeping/contract';
import { router } from 'expo-router';
import type { Summary } from '@/data/reports';
import { Figure, RankedBars, WeekColumns } from '@/ui';
import { Report } from './Report';
import { Totals } from './Totals';
import { highestOf, type SummaryProps, shareOf, useReportWords } from './useReportWords';

type Week = Summary['weeks'][number];
type Person = Summary['people'][number];

const missedOf = ({ late, absent }: Tally) => late + absent;
const dueOf = (tally: Tally) => tally.onTime + missedOf(tally);

export function PunctualityReport({ summary: { totals, weeks, people }, request }: SummaryProps) {
  const words = useReportWords();
  const { t, format, count, percent } = words;
  const onTime = count(t('punctuality.onTime'), (row: Tally) => row.onTime);
  const late = count(t('punctuality.late'), (row: Tally) => row.late, 'caution', true);
  const absent = count(t('punctuality.absent'), (row: Tally) => row.absent, 'error');
  const rate = words.share(t('punctuality.rate'), (row: Tally) => shareOf(row.onTime, dueOf(row)), 'text');
  const measures = [onTime, late, absent, { ...rate, text: (row: Tally) => (dueOf(row) > 0 ? rate.text(row) : '–') }];
  // Shares, so that a short week can be compared with a full one. The key still reads out days.
  const shares = [absent, late].map((measure) => ({
    ...measure,
    value: (row: Tally) => shareOf(measure.value(row), dueOf(row)),
  }));

  const worst = highestOf(weeks, (week) => shareOf(missedOf(week), dueOf(week)));
  const finding =
    missedOf(totals) === 0
      ? t('punctuality.perfect')
      : t('punctuality.worst', { date: format.date(worst.from, 'short'), share: rate.text(worst) });
  const due = people.filter((person) => dueOf(person) > 0).sort((a, b) => missedOf(b) - missedOf(a));
  const missing = due.filter((person) => missedOf(person) > 0);
  const ofDays = (row: Tally) => t('punctuality.ofDays', { missed: missedOf(row), count: dueOf(row) });
  const note = { label: t('punctuality.missed'), value: missedOf, text: ofDays };
  const { bars, footnote } = words.leading<Person>(missing, words.people, note);
  const open = ({ membershipId }: Person) =>
    router.push(`/timesheet/${membershipId}?from=${request.from}&to=${request.to}`);

  return (
    <>
      <Totals>
        {[onTime, late, absent].map(({ label, value, tone }) => (
          <Figure
            key={label}
            label={label}
            value={percent(shareOf(value(totals), dueOf(totals)))}
            tone={value(totals) > 0 ? tone : undefined}
            detail={t('punctuality.days', { count: value(totals), value: format.number(value(totals)) })}
          />
        ))}
      </Totals>
      <Report<Week>
        title={t('punctuality.byWeek')}
        finding={finding}
        footnote={t('punctuality.footnote')}
        file={{ ...request, report: 'punctuality-by-week' }}
        table={{ ...words.weeks, rows: weeks, measures }}
      >
        <WeekColumns<Week>
          rows={weeks}
          series={shares}
          unit={{ per: 1, text: percent }}
          note={words.share('', (row: Tally) => Math.round(shareOf(missedOf(row), dueOf(row))), 'text')}
          description={t('punctuality.described', { count: weeks.length, share: rate.text(totals), finding })}
        />
      </Report>
      <Report<Person>
        title={t('punctuality.byPerson')}
        finding={t('punctuality.always', { count: due.length - missing.length, all: due.length })}
        footnote={footnote}
        file={{ ...request, report: 'punctuality-by-person' }}
        table={{ ...words.people, rows: due, measures, onRowPress: open }}
      >
        {missing.length > 0 && (
          <RankedBars<Person> {...bars} series={[absent, late]} unit={{ per: 1, text: format.number }} />
        )}
      </Report>
    </>
  );
}
