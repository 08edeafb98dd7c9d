import { Reason } from '@timekeeping/contract';
import { localDate, type Period } from '@timekeeping/rules';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { type Lock, lockPeriod, reopenPeriod, type Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Banner, Dialog, FormDialog, Text, TextField, toast, useForm } from '@/ui';
import { OpenPoints } from './OpenPoints';
import { having } from './standing';
import { useOwnIds } from './useApproval';

const POINTS_LISTED = 20;
const NAMES_LISTED = 3;

const NoFields = v.object({});
const Reopening = v.object({ reason: Reason });

interface LockDialogProps {
  period: Period;
  sheets: readonly Timesheet[];
  onClose: () => void;
}

/** Says what blocks the lock or, where nothing does, what the admin would be locking over. */
export function LockDialog({ period, sheets, onClose }: LockDialogProps) {
  const { t } = useTranslation('timesheets');
  const { companyId, timeZone } = useWorkspace();
  const ownIds = useOwnIds();
  const subtitle = useFormat().dateRange(period.from, period.to);
  const form = useForm(NoFields, {}, async () => {
    await lockPeriod({ companyId, ...period });
    toast.success(t('lock.done'));
    onClose();
  });

  const points = sheets.flatMap(({ membershipId, name, unresolved }) =>
    unresolved.map((point) => ({ ...point, membershipId, name })),
  );
  if (points.length > 0) {
    return (
      <Dialog title={t('lock.blockedTitle')} subtitle={subtitle} onClose={onClose}>
        <Text>{t('lock.blocked', { count: points.length })}</Text>
        <OpenPoints points={points.slice(0, POINTS_LISTED)} onLeave={onClose} />
        {points.length > POINTS_LISTED && (
          <Text tone="muted">{t('lock.morePoints', { count: points.length - POINTS_LISTED })}</Text>
        )}
      </Dialog>
    );
  }

  // Several timesheets may wait on one device.
  const devices = new Map(sheets.flatMap(({ silentDevices }) => silentDevices).map((device) => [device.id, device]));
  const warnings = {
    disputed: having(sheets, 'disputed', ownIds),
    unapproved: having(sheets, 'unapproved', ownIds),
    silent: [...devices.values()],
  };

  function namesOf(some: { name: string }[]) {
    const all = [...new Set(some.map(({ name }) => name))];
    const names = all.slice(0, NAMES_LISTED).join(', ');
    return all.length > NAMES_LISTED ? t('lock.andMore', { names, count: all.length - NAMES_LISTED }) : names;
  }

  return (
    <FormDialog
      title={t('lock.title')}
      subtitle={subtitle}
      form={form}
      submitLabel={t('lock.submit')}
      onClose={onClose}
    >
      <Text>{t('lock.effect')}</Text>
      {period.to >= localDate(Date.now(), timeZone) && <Banner kind="caution" message={t('lock.notOver')} />}
      {Object.entries(warnings).map(
        ([key, some]) =>
          some.length > 0 && (
            <Banner
              key={key}
              kind="caution"
              title={t(`lock.warning.${key}`, { count: some.length })}
              message={namesOf(some)}
            />
          ),
      )}
    </FormDialog>
  );
}

export function ReopenDialog({ lock, onClose }: { lock: Lock; onClose: () => void }) {
  const { t } = useTranslation(['timesheets', 'common']);
  const { companyId } = useWorkspace();
  const form = useForm(Reopening, { reason: '' }, async ({ reason }) => {
    await reopenPeriod({ companyId, id: lock.id, reason });
    toast.success(t('reopen.done'));
    onClose();
  });
  return (
    <FormDialog
      danger
      title={t('reopen.title')}
      subtitle={useFormat().dateRange(lock.from, lock.to)}
      form={form}
      submitLabel={t('reopen.submit')}
      onClose={onClose}
    >
      <Text>{t('reopen.effect')}</Text>
      <TextField
        label={t('common:word.reason')}
        hint={t('reopen.hint')}
        multiline
        maxLength={500}
        {...form.field('reason')}
      />
    </FormDialog>
  );
}
