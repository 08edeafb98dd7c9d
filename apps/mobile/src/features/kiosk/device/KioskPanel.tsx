import { localDate, MINUTE } from '@timekeeping/rules';
import type { Kiosk } from '@/data/kiosk/use-kiosk';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Badge, Banner, Readout, Row, Stack, Text, Timer, useIsWide } from '@/ui';

/** The place, the time that a punch would get, and whether punches are getting through. */
export function KioskPanel({ kiosk }: { kiosk: Kiosk }) {
  const { t } = useTranslation('kiosk');
  const format = useFormat();
  const now = useNow(MINUTE);
  const wide = useIsWide();
  const { name, branchName, timeZone, offline, waiting, refused } = kiosk;
  const time = format.time(now, timeZone);
  return (
    <Readout gap={8} justify="space-between" style={wide && { width: '42%' }}>
      <Row gap={12}>
        <Stack grow gap={0}>
          <Text variant="heading" role="heading" aria-level={1}>
            {name}
          </Text>
          <Text tone="muted">{branchName}</Text>
        </Stack>
        {!wide && <Text variant="figure">{time}</Text>}
      </Row>
      {wide && (
        <Stack align="center" gap={8}>
          <Timer>{time}</Timer>
          <Text variant="heading" tone="muted">
            {format.date(localDate(now, timeZone), 'withYear')}
          </Text>
        </Stack>
      )}
      <Stack gap={8}>
        {refused > 0 && (
          <Banner
            kind="error"
            message={t('refused', { count: refused })}
            action={{ label: t('retry'), onPress: kiosk.retry }}
          />
        )}
        <Row wrap gap={4} style={{ minHeight: 24 }}>
          {offline && <Badge icon="offline" tone="caution" label={t('offline')} />}
          {waiting > 0 && <Badge icon="sync" tone="caution" label={t('waiting', { count: waiting })} />}
          {!offline && waiting + refused === 0 && <Badge icon="check" label={t('allSent')} />}
        </Row>
      </Stack>
    </Readout>
  );
}
