import type { PlannedMember } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Row, Stack, Text } from '@/ui';
import type { Forecast } from './plan';

/** The planned minutes that would be paid above the regular rate. */
export function Premium({ forecast }: { forecast: Forecast }) {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  return (['overtime', 'doubleTime'] as const)
    .filter((kind) => forecast[`${kind}Min`] > 0)
    .map((kind) => (
      <Text key={kind} variant="caption" strong tone="overtime">
        {t(`hours.${kind}`, { duration: format.duration(forecast[`${kind}Min`]) })}
      </Text>
    ));
}

export function Hours({ forecast, words = 'planned' }: { forecast: Forecast; words?: 'planned' | 'inWeek' }) {
  const { t } = useTranslation('schedule');
  const format = useFormat();
  return (
    <Row wrap style={{ rowGap: 0 }}>
      <Text variant="caption" mono tone="muted">
        {t(`hours.${words}`, { duration: format.duration(forecast.plannedMin) })}
      </Text>
      <Premium forecast={forecast} />
    </Row>
  );
}

export function PersonAndHours({ member, words }: { member: PlannedMember; words?: 'inWeek' }) {
  const { t } = useTranslation('schedule');
  return (
    <Stack gap={2}>
      <Text strong numberOfLines={2}>
        {member.name}
      </Text>
      <Hours forecast={member} words={words} />
      {member.removed && <Badge label={t('removed')} />}
    </Stack>
  );
}
