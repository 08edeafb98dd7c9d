import type { Policy } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Columns, Face, Figure, Readout, Row, Section, Text } from '@/ui';
import { RULE_GROUPS, type Rule } from './rules';
import { useRuleWords } from './useRuleWords';

const FIGURES = ['dailyOvertimeAfterMin', 'weeklyOvertimeAfterMin', 'doubleTimeAfterMin', 'graceMin'] as const;

/** `own` marks the rules in which a branch does not follow the company. */
export function PolicySummary({ policy, own }: { policy: Policy; own: readonly Rule[] }) {
  const { t } = useTranslation('setup');
  const format = useFormat();
  const { sentence } = useRuleWords();
  return (
    <>
      <Readout>
        <Columns minWidth={130}>
          {FIGURES.map((rule) => (
            <Figure
              key={rule}
              label={t(`policy.figure.${rule}`)}
              value={policy[rule] === null ? t('policy.off') : format.duration(policy[rule])}
              tone={policy[rule] === null ? 'muted' : 'text'}
            />
          ))}
        </Columns>
      </Readout>
      {RULE_GROUPS.map(({ group, rules }) => (
        <Section key={group} title={t(`policy.group.${group}`)}>
          <Face rows>
            {rules.map((rule) => (
              <Row key={rule} style={{ paddingHorizontal: 16, paddingVertical: 11 }}>
                <Text grow>{sentence(rule, policy)}</Text>
                {own.includes(rule) && <Badge label={t('policy.own')} />}
              </Row>
            ))}
          </Face>
        </Section>
      ))}
    </>
  );
}
