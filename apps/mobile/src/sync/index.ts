export { type CrewMember, canPunch } from './crew-view';
export { syncNow } from './current-outbox';
export type { CorrectionItem, OutboxItem } from './items';
export { useClock } from './use-clock';
export { useCrew } from './use-crew';
export { useOnSettled, useOutbox } from './use-outbox';
