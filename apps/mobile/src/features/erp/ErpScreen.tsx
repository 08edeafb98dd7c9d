import { useState } from 'react';
import { connectErp, useErp } from '@/data/erp';
import { useWorkspace } from '@/data/me';
import { useIsOnDevice } from '@/data/on-device';
import { useTranslation } from '@/i18n';
import { EmptyState, QueryView } from '@/ui';
import { SecretDialog } from '../setup/SecretDialog';
import { SectionScreen } from '../setup/SectionScreen';
import { ConnectForm } from './AddressForms';
import { ConnectionSection } from './ConnectionSection';
import { ErpLog } from './ErpLog';
import { ErpReadout } from './ErpReadout';

export function ErpScreen() {
  const { t } = useTranslation('erp');
  return (
    <SectionScreen section="erp">
      {useIsOnDevice() ? (
        <EmptyState icon="server" title={t('onDevice.title')} message={t('onDevice.message')} />
      ) : (
        <ErpSetup />
      )}
    </SectionScreen>
  );
}

function ErpSetup() {
  const { t } = useTranslation('erp');
  const { companyId } = useWorkspace();
  const erp = useErp();
  const [secret, setSecret] = useState<string | null>(null);
  const issueSecret = async (url: string) => setSecret((await connectErp({ companyId, url })).secret);

  return (
    <>
      <QueryView query={erp}>
        {({ connection }) =>
          connection ? (
            <>
              <ErpReadout connection={connection} />
              <ConnectionSection url={connection.url} onNewSecret={issueSecret} />
              <ErpLog counts={connection.counts} />
            </>
          ) : (
            <ConnectForm onConnect={issueSecret} />
          )
        }
      </QueryView>
      {secret && (
        <SecretDialog
          title={t('secret.title')}
          warning={t('secret.once')}
          field={{ label: t('secret.label'), value: secret }}
          doneLabel={t('secret.copied')}
          onClose={() => setSecret(null)}
        />
      )}
    </>
  );
}
