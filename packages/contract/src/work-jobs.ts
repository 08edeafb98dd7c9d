import * as v from 'valibot';
import { Fence } from './days.ts';
import { problems } from './problem.ts';
import { route } from './route.ts';
import { ClientId, Created, Done, Id, InCompany, InstantIn, Name, OfMembership, text } from './values.ts';

export const workJobProblem = problems({
  JOB_NAME_TAKEN: [409, 'Another job has that name or code.'],
  JOB_IN_USE: [409, 'Time has been recorded on this job. Archive it instead.'],
  JOB_CLOSED: [409, 'That job is no longer offered, so the time is under no job. Your punches are not affected.'],
  NOT_IN_A_STINT: [400, 'Choose a time at which the person was clocked in.'],
});

export const WorkJobFields = v.object({
  name: Name,
  code: v.nullish(text(40)),
  /** Offers it only at this branch. */
  branchId: v.nullish(Id),
  /** Suggests it at this site, and offers it only at the site's branch. */
  siteId: v.nullish(Id),
  archived: v.optional(v.boolean(), false),
});

const WorkJob = v.object({
  id: v.string(),
  name: v.string(),
  code: v.nullable(v.string()),
  branchId: v.nullable(v.string()),
  siteId: v.nullable(v.string()),
  archived: v.boolean(),
  /** Its site, where that is at one of the caller's own branches. */
  site: v.nullable(Fence),
});

const PATH = '/companies/{companyId}/jobs';
const Change = { ...OfMembership, from: InstantIn, jobId: v.nullable(Id) };

export const workJobs = {
  list: route('GET', PATH, 'The company’s jobs by name, archived ones too')
    .input(v.object(InCompany))
    .output(v.object({ jobs: v.array(WorkJob) })),
  create: route('POST', PATH, 'Add a job')
    .input(v.object({ ...InCompany, ...WorkJobFields.entries }))
    .output(Created),
  update: route('PUT', `${PATH}/{id}`, 'Change, archive or restore a job')
    .input(v.object({ ...InCompany, id: Id, ...WorkJobFields.entries }))
    .output(Done),
  remove: route('DELETE', `${PATH}/{id}`, 'Delete a job that was never used')
    .input(v.object({ ...InCompany, id: Id }))
    .output(Done),
  switch: route('POST', '/memberships/{membershipId}/job-switches', 'Work on a job from an instant of one’s own stint')
    .input(v.object({ ...Change, id: ClientId, chosenAt: v.optional(InstantIn) }))
    .output(Done),
  assign: route('POST', '/memberships/{membershipId}/job-assignments', 'Set a member’s job until their next switch')
    .input(v.object(Change))
    .output(Done),
};
