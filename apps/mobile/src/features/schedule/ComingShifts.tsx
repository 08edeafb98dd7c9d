import { MINUTE } from '@timekeeping/rules';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import type { ComingShift } from '@/data/schedule';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Button, type Column, DataTable, EmptyState, Face, Row, Section, Text } from '@/ui';
import { NextShift } from './NextShift';
import { isOvernight } from './plan';

const PAGE = 10;

export function ComingShifts({ shifts }: { shifts: ComingShift[] }) {
  const { t } = useTranslation(['schedule', 'common']);
  const format = useFormat();
  const workspace = useWorkspace();
  const now = useNow(MINUTE);
  const [shown, setShown] = useState(PAGE);
  // A list from the cache may begin with shifts that have ended since.
  const [next, ...later] = shifts.filter(({ end }) => Date.parse(end) > now);
  if (!next) {
    return (
      <Face>
        <EmptyState icon="calendar" title={t('mine.emptyTitle')} message={t('mine.emptyMessage')} />
      </Face>
    );
  }

  const placeOf = ({ branchName: branch, timeZone }: ComingShift) =>
    timeZone === workspace.timeZone
      ? branch
      : t('mine.inZone', { branch, zone: timeZone.replace(/.*\//, '').replaceAll('_', ' ') });
  function timesOf(shift: ComingShift) {
    const range = format.clockRange(shift.startLocal, shift.endLocal);
    return isOvernight(shift) ? `${range} ${t('shift.nextDay')}` : range;
  }
  const notesOf = (shift: ComingShift) =>
    [placeOf(shift), shift.breakMin > 0 && t('shift.breakOf', { count: shift.breakMin })].filter(Boolean).join(' · ');

  const columns: Column<ComingShift>[] = [
    { title: t('common:word.date'), render: ({ date }) => format.date(date) },
    { title: t('mine.times'), mono: true, render: timesOf },
    { title: t('shift.break'), render: ({ breakMin: count }) => (count > 0 ? t('shift.minutes', { count }) : '–') },
    { title: t('common:word.branch'), render: placeOf },
  ];

  return (
    <>
      <NextShift shift={next} place={placeOf(next)} now={now} />
      {later.length > 0 && (
        <Section title={t('mine.later')}>
          <DataTable
            label={t('mine.later')}
            rows={later.slice(0, shown)}
            keyOf={({ id }) => id}
            columns={columns}
            renderRow={(shift) => (
              <>
                <Row wrap justify="space-between">
                  <Text strong>{format.date(shift.date)}</Text>
                  <Text mono>{timesOf(shift)}</Text>
                </Row>
                <Text variant="small" tone="muted">
                  {notesOf(shift)}
                </Text>
              </>
            )}
          />
          {later.length > shown && <Button label={t('outcome.showMore')} onPress={() => setShown(shown + 2 * PAGE)} />}
        </Section>
      )}
    </>
  );
}
