import {
  EXPORT_FORMATS,
  type ExportFormat,
  MAX_EVIDENCE_DAYS,
  MAX_EXPORT_DAYS,
  NewExport,
  PAYROLL_FORMATS,
} from '@timekeeping/contract';
import { daysBetween, isLocalDate, localDate, type Period } from '@timekeeping/rules';
import * as v from 'valibot';
import { useCompany, weekStartAt } from '@/data/company';
import { createExport, type Export } from '@/data/exports';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useWorkJobs } from '@/data/work-jobs';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Columns, DateField, Face, FormActions, Select, Stack, useForm, useIsWide } from '@/ui';
import { PlaceFilters } from '../schedule/PlaceFilters';
import { periodsOn } from './periods';
import { QuickRanges } from './QuickRanges';
import { YearRange } from './YearRange';

/** The others need a server, or its setup. */
const ON_DEVICE_FORMATS = ['csv', 'summary'] as const;

/** Both ends count. Null while a date is incomplete. */
const lengthOf = ({ from, to }: { from: string; to: string }) =>
  isLocalDate(from) && isLocalDate(to) ? daysBetween(from, to) + 1 : null;

interface ExportFormProps {
  range: Period | undefined;
  /** The user's exports, newest first. */
  recent: readonly Export[];
  onQueued: (id: string) => void;
}

export function ExportForm({ range, recent, onQueued }: ExportFormProps) {
  const { languageTag } = useFormat();
  const { t } = useTranslation(['export', 'common']);
  const onDevice = useIsOnDevice();
  const { companyId, timeZone, branchId: ownBranchId, companyRole, auditor } = useWorkspace();
  const hasJobs = Boolean(useWorkJobs(!onDevice).data?.jobs.length);
  const granted = EXPORT_FORMATS.filter((format) =>
    format === 'evidence'
      ? companyRole === 'admin' || auditor?.wholeCompany
      : auditor?.seesPayrollDetails !== false || !PAYROLL_FORMATS.includes(format),
  );
  const formats: readonly ExportFormat[] = onDevice
    ? ON_DEVICE_FORMATS
    : granted.filter((format) => hasJobs || format !== 'jobs');
  // Payroll wants the same file every period.
  const usual = recent.find(({ format }) => format !== 'evidence' && formats.includes(format))?.format ?? 'csv';
  const weekStart = weekStartAt(useCompany().data, ownBranchId);
  const periods = periodsOn(localDate(Date.now(), timeZone), weekStart);

  function rangeProblem(range: Period & { format?: ExportFormat | undefined }): string | undefined {
    const count = lengthOf(range) ?? 1;
    if (count < 1) return t('backwards');
    const max = range.format === 'evidence' ? MAX_EVIDENCE_DAYS : MAX_EXPORT_DAYS;
    return count > max ? t('tooLong', { count, max }) : undefined;
  }

  const schema = v.pipe(
    NewExport,
    v.forward(
      v.check(
        (range) => !rangeProblem(range),
        ({ input }) => rangeProblem(input) ?? '',
      ),
      ['to'],
    ),
  );
  const form = useForm(schema, { ...(range ?? periods.thisMonth), branchId: null, teamId: null }, async (request) =>
    onQueued((await createExport({ companyId, ...request, format, language: languageTag })).id),
  );
  const Frame = useIsWide() ? Face : Stack;
  const { branchId, teamId } = form.values;
  const format: ExportFormat = form.values.format ?? usual;
  const count = lengthOf(form.values);

  function setRange({ from, to }: Period): void {
    form.set('from', from);
    form.set('to', to);
  }

  return (
    <Frame gap={16}>
      <Select
        label={t('format.label')}
        options={formats.map((value) => ({
          value,
          label: t(`format.${value}.name`),
          detail: t(`format.${value}.about`),
        }))}
        hint={t(`format.${format}.about`)}
        {...form.field('format')}
        value={format}
      />
      {format === 'evidence' ? (
        <YearRange value={form.values} onChange={setRange} />
      ) : (
        <QuickRanges periods={periods} withPayPeriods={!onDevice} value={form.values} onChange={setRange} />
      )}
      <Columns minWidth={150}>
        <DateField label={t('common:word.from')} {...form.field('from')} />
        <DateField
          label={t('common:word.to')}
          {...form.field('to')}
          hint={count && format !== 'evidence' ? t('length', { count, max: MAX_EXPORT_DAYS }) : undefined}
          error={rangeProblem(form.values) ?? form.field('to').error}
        />
      </Columns>
      {!onDevice && (
        <PlaceFilters
          inRow={false}
          filter={{ branchId: branchId ?? undefined, teamId: teamId ?? undefined }}
          onChange={(place) => {
            form.set('branchId', place.branchId ?? null);
            form.set('teamId', place.teamId ?? null);
          }}
        />
      )}
      {format === 'gusto' && (branchId || teamId) ? <Banner kind="caution" message={t('advice.gustoPart')} /> : null}
      <FormActions form={form} submitLabel={t('generate')} />
    </Frame>
  );
}
