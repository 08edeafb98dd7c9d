import { PUNCH_TYPES } from '@timekeeping/rules';
import { useDayTime, type ZonedDay } from '@/features/record/useDayTime';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Chips, Columns, DateField, Field, IconButton, Row, Select, Stack, Text, TimeField } from '@/ui';
import { candidatesOf, type DraftPunch, isUntouched, resolve, type WallTime, wallTimeOf } from './draft';

interface DraftLineProps {
  day: ZonedDay;
  line: DraftPunch;
  /** Whether a time that is still empty counts as an error yet. */
  submitted: boolean;
  /** Null takes the line away. */
  onChange: (line: DraftPunch | null) => void;
}

export function DraftLine(props: DraftLineProps) {
  const { t } = useTranslation(['corrections', 'common']);
  const { day, line, onChange } = props;
  const { key, type, original, voided, wall } = line;
  const timeOf = useDayTime(day);
  const name = { punch: t(`noun.${type}`), time: original && timeOf(original.at) };

  return (
    <Stack gap={4} style={{ paddingLeft: 12, paddingRight: 4, paddingVertical: 4 }}>
      {original ? (
        <Row gap={0}>
          <Row wrap grow>
            <Text
              mono
              strong
              tone={voided ? 'muted' : 'text'}
              style={(voided || !isUntouched(line, day.timeZone)) && { textDecorationLine: 'line-through' }}
            >
              {name.time}
            </Text>
            <Text tone={voided ? 'muted' : 'text'}>{t(`common:punchType.${type}`)}</Text>
            {voided && <Badge label={t('willVoid')} tone="error" />}
            {!voided && (original.state === 'held' || original.state === 'ignored') && (
              <Badge label={t('notCounted')} />
            )}
          </Row>
          {voided || wall ? (
            <IconButton icon="undo" label={t('keep', name)} onPress={() => onChange({ key, type, original })} />
          ) : (
            <IconButton
              icon="edit"
              tone="action"
              label={t('change', name)}
              onPress={() => onChange({ ...line, wall: wallTimeOf(original.at, day.timeZone) })}
            />
          )}
          {!voided && (
            <IconButton
              icon="void"
              tone="muted"
              label={t('line.void', name)}
              onPress={() => onChange({ key, type, original, voided: true })}
            />
          )}
        </Row>
      ) : (
        <Row gap={4} style={{ paddingTop: 8 }}>
          <Stack grow>
            <Select
              hideLabel
              label={t('addedPunch')}
              options={PUNCH_TYPES.map((value) => ({ value, label: t(`common:punchType.${value}`) }))}
              value={type}
              onChange={(chosen) => onChange({ ...line, type: chosen })}
            />
          </Stack>
          <IconButton icon="close" tone="muted" label={t('dropAdded', name)} onPress={() => onChange(null)} />
        </Row>
      )}
      {wall && <WallTimeFields {...props} wall={wall} />}
    </Stack>
  );
}

function WallTimeFields({ day: { timeZone }, line, wall, submitted, onChange }: DraftLineProps & { wall: WallTime }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const punch = t(`noun.${line.type}`);
  const resolved = isUntouched(line, timeZone) ? null : resolve(wall, timeZone, Date.now());
  const fault =
    typeof resolved === 'string' && (submitted || resolved === 'future' || resolved === 'skipped') ? resolved : null;
  const set = (fields: Partial<WallTime>) => onChange({ ...line, wall: { ...wall, occurrence: undefined, ...fields } });

  return (
    <Stack style={{ paddingRight: 8, paddingBottom: 8 }}>
      <Columns minWidth={130} gap={8}>
        <TimeField
          label={t('timeOf', { punch })}
          value={wall.time}
          error={fault && fault !== 'repeated' ? t(`fault.${fault}`) : undefined}
          onChange={(time) => set({ time })}
        />
        <DateField
          label={t('dateOf', { punch })}
          value={wall.date}
          onChange={(date) => set({ date, dateChosen: true })}
        />
      </Columns>
      {candidatesOf(wall, timeZone).length > 1 && (
        <Field
          label={t('repeated.which', { time: format.clock(wall.time) })}
          error={fault === 'repeated' ? t('fault.repeated') : undefined}
        >
          <Chips
            label={t('repeated.which', { time: format.clock(wall.time) })}
            options={[
              { value: 0, label: t('repeated.first') },
              { value: 1, label: t('repeated.second') },
            ]}
            value={wall.occurrence}
            onChange={(occurrence) => set({ occurrence })}
          />
        </Field>
      )}
    </Stack>
  );
}
