import moment from 'moment-timezone';

/** Thins the sorted instants `starts` to at most one an hour, beginning with the earliest. */
export const listHourlyStarts = starts => {
  const hourlyStarts = starts.slice(0, 1);
  for (const start of starts) {
    if (moment(start).diff(hourlyStarts[hourlyStarts.length - 1], 'hours') >= 1) {
      hourlyStarts.push(start);
    }
  }
  return hourlyStarts;
};
