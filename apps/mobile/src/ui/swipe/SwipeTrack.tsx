import { useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useTranslation } from '@/i18n';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Ticks, ticksAcross } from '../Ticks';
import { useIsLargeText } from '../text-scale';
import { mix, PaletteContext, palettes, radius, size, type Tone } from '../theme';
import { useWidth } from '../useWidth';
import { useActivation } from './useActivation';
import { useSwipe } from './useSwipe';

interface SwipeTrackProps {
  label: string;
  onSwipe: () => void;
  tone?: Tone;
  icon?: IconName;
  /** Replaces "Swipe right", for instance with why the track is disabled. */
  hint?: string;
  disabled?: boolean;
}

const colors = palettes.panel;
const INSET = 4;
const THUMB = size.track - 2 * (INSET + 1);

/** Confirms by a swipe, so that a pocket or a stray tap never punches. */
export function SwipeTrack({
  label,
  onSwipe,
  tone = 'action',
  icon = 'arrowRight',
  hint,
  disabled = false,
}: SwipeTrackProps) {
  const { t } = useTranslation();
  const [width, onLayout] = useWidth();
  const [fellShort, setFellShort] = useState(false);
  const large = useIsLargeText();
  const hintId = useId();
  const travel = Math.max(THUMB, width - size.track);
  const { gesture, progress, fire } = useSwipe({
    travel,
    disabled,
    onShort: () => setFellShort(true),
    onSwipe() {
      setFellShort(false);
      onSwipe();
    },
  });
  const activation = useActivation(fire);

  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: Math.max(0, progress.get()) * travel }] }));
  const trail = useAnimatedStyle(() => ({ width: THUMB + Math.max(0, progress.get()) * travel }));
  const words = useAnimatedStyle(() => ({ opacity: Math.max(0, 1 - progress.get() * 2.5) }));
  const color = disabled ? colors.edge : colors[tone];

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={styles.track}>
        <PaletteContext value={colors}>
          <Ticks
            from="bottom"
            count={ticksAcross(travel)}
            color={colors.edge}
            style={{ left: size.track + 4, right: 16 }}
          />
          <Animated.View aria-hidden style={[styles.words, words]}>
            <View style={{ flex: 1 }}>
              <Text variant="heading" align="center" tone={disabled ? 'muted' : 'text'}>
                {label}
              </Text>
              <Text id={hintId} variant="caption" align="center" tone="muted">
                {hint ?? t(disabled ? 'swipe.disabled' : fellShort ? 'swipe.nudge' : 'swipe.hint')}
              </Text>
            </View>
            {!large && <Icon name={disabled ? 'lock' : 'swipe'} size={24} tone={disabled ? 'muted' : tone} />}
          </Animated.View>
          <Animated.View style={[styles.slider, { backgroundColor: mix(colors.face, color, 0.35) }, trail]} />
          <Animated.View style={[styles.slider, { width: THUMB, backgroundColor: color }, thumb]}>
            <Icon name={icon} size={26} tone="onTone" />
          </Animated.View>
        </PaletteContext>
        {/* Empty and on top, so that the button's name is the label alone and the hint is its description. */}
        <View
          accessibilityHint={disabled ? hint : t('swipe.activate')}
          {...activation}
          role="button"
          aria-label={label}
          aria-describedby={hintId}
          aria-disabled={disabled}
          style={[StyleSheet.absoluteFill, styles.button, !disabled && { cursor: 'pointer' }]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: {
    minHeight: size.track,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.face,
    borderRadius: radius.panel,
  },
  button: { borderRadius: radius.panel, outlineOffset: 3 },
  words: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: size.track,
    paddingRight: 16,
    paddingBottom: 6,
    gap: 8,
  },
  slider: {
    position: 'absolute',
    left: INSET,
    top: INSET,
    bottom: INSET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.face,
    // A contrast theme drops the fill, and paints this.
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
