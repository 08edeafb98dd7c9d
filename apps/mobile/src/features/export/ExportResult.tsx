import { router } from 'expo-router';
import type { Export } from '@/data/exports';
import { useIsOnDevice } from '@/data/on-device';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Columns, Figure, ProgressBar, Readout, Row, Stack, Text } from '@/ui';
import { Notices } from './Notices';
import { ExportStatus, SaveButton, useCoverage } from './parts';

export function ExportResult({ file, onLeave }: { file: Export; onLeave: () => void }) {
  const { t } = useTranslation('export');
  const format = useFormat();
  const coverageOf = useCoverage();
  const place = useIsOnDevice() ? 'history' : 'inbox';
  const { status, dayCount, unresolvedDayCount } = file;

  function openFlags() {
    onLeave();
    router.push(`/${place}`);
  }

  return (
    <Stack>
      <Readout role="region" aria-label={t('result')}>
        <Row align="flex-start" aria-live="polite">
          <Stack grow gap={2}>
            <Text variant="heading">{format.dateRange(file.from, file.to)}</Text>
            <Text variant="small" tone="muted">
              {`${t(`format.${file.format}.name`)} · ${coverageOf(file)}`}
            </Text>
          </Stack>
          <ExportStatus file={file} />
        </Row>
        {status === 'ready' ? (
          <Columns minWidth={110}>
            {dayCount !== null && <Figure label={t('days')} value={format.number(dayCount)} />}
            <Figure
              label={t('unresolved')}
              value={format.number(unresolvedDayCount ?? 0)}
              tone={unresolvedDayCount ? 'caution' : undefined}
            />
          </Columns>
        ) : (
          <Text tone="muted">{t(`advice.${file.notices.length > 0 ? 'refused' : status}`)}</Text>
        )}
        {status === 'queued' && <ProgressBar value={file.percentDone / 100} label={t('progress')} />}
        <SaveButton primary file={file} />
      </Readout>
      <Notices file={file} onLeave={onLeave} />
      {dayCount === 0 && <Banner message={t('advice.empty')} />}
      {unresolvedDayCount ? (
        <Banner
          kind="caution"
          title={t('unresolvedDays', { count: unresolvedDayCount })}
          message={t('advice.unresolved')}
          action={{ label: t(`open.${place}`), onPress: openFlags }}
        />
      ) : null}
    </Stack>
  );
}
