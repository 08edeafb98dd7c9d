import { useTranslation } from '@/i18n';

const NAMED_UP_TO = 8;

/** Writes names as a list that stays short for a large crew. */
export function useNameList(): (names: readonly string[]) => string {
  const { t } = useTranslation('crew');
  return (all) => {
    const names = all.slice(0, NAMED_UP_TO).join(', ');
    return all.length > NAMED_UP_TO ? t('andMore', { names, count: all.length - NAMED_UP_TO }) : names;
  };
}
