import { memo } from 'react';
import { View } from 'react-native';
import { icons } from './icons';
import { type Tone, useTheme } from './theme';

export type IconName = keyof typeof icons;

/** Decoration: the control or the words beside it carry the name. */
export const Icon = memo(function Icon({
  name,
  size = 20,
  tone = 'text',
}: {
  name: IconName;
  size?: number;
  tone?: Tone | 'onTone';
}) {
  const Glyph = icons[name];
  return (
    <View aria-hidden>
      <Glyph size={size} color={useTheme().colors[tone]} strokeWidth={size > 28 ? 1.5 : 2} />
    </View>
  );
});
