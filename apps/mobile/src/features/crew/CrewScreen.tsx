import { PUNCH_TYPES, type PunchType } from '@timekeeping/rules';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { useOnline } from '@/platform/signals';
import { syncNow, useCrew } from '@/sync';
import { Chips, EmptyState, QueryView, Screen } from '@/ui';
import { LocationNotice } from '../punch/LocationNotice';
import { Refusals } from '../sync/Refusals';
import { CrewPicker } from './CrewPicker';
import { CrewTrack } from './CrewTrack';
import { useRoster } from './useRoster';

const REFRESH_MS = 15_000;

export function CrewScreen() {
  const { t } = useTranslation('crew');
  const format = useFormat();
  const { branchName, timeZone } = useWorkspace();
  const online = useOnline();
  const { served, members, punch } = useCrew(REFRESH_MS);
  const roster = useRoster(members);
  const [type, setType] = useState<PunchType>('in');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const ticked = new Set(chosenIds);
  const chosen = roster.filter(({ membershipId }) => ticked.has(membershipId));
  const stale = served.data && (!online || served.failureCount > 0);

  return (
    <Screen
      title={t('title')}
      subtitle={stale ? t('stale', { when: format.dateTime(served.dataUpdatedAt, timeZone) }) : branchName}
      back="/team"
      width="medium"
      onRefresh={() => Promise.all([syncNow(), served.refetch()])}
      footer={members.length > 0 && <CrewTrack key={type} type={type} chosen={chosen} punch={punch} />}
    >
      <Refusals />
      <QueryView query={served}>
        {() =>
          members.length === 0 ? (
            <EmptyState icon="team" title={t('empty.title')} message={t('empty.message')} />
          ) : (
            <>
              <LocationNotice running={type !== 'in'} />
              <Chips
                label={t('what')}
                options={PUNCH_TYPES.map((value) => ({ value, label: t(`type.${value}`) }))}
                value={type}
                onChange={setType}
              />
              <CrewPicker roster={roster} chosenIds={chosenIds} onChange={setChosenIds} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
