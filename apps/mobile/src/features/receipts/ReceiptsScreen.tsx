import { localDate } from '@timekeeping/rules';
import { Redirect } from 'expo-router';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { checkReceipts, useReceiptCount, useReceiptReport } from '@/data/receipts';
import { useFormat, useTranslation } from '@/i18n';
import { alarmsIn } from '@/receipts/report';
import { Banner, Button, Columns, Face, Figure, QueryView, Readout, Screen, Section, Text, useAttempt } from '@/ui';
import { EvidenceRows } from './EvidenceRows';
import { ProblemList } from './ProblemList';

export const ReceiptsScreen = () => (useIsOnDevice() ? <Redirect href="/history" /> : <Receipts />);

function Receipts() {
  const { t } = useTranslation('receipts');
  const format = useFormat();
  const { companyId, timeZone } = useWorkspace();
  const report = useReceiptReport();
  const count = useReceiptCount();
  const checking = useAttempt();
  const { checkedAt, problems, unlinked } = report;
  const alarms = alarmsIn(report);
  const awaited = problems.length - alarms.length;

  function verdict(kept: number): string {
    if (alarms.length > 0) return t('alarm.title', { count: alarms.length });
    if (kept === 0) return t('verdict.none');
    return t(checkedAt === null || awaited > 0 ? 'verdict.unchecked' : 'verdict.agree');
  }

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} back="/history" width="medium">
      <QueryView query={count}>
        {(kept) => (
          <Readout>
            <Text variant="heading" role="status" tone={alarms.length > 0 ? 'error' : undefined}>
              {verdict(kept)}
            </Text>
            <Columns minWidth={120}>
              <Figure label={t('kept')} value={format.number(kept)} />
              <Figure
                label={t('checked')}
                value={checkedAt === null ? '–' : format.time(checkedAt, timeZone)}
                detail={checkedAt === null ? t('never') : format.date(localDate(checkedAt, timeZone))}
              />
            </Columns>
            <Button
              icon="sync"
              label={t('checkNow')}
              busy={checking.busy}
              onPress={() => checking.run(() => checkReceipts('now'))}
              style={{ alignSelf: 'flex-start' }}
            />
          </Readout>
        )}
      </QueryView>
      {checking.failure && <Banner kind="caution" title={t('notChecked')} message={checking.failure} />}
      {awaited > 0 && <Banner message={t('awaited', { count: awaited })} />}
      {unlinked.length > 0 && <Banner message={t('unlinked')} />}
      {alarms.length > 0 && (
        <>
          <Section title={t('problems.title')}>
            <ProblemList problems={alarms} />
          </Section>
          <Section title={t('advice.title')}>
            <Face>
              {(['save', 'ask', 'show'] as const).map((step, index) => (
                <Text key={step}>{`${format.number(index + 1)}. ${t(`advice.${step}`)}`}</Text>
              ))}
            </Face>
          </Section>
        </>
      )}
      <Section title={t('copies')} description={t('copiesWhy')}>
        <EvidenceRows activeCompanyId={companyId} />
      </Section>
    </Screen>
  );
}
