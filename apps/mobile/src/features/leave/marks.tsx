import type { LocalDate } from '@timekeeping/rules';
import type { PlannedMember, Week } from '@/data/schedule';
import type { TeamMember } from '@/data/status';
import { useTranslation } from '@/i18n';
import { Badge, Icon, Lamp, Row, Text } from '@/ui';

type StatusLampProps = Omit<Parameters<typeof Lamp>[0], 'state'> & { member: Pick<TeamMember, 'status' | 'onLeave'> };

/** Someone who is off because of leave shows as on leave. At work, their state comes first. */
export function StatusLamp({ member: { status, onLeave }, size = 14, variant = 'small' }: StatusLampProps) {
  const { t } = useTranslation('leave');
  if (!onLeave || status !== 'off') return <Lamp state={status} size={size} variant={variant} />;
  return (
    <Row gap={Math.round(size / 2)}>
      <Icon name="leave" size={size} tone="action" />
      <Text variant={variant} strong tone="action">
        {t('onLeave')}
      </Text>
    </Row>
  );
}

export function awayOn({ away }: PlannedMember, date: LocalDate) {
  const [first, second] = away.filter((day) => day.date === date);
  return second ? 'whole' : first?.part;
}

export function AwayBadge({ member, date }: { member: PlannedMember; date: LocalDate }) {
  const { t } = useTranslation('leave');
  const part = awayOn(member, date);
  return part ? <Badge tone="action" icon="leave" label={t(`away.${part}`)} /> : null;
}

/** A date's public holidays at the branches shown. One that some of them lack says so. */
export function HolidayNames({ week: { holidays, members }, date }: { week: Week; date: LocalDate }) {
  const { t } = useTranslation('leave');
  const here = holidays.filter((holiday) => holiday.date === date);
  if (here.length === 0) return null;
  const names = [...new Set(here.map(({ name }) => name))].join(', ');
  const everywhere = members.every((member) => here.some(({ branchId }) => branchId === member.branchId));
  return (
    <Text variant="caption" strong tone="caution">
      {everywhere ? names : t('holidays.someBranches', { names })}
    </Text>
  );
}
