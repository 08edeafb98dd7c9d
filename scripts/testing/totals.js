/**
 * @typedef {{ passed: number, failed: number, skipped: number }} Counts
 * @typedef {{ numPassedTests?: number, numFailedTests?: number, numPendingTests?: number }} JestReport Vitest's too.
 * @typedef {{ stats?: { expected: number, unexpected: number, flaky: number, skipped: number } }} PlaywrightReport
 */

/** @param {JestReport & PlaywrightReport} report @param {boolean} exitedCleanly @returns {Counts} */
export function countsOf({ stats, numPassedTests = 0, numFailedTests = 0, numPendingTests = 0 }, exitedCleanly) {
  const counts = stats
    ? { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped }
    : { passed: numPassedTests, failed: numFailedTests, skipped: numPendingTests };
  // A runner can fail outside any test, as when a file doesn't load.
  return exitedCleanly ? counts : { ...counts, failed: Math.max(counts.failed, 1) };
}

/** @param {Counts[]} results */
export function addUp(results) {
  /** @param {keyof Counts} key */
  const sum = (key) => results.reduce((total, counts) => total + counts[key], 0);
  const skipped = sum('skipped') > 0 ? `, ${sum('skipped')} skipped` : '';
  return { failed: sum('failed'), line: `${sum('passed')} passed, ${sum('failed')} failed${skipped}` };
}
