import { Stack } from './layout';
import { Text } from './Text';
import { radius, tint, useTheme } from './theme';

/** A person's initials. It has no colour of its own, because colour means state. */
export function Avatar({ name, size = 36 }: { name: string; size?: number }) {
  const { colors } = useTheme();
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first]) => first);
  const initials = letters.length > 1 ? [letters[0], letters.at(-1)] : letters;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.face, backgroundColor: tint(colors.muted, 0.14) }}
    >
      <Text strong tone="muted" maxFontSizeMultiplier={1} style={{ fontSize: size * 0.39, lineHeight: size * 0.6 }}>
        {initials.join('').toUpperCase()}
      </Text>
    </Stack>
  );
}
