import type { BackupTarget } from '@timekeeping/contract';

/** What a server tells its operator about itself. A device that runs the service has no such thing. */
export interface Host {
  version: string;
  database: 'sqlite' | 'postgres';
  backupPlaces: { target: BackupTarget; place: string }[];
}
