import { copyFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { sqliteFileIn } from '../../../server/src/database/open.ts';
import type { TestServer } from '../../../server/test/support/index.ts';

/** Returns a way to put the server back to this moment, with the new epoch that a restore gives it. */
export async function backUp(running: TestServer) {
  /** The pause lets the client see that its kept connections have closed. */
  async function restart(whileDown) {
    await running.restart(whileDown);
    await setTimeout(50);
  }
  const file = sqliteFileIn(running.dataDir);
  await restart(() => copyFileSync(file, `${file}.backup`));
  return () =>
    restart(() => {
      copyFileSync(`${file}.backup`, file);
      new Database(file).exec("delete from server_state where name = 'dataEpoch'").close();
    });
}
