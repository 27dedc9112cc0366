const INITIAL_DELAY_MS = 400;
const MAX_DELAY_MS = 15_000;

/** The random factor spreads the retries of many devices after a server restart. */
export const calculateBackoffMs = failureCount =>
  Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);
