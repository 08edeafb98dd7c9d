import type { Flag } from '@timekeeping/rules';
import { useWorkspace, type Workspace } from '@/data/me';
import type { MemberStatus } from '@/data/status';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Banner, Button, Face, FlagBadges, MapView, Row, Stack, Text } from '@/ui';
import { openRecord } from '../history/open-record';
import { StatusLamp } from '../leave/marks';

interface LastPunchProps {
  member: MemberStatus;
  now: number;
  tiles: Workspace['tiles'];
}

function flagsOf({ geofenceResult, mocked }: NonNullable<MemberStatus['lastPunch']>): Flag[] {
  return [
    ...(geofenceResult === 'outside' ? (['outside_geofence'] as const) : []),
    ...(mocked ? (['mock_location'] as const) : []),
  ];
}

/** A member's status, and the punch that it comes from. */
export function LastPunch({ member, now, tiles }: LastPunchProps) {
  const { t } = useTranslation(['team', 'common', 'privacy', 'kiosk', 'auditor']);
  const noFix = useWorkspace().auditor?.seesCoordinates === false ? 'auditor:noCoordinates' : 'member.noFix';
  const format = useFormat();
  const { lastPunch: punch, timeZone } = member;
  const state = member.active ? (
    <StatusLamp member={member} variant="heading" size={16} />
  ) : (
    <Badge label={t('member.inactive')} />
  );
  if (!punch) {
    return (
      <Face gap={4}>
        {state}
        <Text tone="muted">{t('noPunches')}</Text>
      </Face>
    );
  }

  const { lat, lng, accuracyM } = punch;
  const at = Date.parse(punch.deviceTime);
  const type = t(`common:punchType.${punch.type}`);
  return (
    <Face>
      <Row wrap justify="space-between">
        <Stack gap={4} style={{ flexShrink: 1 }}>
          {state}
          <Text variant="small" tone="muted">
            {t('member.punchAt', { type, time: format.dateTime(at, timeZone), ago: format.ago(at, now) })}
          </Text>
        </Stack>
        <Button label={t('member.openRecord')} onPress={() => openRecord(member.membershipId, punch.date)} />
      </Row>
      {member.forgotClockOut && <Banner kind="caution" title={t('forgot')} message={t('member.forgot')} />}
      <FlagBadges flags={flagsOf(punch)} />
      {lat !== null && lng !== null ? (
        <MapView
          height={200}
          tiles={tiles}
          pins={[{ lat, lng, accuracyM, label: type }]}
          fences={member.fences.map((fence) => ({ ...fence, label: fence.name }))}
        />
      ) : (
        <Text variant="small" tone="muted">
          {punch.locationErased
            ? t('privacy:locationErased')
            : punch.kioskName
              ? t('kiosk:madeAt', { name: punch.kioskName })
              : t(punch.source === 'correction' ? 'member.byCorrection' : noFix)}
        </Text>
      )}
    </Face>
  );
}
