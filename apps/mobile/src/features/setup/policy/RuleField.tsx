import { Policy as PolicySchema } from '@timekeeping/contract';
import { type Policy, ROUNDING_STEPS, WEEKDAYS } from '@timekeeping/rules';
import { useTranslation } from '@/i18n';
import { DurationField, NumberField, Select, Stack, Switch, TimeField } from '@/ui';
import type { Rule } from './rules';
import { useRuleWords } from './useRuleWords';

interface RuleFieldProps {
  rule: Rule;
  policy: Policy;
  error: string | undefined;
  onChange: (value: Policy[Rule]) => void;
}

/** The value with which a rule starts when it is switched on, and the one that switches it off. */
const SWITCHES = {
  dailyOvertimeAfterMin: { on: 8 * 60, off: null },
  weeklyOvertimeAfterMin: { on: 40 * 60, off: null },
  doubleTimeAfterMin: { on: 12 * 60, off: null },
  paidBreakUpToMin: { on: 20, off: 0 },
  workdayStart: { on: '00:00', off: null },
  minRestMin: { on: 11 * 60, off: null },
  breakAfterMin: { on: 6 * 60, off: null },
  secondBreakAfterMin: { on: 9 * 60, off: null },
  maxDayMin: { on: 10 * 60, off: null },
  maxWeekMin: { on: 48 * 60, off: null },
  nightStart: { on: '22:00', off: null },
} as const;

type DurationRule = Exclude<Extract<Rule, `${string}Min`>, 'graceMin' | 'roundToMin'>;

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

/** Null would switch a rule off, so an emptied field holds a value that the schema refuses. */
const EMPTY = Number.NaN;
const shown = (value: number | null) => (Number.isNaN(value) ? null : value);

export function RuleField({ rule, policy, error, onChange }: RuleFieldProps) {
  const { t } = useTranslation(['setup', 'common']);
  const words = useRuleWords();
  const label = t(`policy.field.${rule}.label`);

  function duration(name: DurationRule, title: string) {
    const schema = PolicySchema.entries[name];
    const [, , min, max] = ('wrapped' in schema ? schema.wrapped : schema).pipe;
    return (
      <DurationField
        label={title}
        error={error && t('policy.range', { min: words.length(min.requirement), max: words.length(max.requirement) })}
        value={shown(policy[name])}
        // A zero on the way to another number must not switch the rule off and take the field away.
        onChange={(minutes) => onChange(name === 'paidBreakUpToMin' ? minutes || EMPTY : (minutes ?? EMPTY))}
      />
    );
  }

  switch (rule) {
    case 'seventhDay':
    case 'mealBreaks':
      return <Switch label={label} hint={words.sentence(rule, policy)} value={policy[rule]} onChange={onChange} />;
    case 'weekStart': {
      const options = WEEKDAYS.map((value) => ({ value, label: t(`common:weekday.${value}`) }));
      return <Select label={label} options={options} value={policy[rule]} onChange={onChange} />;
    }
    case 'roundToMin': {
      const nameOf = (step: number) =>
        step ? t('policy.field.roundToMin.step', { value: words.length(step) }) : t('policy.off');
      const options = ROUNDING_STEPS.map((value) => ({ value, label: nameOf(value) }));
      return <Select label={label} options={options} value={policy[rule]} onChange={onChange} />;
    }
    case 'missingPunchHour': {
      const options = HOURS.map((value) => ({ value, label: words.hour(value) }));
      return <Select label={label} options={options} value={policy[rule]} onChange={onChange} />;
    }
    case 'graceMin':
      return (
        <NumberField
          label={label}
          error={error}
          unit={t('common:form.minutes')}
          value={shown(policy[rule])}
          onChange={(minutes) => onChange(minutes ?? EMPTY)}
        />
      );
    case 'nightEnd':
      return <TimeField label={label} error={error} value={policy[rule]} onChange={onChange} />;
    case 'longStintMin':
    case 'breakOwedMin':
    case 'secondBreakOwedMin':
    case 'breakPieceMin':
      return duration(rule, label);
    default: {
      const { on, off } = SWITCHES[rule];
      const isOn = policy[rule] !== off;
      const amount = t(`policy.field.${rule}.amount`);
      return (
        <Stack gap={4}>
          <Switch
            label={label}
            hint={isOn ? undefined : t(`policy.field.${rule}.off`)}
            value={isOn}
            onChange={(next) => onChange(next ? on : off)}
          />
          {isOn &&
            (rule === 'workdayStart' || rule === 'nightStart' ? (
              <TimeField label={amount} error={error} value={policy[rule]} onChange={onChange} />
            ) : (
              duration(rule, amount)
            ))}
        </Stack>
      );
    }
  }
}
