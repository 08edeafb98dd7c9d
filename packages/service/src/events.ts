export type ServiceEvent =
  /** A member's work status changed. */
  | { type: 'status'; companyId: string; membershipId: string }
  /** Members, roles or teams changed, and with them who may see whom. */
  | { type: 'roster'; companyId: string }
  /** A job has work now, and need not wait for its next turn. */
  | { type: 'work'; job: string };

type Listener = (event: ServiceEvent) => void;

/** An event from another server can get lost, so whoever must not miss one also reads the database now and then. */
export interface EventBus {
  publish(event: ServiceEvent): void;
  /** With `about`, the listener hears only of that member's status or that company's roster, and costs others nothing. */
  subscribe(listener: Listener, about?: string): () => void;
}

const EVERYTHING = '*';

function subjectOf(event: ServiceEvent): string {
  if (event.type === 'status') return event.membershipId;
  return event.type === 'roster' ? event.companyId : event.job;
}

export function createEventBus(): EventBus {
  const bySubject = new Map<string, Set<Listener>>();
  return {
    publish(event) {
      for (const subject of [EVERYTHING, subjectOf(event)]) {
        for (const listener of bySubject.get(subject) ?? []) listener(event);
      }
    },
    subscribe(listener, about = EVERYTHING) {
      const listeners = bySubject.get(about) ?? new Set();
      bySubject.set(about, listeners.add(listener));
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) bySubject.delete(about);
      };
    },
  };
}
