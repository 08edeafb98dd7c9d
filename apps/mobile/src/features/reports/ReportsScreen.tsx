import { localDate, type Weekday } from '@timekeeping/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useCompany, weekStartAt } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { type OutlookRequest, refreshReports, type SummaryRequest, useOutlook, useSummary } from '@/data/reports';
import { useTranslation } from '@/i18n';
import { Banner, EmptyState, QueryView, Row, Screen, Select, Stack, Tabs, useIsWide } from '@/ui';
import { FILTER_SIZE, PlaceFilters } from '../schedule/PlaceFilters';
import { useRangeParam } from '../timesheets/useRangeParam';
import { HoursReport } from './HoursReport';
import { OvertimeReport } from './OvertimeReport';
import { PunctualityReport } from './PunctualityReport';
import { RangeChoice, rangesOn } from './RangeChoice';
import { ScheduleReport } from './ScheduleReport';

const VIEWS = ['hours', 'overtime', 'schedule', 'punctuality'] as const;
const OF_SUMMARY = { hours: HoursReport, schedule: ScheduleReport, punctuality: PunctualityReport };

export function ReportsScreen() {
  const { t } = useTranslation('reports');
  const { branchId } = useWorkspace();
  const company = useCompany();
  return (
    <Screen title={t('title')} onRefresh={refreshReports}>
      <QueryView query={company}>{(found) => <Reports weekStart={weekStartAt(found, branchId)} />}</QueryView>
    </Screen>
  );
}

/** The choices are in the address, so that a report can be bookmarked and sent on. */
function Reports({ weekStart }: { weekStart: Weekday }) {
  const { t } = useTranslation('reports');
  const { companyId, timeZone } = useWorkspace();
  const params = useLocalSearchParams<{ view?: string; branchId?: string; teamId?: string }>();
  const view = VIEWS.find((each) => each === params.view) ?? 'hours';
  const ranges = rangesOn(localDate(Date.now(), timeZone), weekStart);
  const period = useRangeParam() ?? ranges.eightWeeks;
  const wide = useIsWide();
  const views = {
    options: VIEWS.map((value) => ({ value, label: t(`view.${value}`) })),
    value: view,
    onChange: (chosen: typeof view) => router.setParams({ view: chosen }),
  };
  const place = { branchId: params.branchId || undefined, teamId: params.teamId || undefined };

  return (
    <>
      {wide && <Tabs {...views} />}
      <Row wrap>
        {/* Four tabs do not fit on a phone. */}
        {!wide && (
          <Stack style={FILTER_SIZE}>
            <Select hideLabel label={t('view.label')} {...views} />
          </Stack>
        )}
        {view !== 'overtime' && <RangeChoice ranges={ranges} period={period} />}
        <PlaceFilters
          inRow
          filter={place}
          onChange={({ branchId, teamId }) => router.setParams({ branchId, teamId })}
        />
      </Row>
      {view === 'overtime' ? (
        <ThisWeek request={{ companyId, ...place }} />
      ) : (
        <OverRange view={view} request={{ companyId, ...place, ...period }} />
      )}
    </>
  );
}

function Stale({ failureCount }: { failureCount: number }) {
  const { t } = useTranslation('timesheets');
  return failureCount > 0 && <Banner kind="caution" icon="offline" message={t('stale')} />;
}

function OverRange({ view, request }: { view: keyof typeof OF_SUMMARY; request: SummaryRequest }) {
  const { t } = useTranslation('reports');
  const query = useSummary(request);
  const Report = OF_SUMMARY[view];
  return (
    <QueryView query={query}>
      {(summary) => {
        const { onTime, late, absent } = summary.totals;
        if (summary.people.length === 0) {
          return <EmptyState icon="chart" title={t('empty.title')} message={t('empty.message')} />;
        }
        if (view !== 'hours' && onTime + late + absent === 0) {
          return <EmptyState icon="schedule" title={t('noShifts.title')} message={t('noShifts.message')} />;
        }
        return (
          <>
            <Stale failureCount={query.failureCount} />
            <Report summary={summary} request={request} />
          </>
        );
      }}
    </QueryView>
  );
}

function ThisWeek({ request }: { request: OutlookRequest }) {
  const query = useOutlook(request);
  return (
    <QueryView query={query}>
      {({ people }) => (
        <>
          <Stale failureCount={query.failureCount} />
          <OvertimeReport people={people} request={request} />
        </>
      )}
    </QueryView>
  );
}
