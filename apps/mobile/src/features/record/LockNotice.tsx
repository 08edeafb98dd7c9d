import type { DayRecord } from '@/data/record';
import { useFormat, useTranslation } from '@/i18n';
import { Banner } from '@/ui';
import { useChangeWords } from '../explain/useChangeWords';

/** That a day is locked, what has changed since, and where that is paid. */
export function LockNotice({ record: { locked, adjustments, live } }: { record: DayRecord }) {
  const { t } = useTranslation('record');
  const format = useFormat();
  const wordsFor = useChangeWords();
  if (!locked) return null;
  if (adjustments.length === 0) {
    return <Banner icon="lock" title={t('lock.title')} message={t(live ? 'lock.sameHours' : 'lock.unchanged')} />;
  }
  const changes = adjustments.map((adjustment) =>
    t('lock.paid', { change: wordsFor(adjustment), date: format.date(adjustment.postedOn, 'withYear') }),
  );
  return <Banner kind="caution" icon="lock" title={t('lock.changed')} message={changes.join('\n')} />;
}
