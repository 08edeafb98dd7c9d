import { ALL_TARGETS, prepare } from '../checkout/prepare.js';

/** Playwright's global setup: the specs run against dist, which must not be stale. */
export default function setup() {
  return prepare(ALL_TARGETS);
}
