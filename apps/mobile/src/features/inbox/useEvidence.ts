import { DAY, isWarning, MINUTE } from '@timekeeping/rules';
import type { ReviewItem } from '@/data/review';
import { useChangeLines } from '@/features/corrections/useChangeLines';
import { useDayTime } from '@/features/record/useDayTime';
import { useWarningWords } from '@/features/warnings/useWarningWords';
import { useFormat, useTranslation } from '@/i18n';

/** A measured error below this is the network's delay, not the clock's. */
const RIGHT_WITHIN = 2 * MINUTE;

/** An item in words: what happened, and the ready fix if it has one. */
export function useEvidence(item: ReviewItem): { lines: string[]; fix: string | null } {
  const { t } = useTranslation(['inbox', 'common']);
  const format = useFormat();
  const timeOf = useDayTime(item);
  const linesOf = useChangeLines(item);
  const warningWords = useWarningWords();
  const { kind, request, punches, fix } = item;

  function length(ms: number): string {
    const size = Math.abs(ms);
    return size >= 2 * DAY ? t('days', { count: Math.round(size / DAY) }) : format.length(Math.round(size / MINUTE));
  }

  function finding({
    deviceTime,
    serverTime,
    clockOffsetMs: offset,
    outsideM,
    accuracyM,
    lengthMin,
  }: ReviewItem['punches'][number]) {
    const delay = Date.parse(serverTime) - Date.parse(deviceTime);
    const arrived = timeOf(serverTime);
    const measured = offset !== null && Math.abs(offset) > RIGHT_WITHIN;
    const error =
      measured && t(offset > 0 ? 'evidence.clockAhead' : 'evidence.clockBehind', { length: length(offset) });
    switch (kind) {
      case 'request':
        return '';
      case 'wrong_clock':
        return error || t('evidence.datedAhead', { length: length(delay) });
      case 'late_upload': {
        const clock = offset === null ? t('evidence.clockUnknown') : error || t('evidence.clockRight');
        return t('evidence.late_upload', { length: length(delay), clock });
      }
      case 'held_punch':
        return delay < -DAY ? t('evidence.datedAhead', { length: length(delay) }) : t('evidence.held_punch');
      case 'outside_geofence': {
        const accuracy =
          accuracyM === null ? '' : ` (${t('common:map.accuracy', { distance: format.distance(accuracyM) })})`;
        return (
          (outsideM === null
            ? t('evidence.outsideThen')
            : t('evidence.outside_geofence', { distance: format.distance(outsideM) })) + accuracy
        );
      }
      default:
        if (isWarning(kind)) return '';
        return t(`evidence.${kind}`, { arrived, length: length((lengthMin ?? 0) * MINUTE) });
    }
  }

  if (item.warning) return { lines: [warningWords(item.warning)], fix: null };
  const lines = punches.map((punch) =>
    t('evidence.line', {
      type: t(`common:punchType.${punch.type}`),
      time: timeOf(punch.deviceTime),
      finding: finding(punch),
    }),
  );
  return { lines: request ? linesOf(request) : lines, fix: fix && linesOf(fix).join(', ') };
}
