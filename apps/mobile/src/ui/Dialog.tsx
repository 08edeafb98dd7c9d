import { i18n } from '@/i18n';
import { confirm } from './confirm';
import { Sheet, type SheetProps } from './Sheet';

export interface DialogProps extends SheetProps {
  /** A dialog is open while it is mounted, unless this is false. */
  open?: boolean;
  /** Asks before closing, so that typed text is not lost to a stray tap. */
  dirty?: boolean;
}

export async function closeUnlessKept(dirty: boolean | undefined, close: () => void): Promise<void> {
  const discard =
    !dirty ||
    (await confirm({
      title: i18n.t('discard.title'),
      message: i18n.t('discard.message'),
      confirmLabel: i18n.t('discard.confirm'),
      cancelLabel: i18n.t('discard.cancel'),
      danger: true,
    }));
  if (discard) close();
}

export function Dialog({ open = true, dirty, onClose, ...props }: DialogProps) {
  return open ? <Sheet {...props} onClose={() => closeUnlessKept(dirty, onClose)} /> : null;
}
