"""Pure operations on half-open intervals of UTC instants."""

from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from typing import NamedTuple


class Interval(NamedTuple):
    start: datetime
    end: datetime

    def overlaps(self, other: "Interval") -> bool:
        return self.start < other.end and other.start < self.end

    def contains(self, other: "Interval") -> bool:
        return self.start <= other.start and other.end <= self.end


def merge_intervals(intervals: Iterable[Interval]) -> list[Interval]:
    """Return the union of intervals, sorted. Intervals that touch or overlap become one."""
    merged: list[Interval] = []
    for interval in sorted(intervals):
        if merged and interval.start <= merged[-1].end:
            merged[-1] = Interval(merged[-1].start, max(merged[-1].end, interval.end))
        else:
            merged.append(interval)
    return merged


def list_gaps(intervals: Iterable[tuple[datetime, datetime]], bounds: Interval) -> list[Interval]:
    """Return the sorted parts of bounds that no element of intervals covers."""
    gaps = []
    gap_start = bounds.start
    for start, end in sorted(intervals):
        if start >= bounds.end:
            break
        if gap_start < start:
            gaps.append(Interval(gap_start, start))
        if gap_start < end:
            gap_start = end
    if gap_start < bounds.end:
        gaps.append(Interval(gap_start, bounds.end))
    return gaps


def pair_overlapping_intervals(
    left_intervals: Sequence[Interval], right_intervals: Sequence[Interval]
) -> Iterator[tuple[Interval, Interval]]:
    """Yield each overlapping pair in chronological order. Each argument is sorted and has no internal overlap."""
    left_index = right_index = 0
    while left_index < len(left_intervals) and right_index < len(right_intervals):
        left, right = left_intervals[left_index], right_intervals[right_index]
        if left.overlaps(right):
            yield left, right
        if left.end <= right.end:
            left_index += 1
        else:
            right_index += 1
