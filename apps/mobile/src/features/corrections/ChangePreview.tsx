import type { Outputs } from '@timekeeping/contract';
import type { Flag } from '@timekeeping/rules';
import type { ComponentProps } from 'react';
import { timelineOf } from '@/features/record/timeline';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, DayTimeline, FlagBadges, Row, Stack, sharedAxis, Text } from '@/ui';

type Preview = Outputs['corrections']['preview'];
type Side = Pick<ComponentProps<typeof DayTimeline>, 'stints' | 'shifts'> & {
  workedMin: number;
  overtimeMin?: number;
  flags?: Flag[];
};

export interface Outcome {
  days: { date: string; before: Side; after: Side }[];
  obstacle: Preview['obstacle'];
}

const sideOf = (day: Preview['days'][number]['before']): Side =>
  day ? { ...day, ...timelineOf(day) } : { stints: [], shifts: [], workedMin: 0 };

export const outcomeOf = ({ days, obstacle }: Preview): Outcome => ({
  days: days.map(({ date, before, after }) => ({ date, before: sideOf(before), after: sideOf(after) })),
  obstacle,
});

/** Each day that a change alters, before and after on one scale, or else why it cannot be made. */
export function ChangePreview({ outcome: { days, obstacle }, timeZone }: { outcome: Outcome; timeZone: string }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  if (obstacle) return <Banner kind="error" message={t(`obstacle.${obstacle}`)} />;
  const now = Date.now();

  return days.map(({ date, ...sides }) => {
    const axis = sharedAxis(
      Object.values(sides).map((side) => ({ ...side, date })),
      timeZone,
      now,
    )(date);
    const gain = sides.after.workedMin - sides.before.workedMin;
    return (
      <Stack key={date} gap={8}>
        {days.length > 1 && <Text strong>{format.date(date)}</Text>}
        {(['before', 'after'] as const).map((when) => {
          const { workedMin, overtimeMin, ...side } = sides[when];
          const figures = [
            t('worked', { duration: format.duration(workedMin) }),
            overtimeMin ? t('overtime', { duration: format.duration(overtimeMin) }) : '',
          ];
          return (
            <Stack key={when} gap={4} role="group" aria-label={t(when)}>
              <Row wrap>
                <Text variant="label" grow>
                  {t(when)}
                </Text>
                <Text variant="small">{figures.filter(Boolean).join(', ')}</Text>
                {when === 'after' && gain !== 0 && (
                  <Text variant="small" mono strong tone="action">
                    {(gain > 0 ? '+' : '') + format.duration(gain)}
                  </Text>
                )}
              </Row>
              <DayTimeline {...side} timeZone={timeZone} now={now} axis={axis} compact={when === 'before'} />
              <FlagBadges flags={side.flags?.filter((flag) => flag !== 'corrected') ?? []} />
            </Stack>
          );
        })}
      </Stack>
    );
  });
}
