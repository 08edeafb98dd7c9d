import { MINUTE } from '@timekeeping/rules';
import { useEffect } from 'react';
import { onAccessEnded } from '@/data/auditors';
import { refreshMe } from '@/data/me';
import { useNow } from '@/platform/use-now';

/** Takes the records off the screen when access ends. The server decides that, as the device's clock may be wrong. */
export function EndOfAccess({ endsAt }: { endsAt: string }) {
  const due = useNow(MINUTE) >= Date.parse(endsAt);
  useEffect(() => {
    if (due) refreshMe();
    return onAccessEnded(refreshMe);
  }, [due]);
  return null;
}
