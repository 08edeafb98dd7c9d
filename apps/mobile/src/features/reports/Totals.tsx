import { Children, type ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Readout } from '@/ui';
import { FigureRow } from './FigureRow';

export function Totals({ children }: { children: ReactNode }) {
  const { t } = useTranslation('reports');

  return (
    <Readout role="group" aria-label={t('totals')}>
      <FigureRow paired={Children.toArray(children).length > 3}>{children}</FigureRow>
    </Readout>
  );
}
