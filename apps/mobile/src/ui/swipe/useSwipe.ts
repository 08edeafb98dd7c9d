import * as Haptics from 'expo-haptics';
import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSequence, withSpring, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The share of the way from which letting go confirms. */
const THRESHOLD = 0.75;
/** One action can be reported twice (as a tap and as an action), and the next track takes this one's place. */
const REST_MS = 600;
const SPRING = { duration: 380, dampingRatio: 0.8 };

// A device with no motor rejects, and that must not matter.
const click = () => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium).catch(() => {});
const buzz = () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});

interface SwipeOptions {
  /** How far the thumb can move, in points. */
  travel: number;
  disabled: boolean;
  onSwipe: () => void;
  /** A tap, or a swipe that stopped short. */
  onShort: () => void;
}

export function useSwipe({ travel, disabled, onSwipe, onShort }: SwipeOptions) {
  const progress = useSharedValue(0);
  // Measured from the first touch: the gesture's own translation leaves out the start of a quick flick.
  const startX = useSharedValue(0);
  const firedAt = useRef(Number.NEGATIVE_INFINITY);

  const resting = () => performance.now() - firedAt.current < REST_MS;

  // In browsers the release of Enter arrives as a tap, just after it fired.
  function fallShort() {
    if (!resting()) onShort();
  }

  function fire() {
    if (disabled || resting()) return;
    firedAt.current = performance.now();
    progress.set(withSequence(withTiming(1, { duration: 90 }), withSpring(0, SPRING)));
    buzz();
    onSwipe();
  }

  const gesture = usePanGesture({
    testID: 'swipe',
    enabled: !disabled,
    activeOffsetX: 6,
    // Generous, because a thumb moves in an arc; a page's scroll still wins when it starts upright.
    failOffsetY: [-24, 24],
    onBegin: ({ absoluteX }) => {
      'worklet';
      startX.set(absoluteX);
    },
    onUpdate: ({ absoluteX }) => {
      'worklet';
      const next = Math.min(1, Math.max(0, (absoluteX - startX.get()) / travel));
      if (next >= THRESHOLD !== progress.get() >= THRESHOLD) scheduleOnRN(click);
      progress.set(next);
    },
    onDeactivate: ({ absoluteX, canceled }) => {
      'worklet';
      progress.set(withSpring(0, SPRING));
      if (!canceled) scheduleOnRN(absoluteX - startX.get() >= travel * THRESHOLD ? fire : fallShort);
    },
    onTouchesUp: () => {
      'worklet';
      if (progress.get() > 0) return;
      progress.set(withSequence(withTiming(0.1, { duration: 140 }), withSpring(0, SPRING)));
      scheduleOnRN(fallShort);
    },
  });

  return { gesture, progress, fire };
}
