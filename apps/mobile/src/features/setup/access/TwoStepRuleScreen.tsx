import { router } from 'expo-router';
import { useWorkspace } from '@/data/me';
import { setTwoStepRule, useSecurity, useTwoStepRule } from '@/data/security';
import { useTranslation } from '@/i18n';
import { Avatar, Badge, Banner, confirm, Face, ListRow, QueryView, Section, Switch, toast, useAttempt } from '@/ui';
import { SectionScreen } from '../SectionScreen';

export function TwoStepRuleScreen() {
  const { t } = useTranslation(['security', 'setup']);
  const { companyId } = useWorkspace();
  const rule = useTwoStepRule();
  const lacksOwn = useSecurity().data?.twoStep === null;
  const { run, busy, failure } = useAttempt();

  async function change(required: boolean) {
    const count = rule.data?.managers.filter(({ enrolled }) => !enrolled).length ?? 0;
    const question = {
      title: t('rule.askTitle'),
      message: t('rule.ask', { count }),
      confirmLabel: t('rule.askAction'),
    };
    if (required && count > 0 && !(await confirm(question))) return;
    await setTwoStepRule({ companyId, required });
    toast.success(t('setup:saved'));
  }

  return (
    <SectionScreen section="security" onRefresh={rule.refetch}>
      <QueryView query={rule}>
        {({ required, managers }) => (
          <>
            <Face gap={12}>
              <Switch
                label={t('rule.label')}
                hint={t('rule.hint')}
                value={required}
                disabled={busy || lacksOwn}
                onChange={(wanted) => run(() => change(wanted))}
              />
              {lacksOwn && (
                <Banner
                  message={t('rule.ownFirst')}
                  action={{ label: t('twoStep.setUp'), onPress: () => router.push('/security') }}
                />
              )}
              {failure && <Banner kind="error" message={failure} />}
            </Face>
            <Section
              title={t('rule.managers')}
              description={t('rule.count', {
                enrolled: managers.filter(({ enrolled }) => enrolled).length,
                total: managers.length,
              })}
            >
              <Face rows>
                {managers.map(({ personId, name, email, enrolled }) => (
                  <ListRow
                    key={personId}
                    leading={<Avatar name={name} size={32} />}
                    title={name}
                    subtitle={email ?? undefined}
                    trailing={
                      enrolled ? (
                        <Badge icon="shield" label={t('twoStep.on')} />
                      ) : (
                        <Badge
                          tone={required ? 'caution' : 'muted'}
                          label={t(required ? 'rule.heldBack' : 'twoStep.off')}
                        />
                      )
                    }
                  />
                ))}
              </Face>
            </Section>
          </>
        )}
      </QueryView>
    </SectionScreen>
  );
}
