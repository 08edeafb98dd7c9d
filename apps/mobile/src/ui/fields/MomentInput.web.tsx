import { useState } from 'react';
import { View } from 'react-native';
import { useClockChoice } from '@/i18n';
import { useTextScale } from '../text-scale';
import { fonts, size, typeScale, useTheme } from '../theme';
import { ClockSelects } from './ClockSelects';
import { useBoxStyle } from './Field';
import type { MomentInputProps } from './moment';

export function MomentInput({ mode, aria, value, onChange, min, max, disabled }: MomentInputProps) {
  const { colors } = useTheme();
  const [focused, setFocused] = useState(false);
  const box = useBoxStyle({ invalid: aria['aria-invalid'], focused });
  const style = {
    flex: 1,
    minWidth: 0,
    minHeight: size.target - 2,
    padding: '0 10px 0 12px',
    border: 0,
    outline: 0,
    background: 'none',
    color: value ? colors.text : colors.muted,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize * useTextScale(),
  };
  const hasOwnClock = useClockChoice() !== 'device' && mode === 'time';
  return (
    <View style={[box, { backgroundColor: colors.face }, disabled && { opacity: 0.5 }]}>
      {hasOwnClock ? (
        <ClockSelects {...{ mode, aria, value, onChange, disabled, style }} />
      ) : (
        <input
          {...aria}
          type={mode}
          value={value ?? ''}
          min={min}
          // Without a maximum, Chromium takes years of six digits.
          max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={style}
        />
      )}
    </View>
  );
}
