import { foldForSearch, type Outputs } from '@timekeeping/contract';

type ServedMember = Outputs['status']['list']['members'][number];
export type StatusEvent = Outputs['status']['stream'] extends AsyncIterable<infer Event> ? Event : never;
export type TeamMember = ServedMember & { searchKey: string };

export interface Board {
  /** The server's clock when it told this. */
  at: string;
  /** By name. */
  members: TeamMember[];
}

const withKey = (member: ServedMember): TeamMember => ({
  ...member,
  searchKey: foldForSearch(`${member.name}\t${member.email ?? ''}`),
});

const byName = ({ searchKey: a }: TeamMember, { searchKey: b }: TeamMember) => (a < b ? -1 : Number(a > b));

export const boardOf = ({ at, members }: Pick<StatusEvent, 'at' | 'members'>): Board => ({
  at,
  members: members.map(withKey).sort(byName),
});

/** Rows that did not change stay the same objects, and the list is sorted again only for a new or changed name. */
export function applyEvent(board: Board | undefined, event: StatusEvent): Board {
  if (!board || event.type === 'snapshot') return boardOf(event);
  const { at } = event;
  if (event.members.length + event.removed.length === 0) return { at, members: board.members };

  const incoming = new Map(event.members.map((member) => [member.membershipId, withKey(member)]));
  const removed = new Set(event.removed);
  const members: TeamMember[] = [];
  for (const old of board.members) {
    const latest = incoming.get(old.membershipId) ?? old;
    if (removed.has(old.membershipId) || latest.searchKey !== old.searchKey) continue;
    incoming.delete(old.membershipId);
    members.push(latest);
  }
  return { at, members: incoming.size === 0 ? members : [...members, ...incoming.values()].sort(byName) };
}
