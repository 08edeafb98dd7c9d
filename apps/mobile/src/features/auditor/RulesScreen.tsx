import { localDate } from '@timekeeping/rules';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { usePolicy } from '@/data/policy';
import { optionsOf } from '@/features/setup/parts';
import { PolicyHistory } from '@/features/setup/policy/PolicyHistory';
import { PolicySummary } from '@/features/setup/policy/PolicySummary';
import { WithCompany } from '@/features/setup/WithCompany';
import { useTranslation } from '@/i18n';
import { QueryView, Screen, Select } from '@/ui';

/** The policy that holds at a branch, and how it has changed. */
export function RulesScreen() {
  const { t } = useTranslation(['nav', 'setup']);
  const { companyId, timeZone, branchId: first } = useWorkspace();
  const [branchId, setBranchId] = useState(first);
  const query = usePolicy({ companyId, branchId });
  return (
    <Screen title={t('place.rules')} onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ policy, changes }) => (
          <WithCompany>
            {(company) => (
              <>
                {company.branches.length > 1 && (
                  <Select
                    label={t('setup:policy.for')}
                    options={optionsOf(company.branches)}
                    value={branchId}
                    onChange={setBranchId}
                  />
                )}
                <PolicySummary policy={policy} />
                <PolicyHistory
                  company={company}
                  changes={changes.filter((change) => (change.branchId ?? branchId) === branchId)}
                  today={localDate(Date.now(), timeZone)}
                />
              </>
            )}
          </WithCompany>
        )}
      </QueryView>
    </Screen>
  );
}
