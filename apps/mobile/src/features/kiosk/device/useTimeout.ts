import { useEffect, useEffectEvent } from 'react';

/** Calls `onTimeout` once `activity` has stayed the same for `ms`. Nobody's turn may be left open for the next person. */
export function useTimeout(ms: number, activity: unknown, onTimeout: () => void): void {
  const expire = useEffectEvent(onTimeout);
  // biome-ignore lint/correctness/useExhaustiveDependencies: each activity starts the wait again
  useEffect(() => {
    const timer = setTimeout(() => expire(), ms);
    return () => clearTimeout(timer);
  }, [ms, activity]);
}
