import { localDate } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, EmptyState, Face, ListRow, Row, Stack, Text, type Tone } from '@/ui';
import { ReceiptMark } from '../receipts/ReceiptMark';
import { isStanding, type ShownDay, type ShownPunch } from './useShownDay';

interface PunchListProps {
  day: ShownDay;
  onPress: ((punchId: string) => void) | undefined;
}

const STATE_TONES: Partial<Record<ShownPunch['state'], Tone>> = {
  held: 'caution',
  pending: 'caution',
  failed: 'error',
};

export function PunchList({ day, onPress }: PunchListProps) {
  const { t } = useTranslation('record');
  if (day.punches.length === 0) {
    return (
      <Face padding={0}>
        <EmptyState icon="clock" title={t(day.record ? 'noPunches' : 'noneHere')} message={onPress && t('addMissed')} />
      </Face>
    );
  }
  return (
    <Face rows role="list" aria-label={t('punches')}>
      {day.punches.map((punch) => (
        <Stack key={punch.id} role="listitem">
          <PunchRow day={day} punch={punch} onPress={onPress} />
        </Stack>
      ))}
    </Face>
  );
}

function PunchRow({ day, punch, onPress }: PunchListProps & { punch: ShownPunch }) {
  const { t } = useTranslation(['record', 'kiosk', 'common', 'crew', 'imports', 'privacy']);
  const format = useFormat();
  const { record, timeZone } = day;
  const { id, type, at, state, fix } = punch;
  const voided = state === 'voided';
  const on = localDate(at, timeZone);
  const addedBy = record?.corrections.find((correction) => correction.id === punch.correctionId)?.decidedByName;
  const imported = punch.source === 'import' ? t('imports:fromFile') : undefined;
  // A held punch's state already says so.
  const findings = record?.findings.filter(({ punchId, kind }) => punchId === id && kind !== 'held_punch') ?? [];

  return (
    <ListRow
      title={t(`common:punchType.${type}`)}
      tone={voided ? 'muted' : undefined}
      subtitle={addedBy ? t('addedBy', { name: addedBy }) : imported}
      onPress={onPress && isStanding(punch) ? () => onPress(id) : undefined}
      leading={
        <Stack gap={0} style={{ minWidth: format.uses24Hours ? 52 : 80, alignSelf: 'flex-start' }}>
          <Text mono strong tone={voided ? 'muted' : 'text'} style={voided && { textDecorationLine: 'line-through' }}>
            {format.time(at, timeZone)}
          </Text>
          {on !== day.date && (
            <Text variant="caption" tone="muted">
              {format.date(on, 'short')}
            </Text>
          )}
        </Stack>
      }
    >
      {punch.source === 'crew' && <Text variant="small">{t('crew:punchedBy', { name: punch.madeBy })}</Text>}
      {punch.kioskName && <Text variant="small">{t('kiosk:madeAt', { name: punch.kioskName })}</Text>}
      {fix && (
        <Text variant="caption" mono tone="muted">
          {format.position(fix)}
        </Text>
      )}
      {punch.locationErased && (
        <Text variant="caption" tone="muted">
          {t('privacy:locationErased')}
        </Text>
      )}
      {day.own && <ReceiptMark punch={punch} />}
      <Row wrap gap={4}>
        {state !== 'counted' && <Badge label={t(`state.${state}`)} tone={STATE_TONES[state]} />}
        {findings.map(({ kind, accepted }) => {
          const finding = kind === 'missing_punch' ? t('noOut') : t(`common:finding.${kind}`);
          const label = accepted ? t('acceptedBy', { finding, name: accepted.by }) : finding;
          return <Badge key={kind} label={label} tone={accepted ? 'muted' : 'caution'} />;
        })}
      </Row>
    </ListRow>
  );
}
