import type { ReactNode } from 'react';
import { useTranslation } from '@/i18n';
import { Actions, Button, Dialog, Readout, Text } from '@/ui';

interface ShownOnceProps {
  title: string;
  subtitle: string;
  secret: string;
  onClose: () => void;
  children: ReactNode;
}

/** A short secret that is read off the screen. */
export function ShownOnce({ secret, children, ...dialog }: ShownOnceProps) {
  const { t } = useTranslation();
  const done = <Button variant="primary" label={t('action.done')} onPress={dialog.onClose} />;
  return (
    <Dialog {...dialog} footer={<Actions>{done}</Actions>}>
      <Readout>
        <Text selectable variant="figure" align="center" style={{ letterSpacing: 4 }}>
          {secret}
        </Text>
      </Readout>
      {children}
    </Dialog>
  );
}
