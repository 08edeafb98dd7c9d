import type { Outputs } from '@timekeeping/contract';
import { allowedPunches, type Instant, type PunchType, stateAfter, type WorkState } from '@timekeeping/rules';
import { instantOrNull } from '@/data/instants';
import { type AnyPunch, type Items, isPending, isPunch } from './items';

/** The server's answer, and the outbox's latest acknowledgement at the time of asking. */
export type CrewSnapshot = Outputs['crew']['list'] & { ackedThrough: Instant };

export interface CrewMember {
  membershipId: string;
  name: string;
  state: WorkState;
  lastPunchAt: Instant | null;
  /** When the running stint becomes a missing punch, where that is known. */
  deadline: Instant | null;
  /** The user, whose punch is an ordinary one. */
  own?: boolean;
}

export const canPunch = ({ state }: CrewMember, type: PunchType): boolean => allowedPunches(state).includes(type);

function punchesByMember(items: Items): Map<string, AnyPunch[]> {
  const byMember = new Map<string, AnyPunch[]>();
  for (const item of items.filter(isPunch)) {
    const made = byMember.get(item.membershipId);
    if (made) made.push(item);
    else byMember.set(item.membershipId, [item]);
  }
  return byMember;
}

/** A punch from before the member's last cannot change how they stand, so to apply one twice changes nothing. */
function after(member: CrewMember, { type, at }: AnyPunch): CrewMember {
  if (at <= (member.lastPunchAt ?? -1) || !canPunch(member, type)) return member;
  return { ...member, state: stateAfter(type), lastPunchAt: at, deadline: type === 'out' ? null : member.deadline };
}

function fold(members: readonly CrewMember[], items: Items): CrewMember[] {
  const made = punchesByMember(items);
  return members.map((member) => (made.get(member.membershipId) ?? []).reduce(after, member));
}

/** The server's list with the device's punches that it does not include yet. */
export function viewCrew({ members, ackedThrough }: CrewSnapshot, items: Items): CrewMember[] {
  const unheard = items.filter(({ delivery }) =>
    delivery.state === 'synced' ? !delivery.held && delivery.ackedAt > ackedThrough : delivery.state === 'pending',
  );
  const served = members.map((member) => ({
    ...member,
    lastPunchAt: instantOrNull(member.lastPunchAt),
    deadline: instantOrNull(member.deadline),
  }));
  return fold(served, unheard);
}

/** Those of the people on a screen who can still make this punch, given what was stored since it was drawn. */
export const takersOf = (chosen: readonly CrewMember[], items: Items, type: PunchType): CrewMember[] =>
  fold(chosen, items.filter(isPending)).filter((member) => canPunch(member, type));
