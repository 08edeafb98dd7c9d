import { readFile } from 'node:fs/promises';
import { Command } from 'commander';

export const verifyCommand = new Command('verify')
  .description('check an evidence pack, with no server')
  .argument('<FILE>', 'the pack, a zip file')
  .option('--receipts <FILE...>', 'receipts that a worker has saved from the app')
  .option('--key <KEY>', 'the signing key that the pack must bear, as the server lists it')
  .action(async (file: string, options: { receipts?: string[]; key?: string }) => {
    const [{ verifyPack }, { readReceipts }, { printable, reportOf }, { legacyHookDecode }] = await Promise.all([
      import('../evidence/verify/pack.ts'),
      import('../evidence/verify/receipts.ts'),
      import('../evidence/verify/report.ts'),
      import('@exodus/bytes/encoding-lite.js'),
    ]);
    const saved = (options.receipts ?? []).map(async (name) =>
      readReceipts(name, legacyHookDecode(await readFile(name))),
    );
    const receipts = (await Promise.all(saved)).flat();
    const verdict = await verifyPack(file, receipts).catch((error) =>
      Promise.reject(new Error(printable(error.message))),
    );

    const { faults, counts, kid } = verdict;
    if (options.key && options.key !== kid) faults.push('The pack is not signed with the key that was given.');
    // Or the worker would take "OK" for a check of their receipts.
    if (receipts.length > 0 && counts.receipts === 0)
      faults.push('None of the receipts is of this pack’s people and dates.');
    console.log(reportOf(verdict, receipts).join('\n'));
    if (faults[0]) throw new Error(printable(faults[0]));
  });
