/** Milliseconds since the epoch. Durations are always differences of instants. */
export type Instant = number;
/** `YYYY-MM-DD` */
export type LocalDate = string;
/** `HH:mm` */
export type LocalTime = string;
