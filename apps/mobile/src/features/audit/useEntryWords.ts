import type { AuditField } from '@timekeeping/contract';
import { localDate, type Policy } from '@timekeeping/rules';
import type { TrailEntry } from '@/data/audit';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { pairPunches } from '../corrections/useChangeLines';
import { useRuleWords } from '../setup/policy/useRuleWords';

type Value = TrailEntry['values'][number]['after'];

/** One line under an entry's sentence. */
export interface Difference {
  label?: string;
  before?: string;
  after: string;
}

/** Where the app already has words for a field's values. */
const WORDED_IN: Partial<Record<AuditField, string>> = {
  role: 'common:role',
  finding: 'common:finding',
  status: 'audit:status',
  source: 'audit:source',
  frequency: 'audit:frequency',
};

export function useEntryWords() {
  const { t } = useTranslation(['audit', 'common']);
  const format = useFormat();
  const { timeZone } = useWorkspace();
  const rules = useRuleWords();

  function worded(field: AuditField, value: Value): string {
    if (value === null) return t('common:word.none');
    if (typeof value === 'boolean') return t(value ? 'value.yes' : 'value.no');
    if (typeof value === 'number') {
      if (field === 'radiusM') return format.distance(value);
      return field.endsWith('Min') ? format.duration(value) : format.number(value);
    }
    if (field === 'format') return t(`export:format.${value}.name`, { defaultValue: value });
    if (field === 'startLocal' || field === 'endLocal') return format.clock(value);
    if (field === 'date' || field === 'lastDate') return format.date(value, 'withYear');
    if (field === 'backupMadeAt') return format.dateTime(Date.parse(value), timeZone);
    return WORDED_IN[field] ? t(`${WORDED_IN[field]}.${value}`, { defaultValue: value }) : value;
  }

  /** A voided and an added punch of one type read as a move. */
  function punchesOf({ change, punch, from, timeZone }: TrailEntry): Difference[] {
    const timeOf = (time: string) => {
      const at = Date.parse(time);
      return localDate(at, timeZone) === from ? format.time(at, timeZone) : format.dateTime(at, timeZone);
    };
    if (punch) return [{ label: t(`common:punchType.${punch.type}`), after: timeOf(punch.time) }];
    return (change ? pairPunches(change) : []).map(({ type, before, after }) => ({
      label: t(`common:punchType.${type}`),
      before: before ? timeOf(before) : t('common:word.none'),
      after: after ? timeOf(after) : t('common:punchState.voided'),
    }));
  }

  function differencesOf(entry: TrailEntry): Difference[] {
    const { before = {}, after = {} } = entry.policy ?? {};
    return [
      ...punchesOf(entry),
      ...entry.values.map(({ field, before, after }) => ({
        label: t(`field.${field}`),
        before: before === undefined ? undefined : worded(field, before),
        after: worded(field, after),
      })),
      ...(Object.keys(after) as (keyof Policy)[]).map((rule) => ({
        before: rules.sentence(rule, before),
        after: rules.sentence(rule, after),
      })),
    ];
  }

  function sentenceOf({ action, variant, actor, byApiKey, person, subject }: TrailEntry): string {
    const name = actor?.name ?? t('server');
    const names = {
      actor: byApiKey ? t('byKey', { name }) : name,
      person: person?.name,
      subject: subject ?? t('unnamed'),
    };
    if (variant) return t(`variant.${variant}`, names);
    return t(`action.${action}`, names);
  }

  function daysOf({ from, to }: Pick<TrailEntry, 'from' | 'to'>): string {
    if (!from) return '';
    if (!to) return t('fromDate', { date: format.date(from, 'withYear') });
    return from === to ? format.date(from, 'withYear') : format.dateRange(from, to);
  }

  const signed = (minutes: number) => `${minutes < 0 ? '−' : '+'}${format.duration(Math.abs(minutes))}`;

  return { sentenceOf, differencesOf, daysOf, signed };
}
