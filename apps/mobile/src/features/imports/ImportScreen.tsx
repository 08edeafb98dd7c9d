import { useState } from 'react';
import { useCompany } from '@/data/company';
import { type Import, useImports } from '@/data/imports';
import { useTranslation } from '@/i18n';
import { Dialog, QueryView, Screen, Section } from '@/ui';
import { Draft } from './Draft';
import { Outcome } from './Outcome';
import { RecentImports } from './RecentImports';
import { UploadForm } from './UploadForm';

const isDraft = ({ status }: Import) => status === 'reading' || status === 'previewed';

export function ImportScreen() {
  const { t } = useTranslation('imports');
  const company = useCompany();
  const list = useImports();
  const [openId, setOpenId] = useState<string>();
  const draft = list.data?.imports.find(isDraft);
  const started = list.data?.imports.filter((job) => !isDraft(job)) ?? [];
  const opened = started.find(({ id }) => id === openId);

  return (
    <Screen title={t('title')} subtitle={t('subtitle')} onRefresh={list.refetch}>
      <QueryView query={list}>
        {() =>
          draft ? (
            <Draft key={draft.id} job={draft} onStart={() => setOpenId(draft.id)} />
          ) : (
            <>
              <QueryView query={company}>{(loaded) => <UploadForm company={loaded} />}</QueryView>
              <Section title={t('recent.title')}>
                <RecentImports jobs={started} onOpen={setOpenId} />
              </Section>
            </>
          )
        }
      </QueryView>
      {opened && (
        <Dialog title={t(`kind.${opened.kind}`)} subtitle={opened.fileName} onClose={() => setOpenId(undefined)}>
          <Outcome job={opened} />
        </Dialog>
      )}
    </Screen>
  );
}
