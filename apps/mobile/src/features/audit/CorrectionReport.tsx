import { useAuditReport } from '@/data/audit';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Figure, QueryView, Row, Section } from '@/ui';
import { Totals } from '../reports/Totals';
import { DownloadButton } from './DownloadButton';
import { DatesFilter, lastDays, useTrailFilter } from './filters';
import { ManagerTable, WAYS } from './ManagerTable';
import { UnansweredTable } from './UnansweredTable';

export function CorrectionReport() {
  const { t } = useTranslation('audit');
  const format = useFormat();
  const { companyId, timeZone } = useWorkspace();
  const { from, to } = useTrailFilter();
  const period = from && to ? { from, to } : lastDays(30, timeZone);
  const range = { companyId, timeZone, ...period };
  const query = useAuditReport(range);
  const section = (part: 'managers' | 'unanswered') => ({
    title: t(`${part}.title`),
    description: t(`${part}.description`),
    action: <DownloadButton file={{ ...range, part }} of={t(`${part}.title`)} />,
  });

  return (
    <>
      <Row>
        <DatesFilter filter={period} required />
      </Row>
      <QueryView query={query}>
        {({ totals, managers, unanswered }) => {
          const sum = (field: keyof typeof totals.direct) => WAYS.reduce((all, way) => all + totals[way][field], 0);
          return (
            <>
              {(query.fetchStatus === 'paused' || query.failureCount > 0) && (
                <Banner kind="caution" icon="offline" message={t('offline')} />
              )}
              <Totals>
                <Figure label={t('totals.added')} value={format.duration(sum('addedMin'))} />
                <Figure
                  label={t('totals.removed')}
                  value={format.duration(sum('removedMin'))}
                  tone={sum('removedMin') > 0 ? 'caution' : undefined}
                />
                <Figure
                  label={t('totals.corrections')}
                  value={format.number(sum('count'))}
                  detail={t('totals.people', { count: totals.people })}
                />
                <Figure
                  label={t('totals.unanswered')}
                  value={format.number(unanswered.length)}
                  tone={unanswered.length > 0 ? 'caution' : undefined}
                />
              </Totals>
              <Section {...section('managers')}>
                <ManagerTable managers={managers} period={period} />
              </Section>
              <Section {...section('unanswered')}>
                <UnansweredTable requests={unanswered} />
              </Section>
            </>
          );
        }}
      </QueryView>
    </>
  );
}
