import { localDate, localTime, MINUTE } from '@timekeeping/rules';
import type { DayRecord } from '@/data/record';
import { useFormat, useTranslation } from '@/i18n';
import { twoDigits } from '@/i18n/format';
import { Row, Stack, Text, type Tone } from '@/ui';

export interface PartProps {
  day: DayRecord;
}

const secondsOf = (ms: number) => Math.floor((ms % MINUTE) / 1000);
const withSeconds = (text: string, ms: number) => (secondsOf(ms) ? `${text}:${twoDigits(secondsOf(ms))}` : text);

/** Times and lengths to the second wherever they have seconds, so that the sums can be checked by hand. */
export function useExact({ date, timeZone }: DayRecord) {
  const { t } = useTranslation();
  const format = useFormat();
  function time(instant: string): string {
    const at = Date.parse(instant);
    const clock = format.clock(withSeconds(localTime(at, timeZone), at));
    const on = localDate(at, timeZone);
    return on === date ? clock : `${format.weekday(on)} ${clock}`;
  }
  return {
    time,
    span: (from: string, to: string | null) => t('format.range', { from: time(from), to: to ? time(to) : '…' }),
    length(from: string, to: string): string {
      const ms = Date.parse(to) - Date.parse(from);
      return withSeconds(format.duration(Math.floor(ms / MINUTE)), ms);
    },
  };
}

interface LineProps {
  text: string;
  /** What it comes to, in a column on the right. */
  value?: string;
  tone?: Tone;
  strong?: boolean;
  notes?: readonly (string | false | null | undefined)[];
}

export function Line({ text, value, tone, strong, notes = [] }: LineProps) {
  return (
    <Stack gap={2}>
      <Row gap={16} align="flex-start">
        <Text grow strong={strong} tone={value ? undefined : tone}>
          {text}
        </Text>
        {value ? (
          <Text mono strong={strong} tone={tone} style={{ flexShrink: 0 }}>
            {value}
          </Text>
        ) : null}
      </Row>
      {notes.map((note) => note && <Note key={note}>{note}</Note>)}
    </Stack>
  );
}

export const Note = ({ children }: { children: string }) => (
  <Text variant="small" tone="muted">
    {children}
  </Text>
);
