import type { Policy } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Button, Columns, Face, Figure, Readout, Row, Section, Text } from '@/ui';
import { inEffect, RULE_GROUPS, type Rule } from './rules';
import { useRuleWords } from './useRuleWords';

const FIGURES = ['dailyOvertimeAfterMin', 'weeklyOvertimeAfterMin', 'doubleTimeAfterMin', 'graceMin'] as const;

interface PolicySummaryProps {
  policy: Policy;
  /** The rules in which a branch does not follow the company. */
  own?: readonly Rule[];
  onInherit?: (rule: Rule) => void;
}

export function PolicySummary({ policy, own = [], onInherit }: PolicySummaryProps) {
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
            {inEffect(rules, policy).map((rule) => (
              <Row key={rule} wrap style={{ paddingHorizontal: 16, paddingVertical: 11 }}>
                <Text style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>{sentence(rule, policy)}</Text>
                {own.includes(rule) && (
                  <Row>
                    <Badge label={t('policy.own')} />
                    <Button
                      variant="quiet"
                      label={t('policy.inherit')}
                      aria-label={t('policy.inheritRule', { sentence: sentence(rule, policy) })}
                      onPress={() => onInherit?.(rule)}
                    />
                  </Row>
                )}
              </Row>
            ))}
          </Face>
        </Section>
      ))}
    </>
  );
}
