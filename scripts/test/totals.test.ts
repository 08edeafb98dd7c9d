import { expect, test } from 'vitest';
import { addUp, countsOf } from '../testing/totals.js';

test('a runner that fails outside any test counts as a failure', () => {
  expect(addUp([countsOf({ numPassedTests: 4 }, false), countsOf({}, false)]).line).toBe('4 passed, 2 failed');
});

test('the closing line sums all runners', () => {
  const jest = countsOf({ numPassedTests: 4, numFailedTests: 2, numPendingTests: 1 }, false);
  const playwright = countsOf({ stats: { expected: 3, unexpected: 0, flaky: 0, skipped: 0 } }, true);
  expect(addUp([jest, playwright])).toEqual({ failed: 2, line: '7 passed, 2 failed, 1 skipped' });
});
