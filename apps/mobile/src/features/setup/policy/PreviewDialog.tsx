import type { LocalDate, Policy } from '@timekeeping/rules';
import { changePolicy, usePolicyPreview } from '@/data/policy';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Banner, Button, Dialog, QueryView, Stack, Text, toast, useAttempt } from '@/ui';
import { MonthComparison } from './MonthComparison';
import { type Owner, rulesIn } from './rules';
import { useRuleWords } from './useRuleWords';

export interface Draft {
  effectiveFrom: LocalDate;
  fields: Partial<Policy>;
  /** The branch gives up its own values, and `fields` holds the company's. */
  inherits?: boolean;
  before: Policy;
  /** The names of the branches that have their own value for a changed rule. */
  keptAt: string[];
}

interface PreviewDialogProps {
  owner: Owner;
  draft: Draft;
  onBack: () => void;
  onClose: () => void;
}

export function PreviewDialog({ owner, draft, onBack, onClose }: PreviewDialogProps) {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const { sentence } = useRuleWords();
  const { effectiveFrom, fields, before, keptAt } = draft;
  const whose = { companyId: owner.companyId, branchId: owner.branchId };
  const preview = usePolicyPreview({ ...whose, ...fields });
  const { run, busy, failure } = useAttempt();

  async function save() {
    await changePolicy({ ...whose, effectiveFrom, ...(draft.inherits ? { inherit: rulesIn(fields) } : fields) });
    toast.success(t('policy.preview.saved'));
    onClose();
  }

  return (
    <Dialog
      dirty
      width={860}
      title={t('policy.preview.title')}
      subtitle={t('policy.preview.subtitle', { owner: owner.name, date: format.date(effectiveFrom, 'withYear') })}
      onClose={onClose}
      footer={
        <Stack>
          {failure && <Banner kind="error" message={failure} />}
          <Actions>
            <Button label={t('common:action.back')} onPress={onBack} />
            <Button
              variant="primary"
              label={t('policy.preview.save')}
              disabled={!preview.data}
              busy={busy}
              onPress={() => run(save)}
            />
          </Actions>
        </Stack>
      }
    >
      {rulesIn(fields).map((rule) => (
        <Stack key={rule} gap={0}>
          <Text strong>{sentence(rule, fields)}</Text>
          <Text variant="small" tone="muted">
            {t('policy.preview.was', { sentence: sentence(rule, before) })}
          </Text>
        </Stack>
      ))}
      {keptAt.length > 0 && (
        <Banner kind="caution" message={t('policy.preview.kept', { names: format.list(keptAt) })} />
      )}
      <QueryView query={preview}>{(month) => <MonthComparison {...month} />}</QueryView>
    </Dialog>
  );
}
