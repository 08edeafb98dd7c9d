import { useTranslation } from '@/i18n';
import { Actions, Button, copyText, Dialog, Readout, Row, Text } from '@/ui';

export function RecoveryCodesDialog({ codes, onClose }: { codes: string[]; onClose: () => void }) {
  const { t } = useTranslation(['security', 'common']);
  return (
    <Dialog
      title={t('recovery.saveTitle')}
      onClose={onClose}
      footer={
        <Actions>
          <Button icon="copy" label={t('common:action.copy')} onPress={() => copyText(codes.join('\n'))} />
          <Button variant="primary" label={t('recovery.saved')} onPress={onClose} />
        </Actions>
      }
    >
      <Text>{t('recovery.saveAdvice')}</Text>
      <Readout>
        <Row wrap gap={8} justify="space-evenly">
          {codes.map((code) => (
            <Text key={code} mono selectable>
              {code}
            </Text>
          ))}
        </Row>
      </Readout>
    </Dialog>
  );
}
