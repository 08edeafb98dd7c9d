import { type Instant, MINUTE } from '@timekeeping/rules';
import { useEffect, useState } from 'react';

export function useNow(): Instant {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE / 2);
    return () => clearInterval(timer);
  }, []);
  return now;
}
