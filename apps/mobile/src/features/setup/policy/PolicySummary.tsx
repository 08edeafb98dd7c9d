import type { Policy } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Badge, Button, Columns, Face, Figure, Icon, Readout, Row, Section, Stack, Text } from '@/ui';
import { inEffect, RULE_GROUPS, type Rule } from './rules';
import { useRuleWords } from './useRuleWords';

const FIGURES = ['dailyOvertimeAfterMin', 'weeklyOvertimeAfterMin', 'doubleTimeAfterMin', 'graceMin'] as const;

const OFF_AT_ZERO: Rule[] = ['paidBreakUpToMin', 'roundToMin'];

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
  const lists = RULE_GROUPS.map(({ group, rules }) => (
    <Section key={group} title={t(`policy.group.${group}`)}>
      <Face rows>
        {inEffect(rules, policy).map((rule) => {
          const isOn = policy[rule] === 0 ? !OFF_AT_ZERO.includes(rule) : Boolean(policy[rule]);
          return (
            <Row key={rule} wrap style={{ paddingHorizontal: 16, paddingVertical: 11 }}>
              <Row gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 240 }}>
                <Icon name={isOn ? 'check' : 'minus'} size={16} tone={isOn ? 'text' : 'muted'} />
                <Text grow tone={isOn ? 'text' : 'muted'}>
                  {sentence(rule, policy)}
                </Text>
              </Row>
              {own.includes(rule) && (
                <Row wrap>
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
          );
        })}
      </Face>
    </Section>
  ));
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
      <Columns minWidth={380} gap={16}>
        <Stack gap={16}>{lists.slice(0, 2)}</Stack>
        <Stack gap={16}>{lists.slice(2)}</Stack>
      </Columns>
    </>
  );
}
