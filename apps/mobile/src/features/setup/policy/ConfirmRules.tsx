import { useSetupProgress } from '@/data/company';
import { useWorkspace } from '@/data/me';
import { changePolicy } from '@/data/policy';
import { useTranslation } from '@/i18n';
import { Banner, toast, useAttempt } from '@/ui';

export function ConfirmRules() {
  const { t } = useTranslation('setup');
  const { companyId } = useWorkspace();
  const { run, busy, failure } = useAttempt();
  if (useSetupProgress().data?.rulesConfirmed !== false) return null;

  async function confirmRules() {
    await changePolicy({ companyId });
    toast.success(t('policy.confirm.done'));
  }

  return (
    <Banner
      kind={failure ? 'error' : 'info'}
      title={t('policy.confirm.title')}
      message={failure ?? t('policy.confirm.message')}
      action={{ label: t('policy.confirm.submit'), busy, onPress: () => run(confirmRules) }}
    />
  );
}
