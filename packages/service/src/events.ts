export type ServiceEvent =
  /** A member's work status changed. */
  | { type: 'status'; companyId: string; membershipId: string }
  /** Members, roles or teams changed, and with them who may see whom. */
  | { type: 'roster'; companyId: string }
  /** A job has work now, and need not wait for its next turn. */
  | { type: 'work'; job: string };

export interface EventBus {
  publish(event: ServiceEvent): void;
  subscribe(listener: (event: ServiceEvent) => void): () => void;
}

export function createEventBus(): EventBus {
  const listeners = new Set<(event: ServiceEvent) => void>();
  return {
    publish(event) {
      for (const listener of listeners) listener(event);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
