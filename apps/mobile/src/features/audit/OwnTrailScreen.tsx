import { refreshAudit, useTrail } from '@/data/audit';
import { useTranslation } from '@/i18n';
import { Row, Screen } from '@/ui';
import { DownloadButton } from './DownloadButton';
import { DatesFilter, KindFilter, useTrailFilter } from './filters';
import { Trail } from './Trail';

export function OwnTrailScreen() {
  const { t } = useTranslation('audit');
  const filter = { ...useTrailFilter(), personId: 'me' };
  const trail = useTrail(filter);
  return (
    <Screen
      title={t('own.title')}
      back="/history"
      actions={<DownloadButton file={filter} of={t('own.title')} />}
      onRefresh={refreshAudit}
    >
      <Row wrap>
        <DatesFilter filter={filter} />
        <KindFilter filter={filter} without={['setup']} />
      </Row>
      <Trail query={trail} filtered={Boolean(filter.from || filter.kind)} />
    </Screen>
  );
}
