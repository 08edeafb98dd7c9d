import { isBackingUp, type ServerOverview, useBackUpNow, useIsOperator, useServerOverview } from '@/data/operator';
import { errorMessage, useTranslation } from '@/i18n';
import { Banner, Button, EmptyState, Face, ListRow, QueryView, Screen, Section } from '@/ui';
import { BackupCard } from './BackupCard';

function BackupSection({ overview }: { overview: ServerOverview }) {
  const { t } = useTranslation('server');
  const backUp = useBackUpNow();
  const { backups } = overview;
  const busy = backUp.isPending || isBackingUp(overview);
  const button = (
    <Button variant="primary" icon="upload" label={t('backUpNow')} busy={busy} onPress={() => backUp.mutate()} />
  );
  const gap = backups.length === 0 ? 'off' : !backups.some(({ target }) => target === 'bucket') && 'noBucket';
  return (
    <Section title={t('backups')} action={backups.length > 0 && button}>
      {backUp.error && <Banner kind="error" message={errorMessage(backUp.error)} />}
      {backups.map((each) => (
        <BackupCard key={each.target} backups={each} />
      ))}
      {gap && <Banner kind="caution" title={t(`${gap}.title`)} message={t(`${gap}.advice`)} />}
    </Section>
  );
}

function Overview() {
  const { t } = useTranslation('server');
  return (
    <QueryView query={useServerOverview()}>
      {(overview) => (
        <>
          <BackupSection overview={overview} />
          <Section title={t('installation')}>
            <Face rows>
              <ListRow icon="globe" title={t('publicUrl')} subtitle={overview.publicUrl} />
              <ListRow icon="server" title={t('database')} trailing={t(`databases.${overview.database}`)} />
              <ListRow icon="info" title={t('version')} trailing={overview.version} />
            </Face>
          </Section>
        </>
      )}
    </QueryView>
  );
}

export function ServerScreen() {
  const { t } = useTranslation('server');
  return (
    <Screen title={t('title')} back="/settings" width="medium">
      {useIsOperator() ? (
        <Overview />
      ) : (
        <EmptyState icon="lock" title={t('notOperator.title')} message={t('notOperator.advice')} />
      )}
    </Screen>
  );
}
