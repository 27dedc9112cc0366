import moment from 'moment-timezone';

const MAX_UNFILTERED_COUNT = 5;

/** Returns all of a few sorted `starts`, and of many at most one an hour, beginning with the earliest. */
export const listSuggestedStarts = starts => {
  if (starts.length <= MAX_UNFILTERED_COUNT) {
    return starts;
  }
  const hourlyStarts = [starts[0]];
  for (const start of starts) {
    if (moment(start).diff(hourlyStarts[hourlyStarts.length - 1], 'hours') >= 1) {
      hourlyStarts.push(start);
    }
  }
  return hourlyStarts;
};
