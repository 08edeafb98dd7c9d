import { Toaster } from 'burnt/web';
import { useTranslation } from '@/i18n';
import { fonts, radius, useTheme } from './theme';

export function ToastHost() {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const style = {
    gap: 16,
    padding: '12px 20px',
    background: colors.face,
    borderColor: colors.edge,
    borderRadius: radius.face,
    color: colors.text,
    fontFamily: fonts.strong,
    fontSize: '0.9375rem',
  };
  // The bottom belongs to the swipe tracks and the tab bar.
  return (
    <Toaster
      theme={dark ? 'dark' : 'light'}
      position="top-center"
      containerAriaLabel={t('shell.messages')}
      toastOptions={{ style }}
    />
  );
}
