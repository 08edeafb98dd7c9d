import type { WorkState } from '@timekeeping/rules';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTranslation } from '@/i18n';
import { Row } from './layout';
import { Text } from './Text';
import { type Tone, useTheme } from './theme';

export type LampState = WorkState | 'absent';

export const STATE_TONES = { on_shift: 'success', on_break: 'caution', absent: 'error', off: 'muted' } satisfies Record<
  LampState,
  Tone
>;

interface LampProps {
  state: LampState;
  size?: number;
  /** The style of the state's word. */
  variant?: 'small' | 'body' | 'heading' | 'title';
  /** Leaves the word out, for places that say it already. */
  bare?: boolean;
}

/** A state as a colour, a shape and a word together, so that none of them has to carry it alone. */
export const Lamp = memo(function Lamp({ state, size = 14, variant = 'small', bare }: LampProps) {
  const { t } = useTranslation();
  const color = useTheme().colors[STATE_TONES[state]];
  const shape = (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 14 14">
        {state === 'absent' ? (
          <Path d="M2 2l10 10M12 2L2 12" stroke={color} strokeWidth={2.6} />
        ) : (
          <Circle cx={7} cy={7} r={5.75} stroke={color} strokeWidth={2} fill={state === 'on_shift' ? color : 'none'} />
        )}
        {state === 'on_break' && <Path d="M7 1a6 6 0 0 0 0 12z" fill={color} />}
      </Svg>
    </View>
  );
  if (bare) return shape;
  return (
    <Row gap={Math.round(size / 2)}>
      {shape}
      <Text variant={variant} strong tone={STATE_TONES[state]}>
        {t(`state.${state}`)}
      </Text>
    </Row>
  );
});
