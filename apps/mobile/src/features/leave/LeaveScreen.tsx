import { Year } from '@timekeeping/contract';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { useTranslation } from '@/i18n';
import { Columns, Screen, Tabs } from '@/ui';
import { BranchHolidays } from './BranchHolidays';
import { LeaveView } from './LeaveView';
import { TeamLeave } from './TeamLeave';
import { useThisYear, YearPicker } from './YearPicker';

/** An alert opens it with `member` and `year`. */
export function LeaveScreen() {
  const { t } = useTranslation('leave');
  const { membershipId, companyRole } = useWorkspace();
  const params = useLocalSearchParams<{ member?: string; year?: string }>();
  const year = v.parse(v.fallback(Year, useThisYear()), params.year);
  const manages = companyRole !== 'employee';
  const other = manages && params.member && params.member !== membershipId ? params.member : undefined;
  const [chosenTab, setTab] = useState<'mine' | 'team'>('mine');
  const tab = other ? 'team' : chosenTab;

  function show(next: typeof tab, member?: string) {
    setTab(next);
    router.setParams({ member });
  }

  return (
    <Screen
      title={t('title')}
      scroll={tab === 'mine'}
      actions={<YearPicker year={year} onChange={(next) => router.setParams({ year: next })} />}
    >
      {manages && (
        <Tabs
          options={(['mine', 'team'] as const).map((value) => ({ value, label: t(`tab.${value}`) }))}
          value={tab}
          onChange={show}
        />
      )}
      {tab === 'team' ? (
        <TeamLeave year={year} openId={params.member} onOpen={(member) => show('team', member)} />
      ) : (
        <Columns minWidth={400} gap={24}>
          <LeaveView membershipId={membershipId} year={year} />
          <BranchHolidays year={year} />
        </Columns>
      )}
    </Screen>
  );
}
