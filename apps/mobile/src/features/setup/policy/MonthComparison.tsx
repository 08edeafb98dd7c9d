import { useState } from 'react';
import type { PolicyPreview } from '@/data/policy';
import { useFormat, useTranslation } from '@/i18n';
import { Checkbox, type Column, Columns, DataTable, Figure, Readout, Row, Section, Text } from '@/ui';

type Person = PolicyPreview['people'][number];
type Measure = keyof Person['before'];

const MEASURES = [
  { key: 'regularMin', label: 'common:hours.regular' },
  { key: 'overtimeMin', label: 'common:hours.overtime' },
  { key: 'doubleTimeMin', label: 'common:hours.doubleTime' },
  { key: 'lateDays', label: 'policy.preview.lateDays' },
] as const;

const shiftOf = ({ before, after }: Person, key: Measure) => after[key] - before[key];

export function MonthComparison({ from, people }: PolicyPreview) {
  const { t } = useTranslation(['setup', 'common']);
  const format = useFormat();
  const [everyone, setEveryone] = useState(false);
  const title = t('policy.preview.month', { month: format.date(from, 'month') });
  if (people.length === 0) {
    return (
      <Section title={title}>
        <Text>{t('policy.preview.nobody')}</Text>
      </Section>
    );
  }

  const affected = people.filter((person) => MEASURES.some(({ key }) => shiftOf(person, key) !== 0));
  const written = (key: Measure, value: number) => (key === 'lateDays' ? String(value) : format.duration(value));
  const total = (side: 'before' | 'after', key: Measure) =>
    written(
      key,
      people.reduce((sum, person) => sum + person[side][key], 0),
    );

  const comparison = (person: Person, key: Measure) => (
    <Text variant="small" mono tone="muted" align="right">
      {written(key, person.before[key])}
      {shiftOf(person, key) !== 0 && (
        <Text variant="small" mono strong>
          {` → ${written(key, person.after[key])}`}
        </Text>
      )}
    </Text>
  );

  const columns: Column<Person>[] = [
    { title: t('common:word.person'), flex: 1.4, render: ({ name }) => name, sortBy: ({ name }) => name },
    ...MEASURES.map(
      ({ key, label }): Column<Person> => ({
        title: t(label),
        flex: key === 'lateDays' ? 0.9 : 1.2,
        align: 'right',
        render: (person) => comparison(person, key),
        sortBy: (person) => shiftOf(person, key),
      }),
    ),
  ];

  return (
    <Section
      title={title}
      description={
        affected.length > 0
          ? t('policy.preview.differ', { changed: affected.length, total: people.length })
          : t('policy.preview.same')
      }
    >
      <Readout>
        {/* A large company's totals have too many digits to stand in pairs on a phone. */}
        <Columns minWidth={people.length > 50 ? 160 : 120}>
          {MEASURES.map(({ key, label }) => {
            const [before, after] = [total('before', key), total('after', key)];
            return (
              <Figure
                key={key}
                label={t(label)}
                value={after}
                tone={before === after ? 'muted' : 'text'}
                detail={
                  before === after ? t('policy.preview.unchanged') : t('policy.preview.totalWas', { value: before })
                }
              />
            );
          })}
        </Columns>
      </Readout>
      {affected.length < people.length && (
        <Checkbox label={t('policy.preview.everyone')} value={everyone} onChange={setEveryone} />
      )}
      <DataTable
        label={t('policy.preview.people')}
        rows={everyone ? people : affected}
        keyOf={({ personId }) => personId}
        columns={columns}
        renderRow={(person) => (
          <>
            <Text strong>{person.name}</Text>
            {MEASURES.filter(({ key }) => person.before[key] + person.after[key] > 0).map(({ key, label }) => (
              <Row key={key} justify="space-between">
                <Text variant="small">{t(label)}</Text>
                {comparison(person, key)}
              </Row>
            ))}
          </>
        )}
      />
    </Section>
  );
}
