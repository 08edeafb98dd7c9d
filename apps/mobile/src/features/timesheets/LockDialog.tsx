import { localDate, type Period } from '@timekeeping/rules';
import { router } from 'expo-router';
import * as v from 'valibot';
import { useWorkspace } from '@/data/me';
import { lockPeriod, type Timesheet } from '@/data/periods';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Banner, Button, Dialog, FormDialog, Text, toast, useForm } from '@/ui';
import { OpenPoints } from './OpenPoints';
import { having } from './standing';
import { useOwnIds } from './useApproval';

const POINTS_LISTED = 20;
const NAMES_LISTED = 3;

const NoFields = v.object({});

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

  const isOver = period.to < localDate(Date.now(), timeZone);
  const points = sheets
    .flatMap(({ membershipId, name, unresolved }) => unresolved.map((point) => ({ ...point, membershipId, name })))
    .sort((a, b) => a.date.localeCompare(b.date));

  if (points.length > 0) {
    const inbox = (
      <Actions>
        <Button
          icon="inbox"
          label={t('lock.openInbox')}
          onPress={() => {
            onClose();
            router.push('/inbox');
          }}
        />
      </Actions>
    );
    return (
      <Dialog title={t('lock.blockedTitle')} subtitle={subtitle} footer={points.length > 1 && inbox} onClose={onClose}>
        {!isOver && <Banner kind="caution" message={t('lock.notOver')} />}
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
  const warnings = [
    { key: 'disputed', some: having(sheets, 'disputed', ownIds) },
    { key: 'unapproved', some: having(sheets, 'unapproved', ownIds) },
    { key: 'silent', some: [...devices.values()] },
  ] as const;

  function namesOf(some: readonly { name: string }[]) {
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
      {!isOver && <Banner kind="caution" message={t('lock.notOver')} />}
      {warnings.map(
        ({ key, some }) =>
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
