import type { Policy } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { twoDigits } from '@/i18n/format';
import type { Rule } from './rules';

export function useRuleWords() {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();

  function length(total: number): string {
    const [hours, minutes] = [Math.floor(total / 60), total % 60];
    const parts = [
      hours > 0 && t('policy.hours', { hours }),
      (minutes > 0 || hours === 0) && t('policy.minutes', { minutes }),
    ];
    return parts.filter(Boolean).join(' ');
  }

  const hour = (value: number) => format.clock(`${twoDigits(value)}:00`);

  /** What a rule does with the value that it has in `fields`. */
  function sentence(rule: Rule, fields: Partial<Policy>): string {
    const on = (value = '') => t(`policy.field.${rule}.on`, { value });
    switch (rule) {
      case 'weekStart':
        return on(t(`common:weekday.${fields[rule] ?? 'monday'}`));
      case 'missingPunchHour':
        return on(hour(fields[rule] ?? 0));
      case 'graceMin':
      case 'longStintMin':
      case 'breakOwedMin':
      case 'secondBreakOwedMin':
      case 'breakPieceMin':
        return on(length(fields[rule] ?? 0));
      case 'nightEnd':
        return on(format.clock(fields[rule] ?? '00:00'));
      case 'seventhDay':
      case 'mealBreaks':
        return fields[rule] ? on() : t(`policy.field.${rule}.off`);
      case 'workdayStart':
      case 'nightStart':
        return fields[rule] ? on(format.clock(fields[rule])) : t(`policy.field.${rule}.off`);
      case 'paidBreakUpToMin':
      case 'roundToMin':
        return fields[rule] ? on(length(fields[rule])) : t(`policy.field.${rule}.off`);
      default:
        return typeof fields[rule] === 'number' ? on(length(fields[rule])) : t(`policy.field.${rule}.off`);
    }
  }

  return { length, hour, sentence };
}
