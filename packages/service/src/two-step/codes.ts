import { securityProblem } from '@timekeeping/contract';
import { MINUTE } from '@timekeeping/rules';
import { Secret, TOTP } from 'otpauth';
import { tooManyAttempts } from '../accounts/attempts.ts';
import { fromJson, toJson } from '../db/columns.ts';
import type { Db } from '../db/database.ts';
import { needed, type Service } from '../ports.ts';
import { type Tx, write } from '../write.ts';
import type { TwoStepTables } from './tables.ts';

type Authenticator = TwoStepTables['authenticators'];

const MAX_FAILURES = 5;
const FAILURE_WINDOW = 15 * MINUTE;
const RECOVERY_CODES = 10;

export const sealedFor = (userId: string) => `authenticator ${userId}`;

export const confirmedAuthenticator = (db: Db, userId: string) =>
  db
    .selectFrom('authenticators')
    .selectAll()
    .where('userId', '=', userId)
    .where('confirmedAt', 'is not', null)
    .executeTakeFirst();

/** Each has 80 random bits, so a plain hash is enough to keep it. */
export function newRecoveryCodes({ credentials }: Service) {
  const codes = Array.from({ length: RECOVERY_CODES }, () => new Secret({ size: 10 }).base32);
  return {
    recoveryCodes: codes.map((code) => code.replace(/.{4}(?!$)/g, '$&-')),
    recoveryHashes: toJson(codes.map((code) => credentials.digest(code))),
  };
}

/** The change that uses the code up, or null for a wrong one. */
function usingUp(service: Service, row: Authenticator, code: string, timestamp: number): Partial<Authenticator> | null {
  if (/^\d{6}$/.test(code)) {
    const totp = new TOTP({ secret: needed(service.vault).unseal(row.sealedSecret, sealedFor(row.userId)) });
    const drift = totp.validate({ token: code, timestamp, window: 1 });
    const counter = drift === null ? 0 : totp.counter({ timestamp }) + drift;
    return counter > row.lastCounter ? { lastCounter: counter } : null;
  }
  // The codes have no 0, 1 or 8, which are easily read for O, I and B.
  const hash = service.credentials.digest(code.replaceAll('0', 'O').replaceAll('1', 'I').replaceAll('8', 'B'));
  const hashes = fromJson(row.recoveryHashes);
  return hashes.includes(hash) ? { recoveryHashes: toJson(hashes.filter((other) => other !== hash)) } : null;
}

/** Runs `body` if the code is right, in the transaction that uses the code up. */
export async function withCode<Result>(
  service: Service,
  { userId, code }: { userId: string; code: string },
  body: (tx: Tx, authenticator: Authenticator) => Promise<Result>,
): Promise<Result> {
  const passed = await write(service, async (tx) => {
    const update = tx.db.updateTable('authenticators').where('userId', '=', userId);
    // The update locks the row, so guesses that are sent together are counted one by one.
    const row = await update.set({ userId }).returningAll().executeTakeFirst();
    if (!row) throw securityProblem('TWO_STEP_IS_OFF');
    const { failures, failuresEndAt } =
      row.failuresEndAt > tx.now ? row : { failures: 0, failuresEndAt: tx.now + FAILURE_WINDOW };
    if (failures >= MAX_FAILURES) throw tooManyAttempts(failuresEndAt - tx.now);

    const used = usingUp(service, row, code, tx.now);
    await update.set(used ?? { failures: failures + 1, failuresEndAt }).execute();
    return used && { result: await body(tx, row) };
  });
  // Thrown only now, since an error in the transaction would undo the count.
  if (!passed) throw securityProblem('WRONG_CODE');
  return passed.result;
}

/** Every way into an existing account writes through this, so that none of them avoids the second step. */
export async function afterSecondStep<Result>(
  service: Service,
  { userId, code }: { userId: string; code: string | undefined },
  body: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  if (!(await confirmedAuthenticator(service.store.db, userId))) return write(service, body);
  if (!code) throw securityProblem('CODE_NEEDED');
  return withCode(service, { userId, code }, body);
}
