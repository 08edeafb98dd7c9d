import { localDate, localTime, MINUTE } from '@timekeeping/rules';
import type { Kiosk } from '@/data/kiosk/use-kiosk';
import { Bezel } from '@/features/auth/Dial';
import { LanguageButton } from '@/features/settings/LanguageChoice';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Badge, Banner, Readout, Row, Stack, Text, Timer, useIsSplit, useIsWide } from '@/ui';

/** The place, the time that a punch would get, and whether punches are getting through. */
export function KioskPanel({ kiosk }: { kiosk: Kiosk }) {
  const { t } = useTranslation('kiosk');
  const format = useFormat();
  const now = useNow(MINUTE);
  const wide = useIsWide();
  const roomy = useIsSplit();
  const { name, branchName, timeZone, offline, waiting, refused } = kiosk;
  const time = format.time(now, timeZone);
  return (
    <Readout gap={0} justify="space-between" style={wide ? { width: '42%' } : { paddingTop: 20, paddingBottom: 8 }}>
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
        <Stack align="center" gap={24}>
          <Stack align="center" justify="center">
            {roomy && <Bezel minute={Number(localTime(now, timeZone).slice(3))} />}
            <Stack style={roomy && { position: 'absolute' }}>
              <Timer>{time}</Timer>
            </Stack>
          </Stack>
          <Text variant="heading" tone="muted" align="center">
            {format.date(localDate(now, timeZone), 'long')}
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
        {/* As high as two badges, so that the keypad below never moves under a finger. */}
        <Row style={{ minHeight: 48 }}>
          <Stack grow gap={4}>
            {offline && <Badge icon="offline" tone="caution" label={t('offline')} />}
            {waiting > 0 && <Badge icon="sync" tone="caution" label={t('waiting', { count: waiting })} />}
            {!offline && waiting + refused === 0 && <Badge icon="check" label={t('allSent')} />}
          </Stack>
          <LanguageButton />
        </Row>
      </Stack>
    </Readout>
  );
}
