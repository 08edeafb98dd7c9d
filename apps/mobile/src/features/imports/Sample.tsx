import type { ImportKind, ImportPreview } from '@timekeeping/contract';
import type { PunchType } from '@timekeeping/rules';
import { useFormat, useTranslation } from '@/i18n';
import { Face, ListRow, Section } from '@/ui';

/** The first new rows in the app's own words, so that a misread date or name shows. */
export function Sample({ kind, rows }: { kind: ImportKind; rows: ImportPreview['sample'] }) {
  const { t } = useTranslation(['imports', 'common']);
  const format = useFormat();

  function partsOf({
    email,
    employeeNumber,
    date = '',
    start = '',
    end = '',
    time = '',
    ...more
  }: Record<string, string>) {
    if (kind === 'members') return [email, employeeNumber];
    const day = format.date(date, 'withYear');
    if (kind === 'punches') return [day, format.clock(time), t(`common:punchType.${more.type as PunchType}`)];
    return [day, format.clockRange(start, end), more.break !== '0' && t('draft.break', { minutes: more.break ?? '' })];
  }

  return (
    <Section title={t('draft.sample')} description={t('draft.sampleHint')}>
      <Face rows>
        {rows.map(({ line, name, values }) => (
          <ListRow
            key={`${line} ${values.type}`}
            title={name}
            subtitle={partsOf(values).filter(Boolean).join(' · ')}
            trailing={t('draft.line', { line })}
          />
        ))}
      </Face>
    </Section>
  );
}
