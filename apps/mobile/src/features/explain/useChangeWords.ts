import type { Minutes } from '@timekeeping/rules';
import { useTranslation } from '@/i18n';
import { PAID_FIGURES, signedMinutes } from './figures';

/** An adjustment in words: "+1:00 regular, -0:30 overtime". */
export function useChangeWords() {
  const { t } = useTranslation('explain');
  return (change: Minutes): string =>
    [...PAID_FIGURES, 'breakMin' as const]
      .filter((figure) => change[figure] !== 0)
      .map((figure) => t(`paid.term.${figure}`, { minutes: signedMinutes(change[figure]) }))
      .join(', ');
}
