import { useState } from 'react';
import { errorMessage } from '@/i18n';

/** For a button outside a form: whether its action is running, and why it last failed. */
export function useAttempt() {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<string>();

  async function run(action: () => Promise<unknown>) {
    setBusy(true);
    setFailure(undefined);
    await action().catch((error) => setFailure(errorMessage(error)));
    setBusy(false);
  }
  return { busy, failure, run };
}
