import type { StatusEvent } from './status-board';

/** At a shift change events never pause, and each costs a pass over the whole company. */
const GATHER_MS = 1000;

/** One event that leaves a board as the two would. */
function merged(first: StatusEvent, next: StatusEvent): StatusEvent {
  const told = new Set([...next.members.map(({ membershipId }) => membershipId), ...next.removed]);
  return {
    ...next,
    members: [...first.members.filter(({ membershipId }) => !told.has(membershipId)), ...next.members],
    removed: [...first.removed.filter((membershipId) => !told.has(membershipId)), ...next.removed],
  };
}

/** Passes on a snapshot, or a change after a pause, at once. Changes that follow closely go as one a second. */
export function gatherEvents(pass: (event: StatusEvent) => void) {
  let waiting: StatusEvent | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function drop() {
    clearTimeout(timer);
    timer = waiting = undefined;
  }

  function flush() {
    const event = waiting;
    drop();
    if (!event) return;
    if (event.type === 'change') timer = setTimeout(flush, GATHER_MS);
    pass(event);
  }

  return {
    drop,
    add(event: StatusEvent) {
      waiting = waiting && event.type === 'change' ? merged(waiting, event) : event;
      if (!timer || event.type === 'snapshot') flush();
    },
  };
}
