import { expect, test } from 'vitest';
import { covers, highestRole, roleOver, scopeOf } from '../src/index.ts';

const MEMBERS = {
  teammate: { teamId: 'bakers', departmentId: 'kitchen' },
  neighbour: { teamId: 'cooks', departmentId: 'kitchen' },
  stranger: { teamId: 'drivers', departmentId: 'delivery' },
  teamless: { teamId: null, departmentId: null },
};
const seat = (role, beside = 'teammate') => ({ role, ...MEMBERS[beside] });
const reached = (seats, atLeast?) =>
  Object.keys(MEMBERS).filter((name) => covers(scopeOf(seats, atLeast), MEMBERS[name]));

test.each([
  ['no seat', [], []],
  ['an employee', [seat('employee')], []],
  ['a lead with no team', [seat('team_lead', 'teamless')], []],
  ['a manager with no team', [seat('dept_manager', 'teamless')], []],
  ['a lead', [seat('team_lead')], ['teammate']],
  ['a manager', [seat('dept_manager')], ['teammate', 'neighbour']],
  ['a lead who also works in another team', [seat('team_lead'), seat('employee', 'stranger')], ['teammate']],
  ['a lead of two teams', [seat('team_lead'), seat('team_lead', 'stranger')], ['teammate', 'stranger']],
  ['an admin', [seat('admin', 'teamless')], Object.keys(MEMBERS)],
])('whom %s reaches', (_, seats, expected) => {
  expect(reached(seats)).toEqual(expected);
});

test('a seat below the role that is asked for gives nothing', () => {
  const seats = [seat('team_lead'), seat('dept_manager', 'stranger')];
  expect(reached(seats, 'dept_manager')).toEqual(['stranger']);
  expect(reached(seats, 'admin')).toEqual([]);
  expect(reached([seat('employee')], 'employee')).toEqual([]);
});

test('power over a member comes only from the seats that reach them', () => {
  const seats = [seat('team_lead', 'stranger'), seat('dept_manager'), seat('team_lead')];
  const roles = Object.values(MEMBERS).map((member) => roleOver(seats, member));
  expect(roles).toEqual(['dept_manager', 'dept_manager', 'team_lead', null]);
});

test('the highest role is employee where there is no seat', () => {
  expect([highestRole([]), highestRole([seat('admin'), seat('team_lead')])]).toEqual(['employee', 'admin']);
});
