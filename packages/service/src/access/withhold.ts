/** What a caller sees beyond the hours. Members see both, within their scope; an auditor, what was granted. */
export interface Sight {
  seesCoordinates: boolean;
  /** Kinds of leave, which can tell of someone's health, and in files also e-mail addresses and payroll ids. */
  seesPayrollDetails: boolean;
}

/** A fence goes too: with "inside", it says where someone was. */
const COORDINATES = {
  ...{ lat: null, lng: null, accuracyM: null },
  ...{ geofenceLat: null, geofenceLng: null, fences: [], sites: [], site: null, mapboxToken: null },
};
export const UNNAMED_LEAVE = { typeName: 'Leave', payCode: 'LEAVE' };
const PAYROLL_DETAILS = { ...UNNAMED_LEAVE, typeId: null, payrollId: null };

/** An answer as an auditor gets it. Fields go by their name, at any depth, so a new answer is covered from the start. */
export function withhold<Answer>(answer: Answer, sight: Sight): Answer {
  const inPlace: Record<string, unknown> = {
    email: null,
    ...(!sight.seesCoordinates && COORDINATES),
    ...(!sight.seesPayrollDetails && PAYROLL_DETAILS),
  };
  function copy(value: unknown): unknown {
    if (Array.isArray(value)) return value.map(copy);
    // A file or a stream withholds for itself.
    if (!value || typeof value !== 'object' || value instanceof Blob || Symbol.asyncIterator in value) return value;
    return Object.fromEntries(
      Object.entries(value).map(([name, inner]) => [name, Object.hasOwn(inPlace, name) ? inPlace[name] : copy(inner)]),
    );
  }
  return copy(answer) as Answer;
}
