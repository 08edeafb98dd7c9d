import type { Period } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import type { Lock } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Icon, Row, Text } from '@/ui';
import { locksOn } from './locks';

export interface PeriodStateProps {
  period: Period;
  locks: readonly Lock[];
  /** How many points keep it from being locked. */
  unresolved?: number;
}

export function PeriodState({ period, locks, unresolved = 0 }: PeriodStateProps) {
  const { t } = useTranslation('timesheets');
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const { touching, locked } = locksOn(locks, period);
  const last = touching.at(-1);
  const open = unresolved > 0 ? t('state.unresolved', { count: unresolved }) : t('state.open');
  return (
    <Row style={{ flexShrink: 1 }}>
      <Icon name={last ? 'lock' : 'unlock'} size={16} tone={last ? 'action' : 'muted'} />
      <Text variant="small" strong>
        {last
          ? t(locked ? 'state.lockedBy' : 'state.partly', {
              name: last.lockedBy,
              time: format.dateTime(Date.parse(last.lockedAt), timeZone),
            })
          : open}
      </Text>
    </Row>
  );
}
