import {MS_PER_MINUTE} from '../../../src/utils/dates';
import {omitCancelled, SLOT_STEP_MIN} from '../schedules/daySchedules';
import {parseInterval, subtractIntervals} from '../schedules/intervals';

const MIN_GAP_MS = 30 * MS_PER_MINUTE;
const SLOT_STEP_MS = SLOT_STEP_MIN * MS_PER_MINUTE;

const getBlockedInterval = appointment => {
  const {startMs, endMs} = parseInterval(appointment);
  return {startMs, endMs: endMs + appointment.bufferMin * MS_PER_MINUTE};
};

/** Returns the free parts of the work hours after `nowMs`, each from a quarter-hour. */
const listGaps = ({openIntervals, appointments}, nowMs) =>
  subtractIntervals(openIntervals, omitCancelled(appointments).map(getBlockedInterval))
    .map(gap => ({...gap, startMs: Math.ceil(Math.max(gap.startMs, nowMs) / SLOT_STEP_MS) * SLOT_STEP_MS}))
    .filter(({startMs, endMs}) => endMs - startMs >= MIN_GAP_MS);

/** Returns the appointments, time off and free gaps of `schedules` in order. Each has a `kind` and its `schedule`. */
export const buildListEntries = (schedules, nowMs) =>
  schedules
    .flatMap(schedule => {
      const buildEntry = kind => record => ({kind, id: record.id, record, schedule, ...parseInterval(record)});
      return [
        ...schedule.timeOff.map(buildEntry('timeOff')),
        ...schedule.appointments.map(buildEntry('appointment')),
        ...listGaps(schedule, nowMs).map(gap => ({
          kind: 'gap',
          id: `${schedule.member.id}:${gap.endMs}`,
          schedule,
          ...gap,
        })),
      ];
    })
    .sort((left, right) => left.startMs - right.startMs);
