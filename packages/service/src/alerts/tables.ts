import type { AlertKind } from '@timekeeping/contract';
import type { Instant, LocalDate } from '@timekeeping/rules';

export interface AlertTables {
  alerts: {
    id: string;
    companyId: string;
    /** A person's id. */
    recipientId: string;
    /** Whom it is about. */
    membershipId: string;
    date: LocalDate;
    kind: AlertKind;
    /** Tells apart several alerts of one kind on one day, such as two requests. Else empty. */
    subjectId: string;
    createdAt: Instant;
    readAt: Instant | null;
    resolvedAt: Instant | null;
    /** When it was handed to the notification channels. */
    announcedAt: Instant | null;
  };
}
