export { type CrewMember, canPunch } from './crew-view';
export { syncNow } from './current-outbox';
export type { CorrectionItem, CorrectionRequest, NoteItem, OutboxItem, PunchItem } from './items';
export { type Clock, useClock } from './use-clock';
export { useCrew } from './use-crew';
export { useOnSettled, useOutbox } from './use-outbox';
