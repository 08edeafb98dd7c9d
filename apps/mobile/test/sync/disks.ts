import 'fake-indexeddb/auto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { openOutboxStore as openSqlite } from '@/platform/outbox-store';
import { openOutboxStore as openIndexedDb } from '@/platform/outbox-store.web';

vi.mock('expo-sqlite', () => import('./expo-sqlite'));

/** Each makes an empty disk, and returns a way to open the outbox's store on it, as every launch does. */
export const DISKS = {
  phone() {
    const folder = mkdtempSync(join(tmpdir(), 'outbox-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    return () => openSqlite(join(folder, 'outbox.db'));
  },
  browser() {
    const name = crypto.randomUUID();
    return () => openIndexedDb(name);
  },
};

export const PLATFORMS = Object.keys(DISKS);
