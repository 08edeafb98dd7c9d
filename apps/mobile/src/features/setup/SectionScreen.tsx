import type { ComponentProps } from 'react';
import { useTranslation } from '@/i18n';
import { Screen, useIsSplit } from '@/ui';
import type { SectionKey } from './sections';

type SectionScreenProps = Omit<ComponentProps<typeof Screen>, 'title'> & { section: SectionKey };

/** The frame of every section: its title, and the way back where the list of sections is not beside it. */
export function SectionScreen({ section, ...screen }: SectionScreenProps) {
  const { t } = useTranslation('setup');
  const split = useIsSplit();
  return (
    <Screen
      title={t(`section.${section}.title`)}
      subtitle={split ? t(`section.${section}.summary`) : undefined}
      back={split ? undefined : '/workspace'}
      {...screen}
    />
  );
}
