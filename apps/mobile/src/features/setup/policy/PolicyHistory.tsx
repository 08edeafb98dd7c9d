import type { LocalDate } from '@timekeeping/rules';
import type { Company } from '@/data/company';
import type { PolicyChange } from '@/data/policy';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Face, Row, Section, Stack, Text } from '@/ui';
import { nameOf } from '../parts';
import { inEffect, rulesIn } from './rules';
import { useRuleWords } from './useRuleWords';

export function PolicyHistory({
  company,
  changes,
  today,
}: {
  company: Company;
  changes: PolicyChange[];
  today: LocalDate;
}) {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { sentence } = useRuleWords();

  function inWords({ fields, inherit, effectiveFrom }: PolicyChange) {
    // A starting policy names every rule, and those that are off would bury the others.
    const rules = inEffect(rulesIn(fields), fields).filter((rule) => effectiveFrom || fields[rule]);
    const inherited = inherit.map((rule) => t('policy.inherited', { rule: t(`policy.field.${rule}.label`) }));
    return [...inherited, ...rules.map((rule) => sentence(rule, fields))].join(' ') || t('policy.history.confirmed');
  }

  return (
    <Section title={t('policy.history.title')}>
      <Face rows>
        {changes
          .map((change, index) => (
            // biome-ignore lint/suspicious/noArrayIndexKey: changes have no id, and these rows hold no state.
            <Stack key={index} gap={4} padding={16}>
              <Row wrap>
                <Text strong>
                  {change.effectiveFrom
                    ? t('policy.history.from', { date: format.date(change.effectiveFrom, 'withYear') })
                    : t('policy.history.start')}
                </Text>
                <Badge label={nameOf(company.branches, change.branchId) || t('policy.wholeCompany')} />
                {(change.effectiveFrom ?? '') > today && <Badge tone="action" label={t('policy.history.coming')} />}
              </Row>
              <Text variant="small" tone="muted">
                {inWords(change)}
              </Text>
            </Stack>
          ))
          .reverse()}
      </Face>
    </Section>
  );
}
