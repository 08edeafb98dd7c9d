/** Lowest first. */
export const ROLES = ['employee', 'team_lead', 'dept_manager', 'admin'] as const;
export type Role = (typeof ROLES)[number];

export const rankOf = (role: Role): number => ROLES.indexOf(role);

/** An active membership, as far as it gives power over others. */
export interface Seat {
  role: Role;
  teamId: string | null;
  departmentId: string | null;
}

/** Whom someone's seats of one role or higher reach. */
export interface Scope {
  everyone: boolean;
  teamIds: string[];
  departmentIds: string[];
}

export function scopeOf(seats: readonly Seat[], atLeast: Role = 'team_lead'): Scope {
  const scope: Scope = { everyone: false, teamIds: [], departmentIds: [] };
  for (const { role, teamId, departmentId } of seats) {
    if (rankOf(role) < rankOf(atLeast)) continue;
    if (role === 'admin') scope.everyone = true;
    else if (role === 'dept_manager' && departmentId) scope.departmentIds.push(departmentId);
    else if (role === 'team_lead' && teamId) scope.teamIds.push(teamId);
  }
  return scope;
}

export function covers(scope: Scope, { teamId, departmentId }: Omit<Seat, 'role'>): boolean {
  return (
    scope.everyone ||
    (teamId !== null && scope.teamIds.includes(teamId)) ||
    (departmentId !== null && scope.departmentIds.includes(departmentId))
  );
}

/** The highest role through which the seats reach a member, or null where none does. */
export function roleOver(seats: readonly Seat[], member: Omit<Seat, 'role'>): Role | null {
  let highest: Role | null = null;
  for (const seat of seats) {
    if (covers(scopeOf([seat]), member) && (!highest || rankOf(seat.role) > rankOf(highest))) highest = seat.role;
  }
  return highest;
}

export function highestRole(seats: readonly Pick<Seat, 'role'>[]): Role {
  return seats.reduce<Role>((top, { role }) => (rankOf(role) > rankOf(top) ? role : top), 'employee');
}
