import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { fontFactor, MAX_TEXT_SCALE, useTextScale } from '../text-scale';
import { fonts, size, typeScale, useTheme } from '../theme';
import { type ControlAria, useBoxStyle } from './Field';

export interface InputProps extends Omit<TextInputProps, keyof ControlAria>, Partial<ControlAria> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  icon?: IconName;
  unit?: string;
  trailing?: ReactNode;
  mono?: boolean;
  disabled?: boolean;
}

export function Input({ icon, unit, trailing, mono, disabled, ...props }: InputProps) {
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const scale = useTextScale();
  const factor = fontFactor(scale);
  const box = useBoxStyle({ invalid: props['aria-invalid'], focused });
  return (
    <View style={[box, { backgroundColor: colors.face }, disabled && { opacity: 0.5 }]}>
      {icon && (
        <View style={{ paddingLeft: 12, marginRight: -4 }}>
          <Icon name={icon} size={18} tone="muted" />
        </View>
      )}
      <TextInput
        readOnly={disabled}
        aria-disabled={disabled}
        placeholderTextColor={colors.muted}
        keyboardAppearance={dark ? 'dark' : 'light'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        // Enter puts a phone's keyboard away, but in a browser the focus should stay.
        blurOnSubmit={Platform.OS !== 'web' && !props.multiline}
        {...props}
        onFocus={() => setFocused(true)}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          {
            flex: 1,
            minWidth: 0,
            minHeight: size.target - 2,
            paddingHorizontal: 12,
            paddingVertical: 10,
            fontSize: typeScale.body.fontSize * factor,
            fontFamily: mono ? fonts.mono : fonts.regular,
            color: colors.text,
            // The box around it shows the focus.
            outlineWidth: 0,
          },
          props.multiline && { minHeight: 88 * scale, textAlignVertical: 'top' },
        ]}
      />
      {unit ? (
        <Text variant="small" tone="muted" style={{ paddingRight: 12, flexShrink: 0 }}>
          {unit}
        </Text>
      ) : null}
      {trailing ? <View style={{ marginVertical: -1 }}>{trailing}</View> : null}
    </View>
  );
}
