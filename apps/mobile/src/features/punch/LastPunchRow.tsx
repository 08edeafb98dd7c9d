import { useFormat, useTranslation } from '@/i18n';
import { Icon, Row, Stack, Text } from '@/ui';
import { DeliveryBadge } from '../sync/DeliveryBadge';
import type { LastPunch } from './standing';
import { useWhen } from './use-when';

const PLACE_WORDS = { locating: 'last.locating', corrected: 'last.corrected', none: 'last.noLocation' } as const;

/** The receipt: what was recorded, where, and whether the server has it. */
export function LastPunchRow({
  punch: { type, at, place, delivery, punchedBy },
  today,
}: {
  punch: LastPunch;
  today: string;
}) {
  const { t } = useTranslation(['punch', 'common', 'crew']);
  const format = useFormat();
  const when = useWhen(today)(at);
  const located = typeof place !== 'string';
  return (
    <Row role="group" aria-label={t('last.label')} gap={12} style={{ paddingHorizontal: 16, paddingVertical: 8 }}>
      <Icon name={place === 'none' ? 'noPin' : 'pin'} tone="muted" />
      <Stack grow gap={0}>
        <Row justify="space-between">
          <Text strong grow>
            {t('last.title', { what: t(`common:punchType.${type}`), when })}
          </Text>
          <DeliveryBadge state={delivery} />
        </Row>
        {punchedBy && <Text variant="small">{t('crew:punchedBy', { name: punchedBy })}</Text>}
        <Text variant="small" tone="muted" mono={located}>
          {located ? format.position(place) : t(PLACE_WORDS[place])}
        </Text>
      </Stack>
    </Row>
  );
}
