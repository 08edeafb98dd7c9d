import { erpProblem } from '@timekeeping/contract';
import type { Db } from '../db/database.ts';
import { prepared } from '../db/prepared.ts';
import { needed, type Service } from '../ports.ts';
import type { Attempt } from './port.ts';
import type { Connection } from './tables.ts';

const selectConnection = prepared((db, p: { companyId: string }) =>
  db.selectFrom('erp_connections').selectAll().where('companyId', '=', p.companyId),
);

export const connectionOf = async (db: Db, companyId: string) => (await selectConnection(db, { companyId }))[0];

export async function requireConnection(db: Db, companyId: string): Promise<Connection> {
  const connection = await connectionOf(db, companyId);
  if (!connection) throw erpProblem('ERP_NOT_CONNECTED');
  return connection;
}

export const secretOwner = (companyId: string) => `erp ${companyId}`;

export async function post(service: Service, connection: Connection, id: string, record: object): Promise<Attempt> {
  let secret: string;
  try {
    secret = needed(service.vault).unseal(connection.sealedSecret, secretOwner(connection.companyId));
  } catch {
    // The server was started with a new secret key.
    return { httpStatus: null, failure: 'secret_lost' };
  }
  return needed(service.webhooks).post({ url: connection.url, secret, id, body: JSON.stringify(record) });
}
