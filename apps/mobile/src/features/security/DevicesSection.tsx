import { MINUTE } from '@timekeeping/rules';
import { useWorkspace } from '@/data/me';
import { type Security, signOutDevice, signOutOthers } from '@/data/security';
import { useFormat, useTranslation } from '@/i18n';
import { useNow } from '@/platform/use-now';
import { Badge, Banner, Button, confirm, Face, IconButton, ListRow, Section, toast, useAttempt } from '@/ui';

export function DevicesSection({ devices }: Pick<Security, 'devices'>) {
  const { t } = useTranslation('security');
  const { timeZone } = useWorkspace();
  const format = useFormat();
  const now = useNow(MINUTE);
  const { run, failure } = useAttempt();

  const ask = (title: string, signOut: () => Promise<unknown>) =>
    run(async () => {
      if (!(await confirm({ title, message: t('devices.effect'), confirmLabel: t('devices.signOut'), danger: true })))
        return;
      await signOut();
      toast.success(t('devices.signedOut'));
    });

  const currentFirst = [...devices].sort((a, b) => Number(b.current) - Number(a.current));
  return (
    <Section title={t('devices.title')} description={t('devices.description')}>
      {failure && <Banner kind="error" message={failure} />}
      <Face rows>
        {currentFirst.map(({ id, current, ...device }) => {
          const name = device.name ?? t('devices.unknown');
          const signedIn = t('devices.signedIn', { time: format.dateTime(Date.parse(device.signedInAt), timeZone) });
          const seen = t('devices.seen', { ago: format.ago(Date.parse(device.lastSeenAt), now) });
          const label = t('devices.signOutOne', { name });
          return (
            <ListRow
              key={id}
              icon={/iOS|Android/.test(name) ? 'device' : 'globe'}
              title={name}
              subtitle={current ? signedIn : `${seen}\n${signedIn}`}
              trailing={
                current ? (
                  <Badge label={t('devices.current')} />
                ) : (
                  <IconButton icon="signOut" label={label} onPress={() => ask(label, () => signOutDevice(id))} />
                )
              }
            />
          );
        })}
      </Face>
      {devices.length > 2 && (
        <Button
          variant="danger"
          label={t('devices.signOutOthers')}
          style={{ alignSelf: 'flex-start' }}
          onPress={() => ask(t('devices.signOutOthers'), signOutOthers)}
        />
      )}
    </Section>
  );
}
