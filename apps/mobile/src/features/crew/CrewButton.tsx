import { MINUTE } from '@timekeeping/rules';
import { router } from 'expo-router';
import { useTranslation } from '@/i18n';
import { useCrew } from '@/sync';
import { Button, useIsWide } from '@/ui';

/** Often enough that a lead who has only opened Punch takes a fresh list out of signal. */
const REFRESH_MS = 5 * MINUTE;

/** The way to crew punching, for those who have someone to punch for. */
export function CrewButton() {
  const { t } = useTranslation('crew');
  const wide = useIsWide();
  if (useCrew(REFRESH_MS).members.length === 0) return null;
  const label = t(wide ? 'title' : 'members');
  return <Button icon="team" label={label} aria-label={t('title')} onPress={() => router.push('/crew')} />;
}
