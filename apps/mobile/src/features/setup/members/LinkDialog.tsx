import { Platform, Share } from 'react-native';
import { useWorkspace } from '@/data/me';
import { useFormat, useTranslation } from '@/i18n';
import { Actions, Banner, Button, CopyField, Dialog, QrCode, Text, toast } from '@/ui';

export interface IssuedLink {
  kind: 'invite' | 'audit' | 'reset';
  /** Whom it is for. */
  name: string;
  url: string;
  expiresAt: string;
  mailed?: boolean;
}

const LOOPBACK = /^(localhost|.+\.localhost|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])$/;

interface LinkDialogProps {
  link: IssuedLink;
  onAnother?: () => void;
  onClose: () => void;
}

export function LinkDialog({ link: { kind, name, url, expiresAt, mailed }, onAnother, onClose }: LinkDialogProps) {
  const { t } = useTranslation(['setup', 'common', 'notifications']);
  const { timeZone, companyName } = useWorkspace();
  const expiry = useFormat().dateTime(Date.parse(expiresAt), timeZone);
  const canShare = Platform.OS !== 'web' || 'share' in navigator;

  function share() {
    Share.share({ message: t(`link.${kind}.message`, { company: companyName, url }) }).catch((error) => {
      // A browser reports a closed share sheet as an error.
      if (error.name !== 'AbortError') toast.error(t('link.shareFailed'));
    });
  }

  return (
    <Dialog
      title={t(`link.${kind}.title`)}
      subtitle={name}
      onClose={onClose}
      footer={
        <Actions>
          {onAnother && <Button label={t('invite.another')} onPress={onAnother} />}
          <Button variant="primary" label={t('common:action.done')} onPress={onClose} />
        </Actions>
      }
    >
      {LOOPBACK.test(new URL(url).hostname) && (
        <Banner kind="caution" title={t('link.loopback.title')} message={t('link.loopback.message')} />
      )}
      <Text>{t(mailed ? 'notifications:invitationMailed' : `link.${kind}.how`)}</Text>
      <CopyField label={t(`link.${kind}.label`)} hint={t('link.expiry', { expiry })} value={url} />
      {canShare && <Button icon="share" label={t('common:action.share')} onPress={share} />}
      <QrCode value={url} label={t('link.qr')} size={200} />
    </Dialog>
  );
}
