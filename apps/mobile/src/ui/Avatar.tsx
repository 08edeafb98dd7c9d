import { memo } from 'react';
import { Stack } from './layout';
import { sharedStyle } from './shared-style';
import { Text } from './Text';
import { radius, tint, useTheme } from './theme';

const boxStyle = sharedStyle((size: number, color: string) => ({
  width: size,
  height: size,
  borderRadius: radius.face,
  backgroundColor: tint(color, 0.14),
}));
const lettersStyle = sharedStyle((size: number) => ({ fontSize: size * 0.39, lineHeight: size * 0.6 }));

/** A person's initials. It has no colour of its own, because colour means state. */
export const Avatar = memo(function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return (
    <Stack aria-hidden align="center" justify="center" style={boxStyle(size, colors.muted)}>
      <Text strong tone="muted" maxFontSizeMultiplier={1} style={lettersStyle(size)}>
        {initials.join('').toUpperCase()}
      </Text>
    </Stack>
  );
});
