import { useWorkspace } from '@/data/me';
import { type OwnDeletionRequest, requestDeletion, useOwnDeletionRequests, withdrawDeletion } from '@/data/privacy';
import { errorMessage, useTranslation } from '@/i18n';
import { Actions, Banner, Button, CopyField, confirm, Face, ListRow, Section, useAttempt } from '@/ui';
import { ReceiptsLink } from '../receipts/ReceiptsLink';
import { DownloadRow } from './DownloadRow';
import { OutcomeCard } from './OutcomeCard';

/** The latest request to each company, unless it was withdrawn. */
const standing = (requests: OwnDeletionRequest[]) =>
  requests
    .filter((request) => request === requests.find(({ companyId }) => companyId === request.companyId))
    .filter(({ status }) => status !== 'withdrawn');

export function YourDataSection() {
  const { t } = useTranslation(['privacy', 'common']);
  const { companyId, companyName: company, auditor } = useWorkspace();
  const own = useOwnDeletionRequests();
  const attempt = useAttempt();
  const requests = standing(own.data ?? []);
  const waiting = requests.some((request) => request.companyId === companyId && request.status === 'open');

  async function ask() {
    const question = { title: t('ask.question', { company }), message: t('ask.effect', { company }) };
    if (!(await confirm({ ...question, confirmLabel: t('ask.confirm'), danger: true }))) return;
    attempt.run(() =>
      requestDeletion(companyId).catch((error) => {
        throw error.code === 'LAST_ADMIN' ? new Error(t('ask.lastAdmin', { company })) : error;
      }),
    );
  }

  return (
    <Section title={t('yourData')}>
      <ReceiptsLink />
      <Face rows>
        <DownloadRow />
        {!waiting && !auditor && (
          <ListRow icon="trash" title={t('ask.title')} subtitle={t('ask.subtitle', { company })} onPress={ask} />
        )}
      </Face>
      {attempt.failure && <Banner kind="error" message={attempt.failure} />}
      {own.isError && (
        <Banner
          kind="caution"
          message={errorMessage(own.error)}
          action={{ label: t('common:action.retry'), onPress: own.refetch }}
        />
      )}
      {requests.map((request) => (
        <OutcomeCard key={request.id} outcome={request}>
          {request.status === 'open' && (
            <>
              <CopyField label={t('ask.link')} hint={t('ask.linkHint')} value={request.statusUrl} />
              <Actions>
                <Button
                  label={t('ask.withdraw')}
                  busy={attempt.busy}
                  onPress={() => attempt.run(() => withdrawDeletion(request.id))}
                />
              </Actions>
            </>
          )}
        </OutcomeCard>
      ))}
    </Section>
  );
}
