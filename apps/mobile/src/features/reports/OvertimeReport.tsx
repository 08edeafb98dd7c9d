import { localDate } from '@timekeeping/rules';
import { router } from 'expo-router';
import type { Outlook, OutlookRequest } from '@/data/reports';
import { Button, EmptyState, Figure, type Measure, RankedBars, Row } from '@/ui';
import { Report } from './Report';
import { Totals } from './Totals';
import { useReportWords } from './useReportWords';

export function OvertimeReport({ people, request }: { people: Outlook[]; request: OutlookRequest }) {
  const words = useReportWords();
  const { t, format, duration } = words;
  if (people.length === 0) {
    return <EmptyState icon="success" title={t('overtime.none')} message={t('overtime.footnote')} />;
  }

  const soFar = duration(t('overtime.soFar'), (row: Outlook) => row.overtimeMin, 'overtime');
  const ahead = duration(t('overtime.ahead'), (row: Outlook) => row.plannedOvertimeMin, 'overtime', true);
  const series = [
    duration(t('overtime.regular'), (row: Outlook) => row.workedMin - row.overtimeMin, 'success'),
    soFar,
    duration(t('overtime.planned'), (row: Outlook) => row.plannedMin - row.plannedOvertimeMin, 'success', true),
    ahead,
  ];
  const startOf = ({ startsAt, timeZone }: Outlook) => {
    if (!startsAt) return '–';
    const at = Date.parse(startsAt);
    return `${format.weekday(localDate(at, timeZone))} ${format.time(at, timeZone)}`;
  };
  const starts: Measure<Outlook> = {
    label: t('overtime.starts'),
    value: ({ startsAt }) => (startsAt ? Date.parse(startsAt) : Number.MAX_SAFE_INTEGER),
    text: startOf,
  };
  const measures = [
    duration(t('common:hours.worked'), (row: Outlook) => row.workedMin),
    soFar,
    duration(t('overtime.planned'), (row: Outlook) => row.plannedMin),
    ahead,
    starts,
  ];

  const heading = people.filter(({ startsAt }) => startsAt);
  const [first] = heading;
  const told = (row: Outlook) => t('overtime.from', { time: ahead.text(row), start: startOf(row) });
  const { bars, footnote } = first
    ? words.leading<Outlook>(heading, words.people, { ...ahead, text: told })
    : words.leading<Outlook>(people, words.people, soFar);
  const total = ({ label, value }: Measure<Outlook>) => {
    const minutes = people.reduce((sum, row) => sum + value(row), 0);
    const count = people.filter((row) => value(row) > 0).length;
    const tone = minutes > 0 ? 'overtime' : undefined;
    return (
      <Figure label={label} value={format.duration(minutes)} tone={tone} detail={t('overtime.people', { count })} />
    );
  };

  return (
    <>
      <Totals>
        {total(ahead)}
        {total(soFar)}
      </Totals>
      <Report<Outlook>
        title={t('overtime.title')}
        finding={
          first
            ? t('overtime.first', { count: heading.length, name: first.name, start: startOf(first) })
            : t('overtime.noMore')
        }
        footnote={[t('overtime.footnote'), footnote].filter(Boolean).join(' ')}
        file={request}
        table={{
          ...words.people,
          rows: people,
          measures,
          onRowPress: (row) => router.push(`/team/${row.membershipId}`),
        }}
      >
        <RankedBars<Outlook> {...bars} series={series} unit={words.hours} />
      </Report>
      {first && (
        <Row>
          <Button icon="schedule" label={t('overtime.replan')} onPress={() => router.push('/schedule')} />
        </Row>
      )}
    </>
  );
}
