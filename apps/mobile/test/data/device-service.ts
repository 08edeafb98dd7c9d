import { randomUUID } from 'node:crypto';
import { startDeviceService } from '@/data/on-device/service';

export const DEVICE_FILE = 'timekeeping-device';

/** The mode "on this device only" over a better-sqlite3 database. Its files go in `texts`. */
export const deviceServiceOn = (db, now: () => number, texts = new Map()) =>
  startDeviceService({
    sqlite: {
      query(sql, parameters) {
        const statement = db.prepare(sql);
        if (statement.reader) return { rows: statement.all(parameters) };
        return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
      },
    },
    keyValue: { get: (key) => texts.get(key) ?? null, set: texts.set.bind(texts), remove: texts.delete.bind(texts) },
    now,
    randomId: randomUUID,
  });
