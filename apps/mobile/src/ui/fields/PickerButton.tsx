import { useTranslation } from '@/i18n';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useTheme } from '../theme';
import { type ControlAria, useBoxStyle } from './Field';

interface PickerButtonProps {
  aria: ControlAria;
  text: string | undefined;
  placeholder?: string;
  icon: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like an input, and opens a picker. Its name is the label and then the value. */
export function PickerButton({ aria, text, placeholder, icon, disabled, onPress }: PickerButtonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const box = useBoxStyle({ invalid: aria['aria-invalid'] });
  const shown = text ?? placeholder ?? t('form.choose');
  return (
    <Touchable
      aria-label={`${aria['aria-label']}: ${shown}`}
      aria-describedby={aria['aria-describedby']}
      accessibilityHint={aria.accessibilityHint}
      aria-haspopup="dialog"
      disabled={disabled}
      onPress={onPress}
      fill={colors.face}
      style={[box, { gap: 8, paddingHorizontal: 12, paddingVertical: 8 }]}
    >
      <Text grow numberOfLines={1} tone={text ? 'text' : 'muted'}>
        {shown}
      </Text>
      <Icon name={icon} size={18} tone="muted" />
    </Touchable>
  );
}
