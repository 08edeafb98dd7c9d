import { localDate } from '@timekeeping/rules';
import { useState } from 'react';
import { useWorkspace } from '@/data/me';
import { usePolicy } from '@/data/policy';
import { useTranslation } from '@/i18n';
import { Button, QueryView, Select } from '@/ui';
import { optionsOf } from '../parts';
import { SectionScreen } from '../SectionScreen';
import { WithCompany } from '../WithCompany';
import { ConfirmRules } from './ConfirmRules';
import { PolicyDialog } from './PolicyDialog';
import { PolicyHistory } from './PolicyHistory';
import { PolicySummary } from './PolicySummary';
import { PreviewDialog } from './PreviewDialog';
import { only, ownRules, type Rule } from './rules';

export function PolicyScreen() {
  const { t } = useTranslation('setup');
  const { companyId } = useWorkspace();
  const [branchId, setBranchId] = useState<string>();
  const [editing, setEditing] = useState(false);
  const [inheriting, setInheriting] = useState<Rule>();
  const policyQuery = usePolicy({ companyId, branchId });
  const companyPolicy = usePolicy({ companyId }).data?.policy;
  const stopInheriting = () => setInheriting(undefined);

  return (
    <SectionScreen
      section="policy"
      actions={
        <Button
          variant="primary"
          icon="edit"
          label={t('policy.change')}
          disabled={!policyQuery.data}
          onPress={() => setEditing(true)}
        />
      }
    >
      <ConfirmRules />
      <WithCompany>
        {(company) => {
          const { name, timeZone } = company.branches.find(({ id }) => id === branchId) ?? company;
          const today = localDate(Date.now(), timeZone);
          return (
            <>
              {company.branches.length > 1 && (
                <Select
                  label={t('policy.for')}
                  noneLabel={t('policy.wholeCompany')}
                  options={optionsOf(company.branches)}
                  value={branchId}
                  onChange={(id: string | null) => setBranchId(id ?? undefined)}
                />
              )}
              <QueryView query={policyQuery}>
                {({ policy, changes }) => (
                  <>
                    <PolicySummary
                      policy={policy}
                      own={branchId ? ownRules(changes, branchId, today) : []}
                      onInherit={setInheriting}
                    />
                    <PolicyHistory
                      company={company}
                      changes={changes.filter(
                        (change) => !branchId || !change.branchId || change.branchId === branchId,
                      )}
                      today={today}
                    />
                    {inheriting && companyPolicy && (
                      <PreviewDialog
                        owner={{ companyId, branchId, name, timeZone }}
                        draft={{
                          effectiveFrom: today,
                          fields: only(companyPolicy, [inheriting]),
                          inherits: true,
                          before: policy,
                          keptAt: [],
                        }}
                        onBack={stopInheriting}
                        onClose={stopInheriting}
                      />
                    )}
                    {editing && (
                      <PolicyDialog
                        company={company}
                        owner={{ companyId, branchId, name, timeZone }}
                        current={policy}
                        onClose={() => setEditing(false)}
                      />
                    )}
                  </>
                )}
              </QueryView>
            </>
          );
        }}
      </WithCompany>
    </SectionScreen>
  );
}
