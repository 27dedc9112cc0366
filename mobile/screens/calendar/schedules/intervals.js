// An interval is `{startMs, endMs}` in epoch milliseconds, and excludes its end.
import {weakMapMemoize} from '@reduxjs/toolkit';

// Each change of day reads the interval of every record in the week.
export const parseInterval = weakMapMemoize(({startsAt, endsAt}) => ({
  startMs: Date.parse(startsAt),
  endMs: Date.parse(endsAt),
}));

export const formatInstant = epochMs => new Date(epochMs).toISOString();

export const isOverlapping = (left, right) => left.startMs < right.endMs && right.startMs < left.endMs;

const subtractInterval = (interval, removedInterval) =>
  [
    {startMs: interval.startMs, endMs: Math.min(interval.endMs, removedInterval.startMs)},
    {startMs: Math.max(interval.startMs, removedInterval.endMs), endMs: interval.endMs},
  ].filter(({startMs, endMs}) => startMs < endMs);

/** Returns the parts of `intervals` that no element of `removedIntervals` covers. */
export const subtractIntervals = (intervals, removedIntervals) =>
  removedIntervals.reduce(
    (remainder, removedInterval) => remainder.flatMap(interval => subtractInterval(interval, removedInterval)),
    intervals,
  );
