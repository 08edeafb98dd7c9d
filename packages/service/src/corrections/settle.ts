import { correctionProblem, type Decision } from '@timekeeping/contract';
import type * as v from 'valibot';
import type { Reach } from '../access/reach.ts';
import { raiseAlert, resolveAlert } from '../alerts/raise.ts';
import { audit, saltFor } from '../audit/audit.ts';
import { decisionRecord, punchChange } from '../audit/person-records.ts';
import { rederive } from '../days/rederive.ts';
import { fromJson } from '../db/columns.ts';
import { storePunch } from '../punches/store.ts';
import type { Tx } from '../write.ts';
import { earliestOf } from './change.ts';
import type { Change } from './tables.ts';
import { tryChange } from './trial.ts';

export type Verdict = v.InferOutput<typeof Decision> & { id: string };
type Withdrawal = { id: string; status: 'withdrawn'; comment?: undefined };

/** Refuses a change that no longer fits, and stores the minutes that it adds or removes. */
async function measureChange(tx: Tx, { member }: Reach, correctionId: string, change: Change) {
  const { obstacle, voided, measureEffect } = await tryChange(tx.db, member, change, tx.now);
  if (obstacle) throw correctionProblem(obstacle);
  const effectMin = measureEffect();
  await tx.db.updateTable('corrections').set({ effectMin }).where('id', '=', correctionId).execute();
  return { correctionId, change, voided, effectMin };
}

async function applyChange(
  tx: Tx,
  { member, standing: by }: Reach,
  { correctionId, change, voided }: Awaited<ReturnType<typeof measureChange>>,
) {
  const { companyId, personId } = member;
  for (const punch of voided) {
    const punchId = punch.id;
    await tx.db.insertInto('punch_voids').values({ punchId, companyId, correctionId }).execute();
    const records = [punchChange(punch, { voidedBy: correctionId })];
    await audit(tx, { by, action: 'punch.voided', subjectId: punchId, personId, data: { correctionId }, records });
  }
  for (const { type, time, restart } of change.adds) {
    const origin = { source: 'correction', madeBy: by.personId, correctionId } as const;
    await storePunch(tx, member, { id: tx.newId(), type, deviceTime: time, restart, ...origin });
  }
  await rederive(tx, member, earliestOf(change));
}

/** Decides a pending correction, and applies it if approved. The caller has locked the person. */
export async function settle(tx: Tx, reach: Reach, { id, status, comment }: Verdict | Withdrawal) {
  const { member, standing: by, own } = reach;
  const correction = await tx.db
    .updateTable('corrections')
    .set({
      status,
      comment: comment || null,
      commentSalt: saltFor(tx, comment),
      decidedBy: by.personId,
      decidedAt: tx.now,
    })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirst();
  if (!correction) throw correctionProblem('ALREADY_DECIDED');

  const approved = status === 'approved' ? await measureChange(tx, reach, id, fromJson(correction.change)) : undefined;
  const records = [decisionRecord({ ...correction, effectMin: approved?.effectMin ?? null })];
  await audit(tx, { by, action: `correction.${status}`, subjectId: id, personId: member.personId, records });
  if (approved) await applyChange(tx, reach, approved);

  const about = { date: correction.date, subjectId: id };
  await resolveAlert(tx, member, { kind: 'correction_requested', ...about });
  if (!own) await raiseAlert(tx, member, { kind: 'correction_decided', ...about }, [member.personId]);
  return { id, status };
}
