import type { ErpEntry } from '@/data/erp';
import { useTranslation } from '@/i18n';

function kindOf(status: number) {
  if (status >= 500 || status === 408 || status === 429) return 'busy';
  if (status === 401 || status === 403) return 'unauthorized';
  if (status === 404) return 'notFound';
  if (status >= 400) return 'refused';
  return status >= 300 ? 'redirect' : 'status';
}

/** How the ERP answered, and what to do about it. */
export function useAnswerWords() {
  const { t } = useTranslation('erp');
  return ({ httpStatus, failure }: Pick<ErpEntry, 'httpStatus' | 'failure'>): string =>
    httpStatus === null
      ? t(`answer.${failure ?? 'unreachable'}`)
      : t(`answer.${kindOf(httpStatus)}`, { status: httpStatus });
}
