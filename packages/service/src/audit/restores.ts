import type { Service } from '../ports.ts';
import { write } from '../write.ts';
import { audit } from './audit.ts';
import { standingKey } from './company-records.ts';
import { isoTime } from './records.ts';

/** A restore cuts every chain short. Each company's chain says so at the next start, which explains the receipts since. */
export async function declareRestore(service: Service): Promise<void> {
  await write(service, async (tx) => {
    const restore = await tx.db
      .deleteFrom('server_state')
      .where('name', '=', 'restoredFrom')
      .returning('value')
      .executeTakeFirst();
    if (!restore) return;
    const data = { backupMadeAt: restore.value, restoredAt: isoTime(tx.now) };
    for (const { id: companyId } of await tx.db.selectFrom('companies').select('id').execute()) {
      const records = [{ ...standingKey('restore', tx.newId()), fields: data }];
      const by = { companyId, personId: null };
      await audit(tx, { by, action: 'server.restored', subjectId: companyId, data, records });
    }
  });
}
