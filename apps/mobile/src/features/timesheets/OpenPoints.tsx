import { leavePath } from '@timekeeping/contract';
import { router } from 'expo-router';
import { useWorkspace } from '@/data/me';
import type { Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow } from '@/ui';
import { openRecord } from '../history/open-record';

interface OpenPointsProps {
  points: readonly (Timesheet['unresolved'][number] & { membershipId: string; name?: string })[];
  /** Called before a record opens. */
  onLeave?: () => void;
}

/** Each point leads to the record on which it is settled. */
export function OpenPoints({ points, onLeave }: OpenPointsProps) {
  const { t } = useTranslation(['timesheets', 'common']);
  const { auditor } = useWorkspace();
  const format = useFormat();
  return (
    <Face rows>
      {points.map(({ membershipId, name, date, kind }) => (
        <ListRow
          key={membershipId + date + kind}
          icon={kind === 'late_upload' ? 'upload' : 'warning'}
          tone={kind === 'late_upload' ? undefined : 'error'}
          title={
            kind === 'open_stint' || kind === 'pending_request' || kind === 'pending_leave'
              ? t(`point.${kind}`)
              : t(`common:finding.${kind}`)
          }
          subtitle={[name, format.date(date)].filter(Boolean).join(' · ')}
          onPress={() => {
            onLeave?.();
            if (kind === 'pending_leave' && !auditor) router.push(leavePath({ membershipId, date }));
            else openRecord(membershipId, date);
          }}
        />
      ))}
    </Face>
  );
}
