import { memo } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, useWindowDimensions } from 'react-native';
import { sharedStyle } from './shared-style';
import { fontFactor, LARGE_TEXT_SCALE, MAX_TEXT_SCALE, useTextScale } from './text-scale';
import { fonts, type Tone, typeScale, useTheme } from './theme';

export interface TextProps extends NativeTextProps {
  variant?: Exclude<keyof typeof typeScale, 'timer'>;
  tone?: Tone;
  strong?: boolean;
  /** For every time and duration, so that figures line up. */
  mono?: boolean;
  align?: 'left' | 'center' | 'right';
  /** Takes the room that is left in a row, and wraps within it. */
  grow?: boolean;
}

const textStyle = sharedStyle(
  (
    variant: keyof typeof typeScale,
    factor: number,
    color: string,
    strong?: boolean,
    mono?: boolean,
    align?: TextProps['align'],
    grow?: boolean,
  ) => ({
    ...typeScale[variant],
    fontSize: typeScale[variant].fontSize * factor,
    lineHeight: typeScale[variant].lineHeight * factor,
    color,
    textAlign: align,
    flexShrink: 1,
    ...(strong && { fontFamily: fonts.strong }),
    ...(mono && { fontFamily: strong ? fonts.monoStrong : fonts.mono, letterSpacing: -0.4 }),
    ...(grow && { flex: 1 }),
  }),
);

export const Text = memo(function Text({
  variant = 'body',
  tone,
  strong,
  mono,
  align,
  grow,
  style,
  maxFontSizeMultiplier,
  numberOfLines,
  ...props
}: TextProps) {
  const color = useTheme().colors[tone ?? (variant === 'label' ? 'muted' : 'text')];
  const limit = maxFontSizeMultiplier ?? MAX_TEXT_SCALE;
  const scale = Math.min(useTextScale(), limit);
  return (
    <NativeText
      maxFontSizeMultiplier={limit}
      // Large text would be cut to a word or two, so it wraps.
      numberOfLines={scale < LARGE_TEXT_SCALE ? numberOfLines : undefined}
      {...props}
      style={[textStyle(variant, fontFactor(scale), color, strong, mono, align, grow), style]}
    />
  );
});

/** The room that a page's gutters and a readout's padding take, and the width of hh:mm:ss in ems. */
const TIMER = { margins: 80, ems: 5.1 };

export function Timer({ tone = 'text', children }: { tone?: Tone; children: string }) {
  // Browsers cannot shrink text to fit, so the size is worked out from the window.
  const fontSize = Math.min(typeScale.timer.fontSize, (useWindowDimensions().width - TIMER.margins) / TIMER.ems);
  return (
    <Text role="timer" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1} style={[typeScale.timer, { fontSize }]}>
      {children}
    </Text>
  );
}
