import { type ComponentType, useState } from 'react';
import { type DayKey, useRecord } from '@/data/record';
import { useTranslation } from '@/i18n';
import { Chips, QueryView, Stack } from '@/ui';
import { LeaveOnDay } from '../leave/LeaveDays';
import { LockNotice } from '../record/LockNotice';
import { JobSplit } from '../work-jobs/JobSplit';
import { type FigureKey, PREMIUM_FIGURES } from './figures';
import { Breaks } from './parts/Breaks';
import { Lateness } from './parts/Lateness';
import { PaidTime } from './parts/PaidTime';
import { PayRules } from './parts/PayRules';
import { Premiums } from './parts/Premiums';
import type { PartProps } from './parts/part';
import { Stints } from './parts/Stints';
import { Warnings } from './parts/Warnings';

/**
 * Each part words one thing that `derive` noted, and draws nothing where the day has none of it. The parts that answer
 * the tapped figure go first.
 */
const PARTS: { key: string; Part: ComponentType<PartProps>; answers?: FigureKey[] }[] = [
  { key: 'paid', Part: PaidTime },
  { key: 'rules', Part: PayRules, answers: ['overtimeMin', 'doubleTimeMin'] },
  { key: 'premiums', Part: Premiums, answers: PREMIUM_FIGURES },
  { key: 'jobs', Part: JobSplit },
  { key: 'stints', Part: Stints },
  { key: 'breaks', Part: Breaks, answers: ['breakMin'] },
  { key: 'late', Part: Lateness },
  { key: 'leave', Part: LeaveOnDay },
  { key: 'warnings', Part: Warnings },
];

export interface Question extends DayKey {
  figure: FigureKey;
  /** Starts with a locked day as it works out now. */
  adjusted?: boolean;
}

export function DayExplanation({ membershipId, date, figure, adjusted }: Question) {
  const { t } = useTranslation('explain');
  const [version, setVersion] = useState<'locked' | 'now'>(adjusted ? 'now' : 'locked');
  const first = PARTS.filter(({ answers }) => answers?.includes(figure));
  const parts = [...first, ...PARTS.filter((part) => !first.includes(part))];
  const versions = (['locked', 'now'] as const).map((value) => ({ value, label: t(`version.${value}`) }));
  return (
    <QueryView query={useRecord({ membershipId, date })}>
      {(record) => (
        <Stack gap={16}>
          {record.live && (
            <>
              <LockNotice record={record} />
              <Chips label={t('version.label')} options={versions} value={version} onChange={setVersion} />
            </>
          )}
          {parts.map(({ key, Part }) => (
            <Part key={key} day={version === 'now' ? { ...record, jobs: undefined, ...record.live } : record} />
          ))}
        </Stack>
      )}
    </QueryView>
  );
}
