import { useTranslation } from '@/i18n';
import { Face, Section, Stack, Text } from '@/ui';
import { useDayTime } from './useDayTime';
import type { ShownDay } from './useShownDay';

export function PunchNotes({ day }: { day: ShownDay }) {
  const { t } = useTranslation(['record', 'common']);
  const timeOf = useDayTime(day);
  const noted = day.punches.filter(({ note }) => note);
  if (noted.length === 0) return null;
  return (
    <Section title={t('notes', { count: noted.length })}>
      <Face rows>
        {noted.map(({ id, type, at, note }) => (
          <Stack key={id} gap={4} padding={16}>
            <Text selectable>{note}</Text>
            <Text variant="small" tone="muted">
              {t('pin', { type: t(`common:punchType.${type}`), time: timeOf(at) })}
            </Text>
          </Stack>
        ))}
      </Face>
    </Section>
  );
}
