import { AUDIT_KINDS, type AuditKind } from '@timekeeping/contract';
import { addDays, localDate, type Period } from '@timekeeping/rules';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import type { TrailFilter } from '@/data/audit';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Select, Stack } from '@/ui';
import { RangeDialog } from '../timesheets/RangeDialog';
import { useRangeParam } from '../timesheets/useRangeParam';

export const FILTER_SIZE = { flexGrow: 1, minWidth: 150, maxWidth: 240 };
const LENGTHS = [7, 30, 90, 365];

export function useTrailFilter(): TrailFilter {
  const { companyId, timeZone } = useWorkspace();
  const params = useLocalSearchParams<{ kind?: string; actorId?: string; personId?: string }>();
  const range = useRangeParam();
  return {
    companyId,
    timeZone,
    ...range,
    kind: AUDIT_KINDS.find((kind) => kind === params.kind),
    actorId: params.actorId || undefined,
    personId: params.personId || undefined,
  };
}

export function lastDays(count: number, timeZone: string): Period {
  const to = localDate(Date.now(), timeZone);
  return { from: addDays(to, 1 - count), to };
}

/** With `required`, "Any time" is not offered. */
export function DatesFilter({ filter: { from, to }, required }: { filter: Partial<Period>; required?: boolean }) {
  const { t } = useTranslation(['audit', 'reports']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const [picking, setPicking] = useState(false);
  const chosen = from && to ? { from, to } : null;
  const length = LENGTHS.find((count) => lastDays(count, timeZone).from === from && lastDays(1, timeZone).to === to);

  function choose(value: number | 'any' | 'custom') {
    if (value === 'custom') setPicking(true);
    else router.setParams(value === 'any' ? { from: undefined, to: undefined } : { ...lastDays(value, timeZone) });
  }

  return (
    <Stack style={FILTER_SIZE}>
      <Select<number | 'any' | 'custom'>
        hideLabel
        label={t('filter.dates')}
        options={[
          ...(required ? [] : [{ value: 'any' as const, label: t('filter.any.dates') }]),
          ...LENGTHS.map((count) => ({ value: count, label: t('filter.lastDays', { count }) })),
          {
            value: 'custom',
            label: chosen && !length ? format.dateRange(chosen.from, chosen.to) : t('reports:range.custom'),
          },
        ]}
        value={length ?? (chosen ? 'custom' : 'any')}
        onChange={choose}
      />
      {picking && <RangeDialog period={chosen ?? lastDays(30, timeZone)} onClose={() => setPicking(false)} />}
    </Stack>
  );
}

export function KindFilter({ filter, without }: { filter: TrailFilter; without: AuditKind[] }) {
  const { t } = useTranslation('audit');
  const kinds = AUDIT_KINDS.filter((kind) => kind === filter.kind || !without.includes(kind));
  return (
    <Stack style={FILTER_SIZE}>
      <Select
        hideLabel
        label={t('filter.kind')}
        noneLabel={t('filter.any.kind')}
        options={kinds.map((value) => ({ value, label: t(`kind.${value}`) }))}
        value={filter.kind}
        onChange={(kind: AuditKind | null) => router.setParams({ kind: kind ?? undefined })}
      />
    </Stack>
  );
}
