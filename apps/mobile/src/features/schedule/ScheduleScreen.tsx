import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import type { Week } from '@/data/schedule';
import { useTranslation } from '@/i18n';
import { useOnline } from '@/platform/signals';
import {
  Banner,
  Button,
  Dialog,
  Divider,
  EmptyState,
  IconButton,
  QueryView,
  Row,
  Screen,
  Stack,
  useIsWide,
} from '@/ui';
import { CrewFilters } from './CrewFilters';
import { DayRoster } from './DayRoster';
import { ScheduleDialogs, type Task } from './ScheduleDialogs';
import { useShownWeek } from './useShownWeek';
import { WeekGrid } from './WeekGrid';
import { WeekPicker } from './WeekPicker';

export function ScheduleScreen() {
  const { t } = useTranslation(['schedule', 'common']);
  const wide = useIsWide();
  const plans = !useWorkspace().auditor;
  const online = useOnline();
  const { query, week, today, isCurrent, date, setDate, filter, setFilter, branch, team } = useShownWeek();
  const [open, setOpen] = useState<{ task: Task; week: Week } | null>(null);
  const [showsMore, setShowsMore] = useState(false);

  const disabled = !week?.members.length || query.isPlaceholderData;
  function begin(task: Task) {
    setShowsMore(false);
    if (week) setOpen({ task, week });
  }

  const filters = <CrewFilters filter={filter} onChange={setFilter} />;
  const weekActions = (
    <>
      <Button icon="copy" label={t('copy.open')} disabled={disabled} onPress={() => begin({ kind: 'copy' })} />
      <Button icon="trash" label={t('clear.title')} disabled={disabled} onPress={() => begin({ kind: 'clear' })} />
    </>
  );
  const add = { icon: 'plus', label: t('fill.title'), disabled, onPress: () => begin({ kind: 'fill' }) } as const;
  const toToday = { label: t('week.current'), onPress: () => setDate(today) };
  const actions = wide ? (
    plans && (
      <>
        {weekActions}
        <Button variant="primary" {...add} />
      </>
    )
  ) : (
    <>
      {!isCurrent && <IconButton outlined icon="calendar" {...toToday} />}
      <IconButton outlined icon="more" label={t('filter.more')} onPress={() => setShowsMore(true)} />
      {plans && <IconButton outlined tone="action" {...add} />}
    </>
  );
  const search = filter.search.trim();
  const chosen = [branch?.name ?? t('filter.allBranches'), team?.name, search && `“${search}”`];
  const WeekView = wide ? WeekGrid : DayRoster;

  return (
    <Screen
      title={t('title')}
      subtitle={wide ? undefined : chosen.filter(Boolean).join(' · ')}
      scroll={false}
      width="full"
      actions={actions}
    >
      <Row wrap>
        <WeekPicker date={date} week={week} onChange={setDate} />
        {wide && !isCurrent && <Button variant="quiet" {...toToday} />}
        {wide && (
          <Row wrap justify="flex-end" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 440 }}>
            {filters}
          </Row>
        )}
      </Row>
      {!online && <Banner kind="caution" icon="offline" message={t('offline')} />}
      <QueryView query={{ ...query, data: week }}>
        {(shown) =>
          shown.members.length === 0 ? (
            <EmptyState
              icon={search ? 'search' : 'team'}
              title={t(search ? 'empty.noMatchTitle' : 'empty.title')}
              message={t(search ? 'empty.noMatchMessage' : 'empty.message')}
            />
          ) : (
            <Stack grow aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && { opacity: 0.6 }}>
              <WeekView
                week={shown}
                today={today}
                onPress={plans ? (slot) => begin({ kind: 'shift', slot }) : undefined}
              />
            </Stack>
          )
        }
      </QueryView>
      <Dialog open={showsMore} title={t('filter.more')} onClose={() => setShowsMore(false)}>
        {filters}
        <Button variant="primary" label={t('common:action.done')} onPress={() => setShowsMore(false)} />
        {plans && <Divider />}
        {plans && <Stack gap={8}>{weekActions}</Stack>}
      </Dialog>
      {open && <ScheduleDialogs {...open} today={today} onNext={(task) => setOpen(task && { ...open, task })} />}
    </Screen>
  );
}
