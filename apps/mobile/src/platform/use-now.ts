import type { Instant } from '@timekeeping/rules';
import { useEffect, useReducer } from 'react';
import { onForeground } from './signals';

/**
 * The time now, with a render at each whole `stepMs` since `origin`. Timers stop while a phone sleeps, so waking
 * renders too.
 */
export function useNow(stepMs: number, origin: Instant = 0): Instant {
  const [renders, render] = useReducer((count: number) => count + 1, 0);
  useEffect(() => onForeground(render), []);
  // biome-ignore lint/correctness/useExhaustiveDependencies: each tick sets the timer for the next
  useEffect(() => {
    const timer = setTimeout(render, stepMs - ((Date.now() - origin) % stepMs));
    return () => clearTimeout(timer);
  }, [stepMs, origin, renders]);
  return Date.now();
}
