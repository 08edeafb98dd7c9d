import { constants, getPriority, setPriority } from 'node:os';
import type { Order } from './backup/save.ts';

// Before anything is loaded, so that all of the work gives way to the server's.
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));

// The server has the answer, or is gone.
process.once('disconnect', () => process.exit());

process.once('message', async ({ order, scratch }: { order: Order; scratch: string }) => {
  const { saveBackup } = await import('./backup/save.ts');
  const answer = await saveBackup(order, scratch).then(
    (made) => ({ made }),
    (error) => ({ failure: error.message || error.code }),
  );
  process.send?.(answer);
});
