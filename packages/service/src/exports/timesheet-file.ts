import { DEFAULT_PAYROLL_SETTINGS, MAX_EXPORT_DAYS } from '@timekeeping/contract';
import { reachMember } from '../access/reach.ts';
import { checkRange } from '../days/range.ts';
import { needed } from '../ports.ts';
import { signedIn } from '../procedure.ts';
import type { TaskContext } from '../tasks.ts';
import { selectPayees } from './coverage.ts';
import { FORMATS } from './formats.ts';
import { fileSightOf } from './sight.ts';
import { type FileRequest, openSource } from './source.ts';

export async function readTimesheetFile(task: TaskContext, request: FileRequest & { membershipId: string }) {
  const members = await selectPayees(task.db).where('memberships.id', '=', request.membershipId).execute();
  const chunks = [];
  // A copy, since a chunk may be a view of a buffer that holds other things.
  for await (const chunk of needed(task.writers).pdf(await openSource(task, request, members))) {
    chunks.push(new Uint8Array(chunk));
  }
  return chunks;
}

/** One member's PDF is small, so it is made at once and not kept. */
export const timesheet = signedIn.exports.timesheet.handler(async ({ input, context: { service, db, viewer } }) => {
  const { member, standing } = await reachMember(db, viewer, input.membershipId);
  const { companyId, personId } = member;
  checkRange(input, MAX_EXPORT_DAYS);
  const request = {
    ...input,
    ...fileSightOf(standing, 'pdf'),
    companyId,
    personId,
    settings: DEFAULT_PAYROLL_SETTINGS,
    createdAt: service.now(),
  };
  const { fileName, type } = FORMATS.pdf;
  return new File(await service.runTask('readTimesheetFile', request), fileName(input), { type });
});
