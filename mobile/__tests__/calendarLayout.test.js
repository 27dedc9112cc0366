import {buildInstant, TIME_ZONE, TODAY} from './support/times';
import {buildColumn} from '../screens/calendar/grid/columnLayout';
import {findDragItem, findDropTarget} from '../screens/calendar/grid/dragTargets';
import {createClockScale, createElapsedScale, listHourLabels} from '../screens/calendar/grid/timeScales';
import {buildListEntries} from '../screens/calendar/list/listEntries';
import {buildDaySchedules, listCalendarMembers} from '../screens/calendar/schedules/daySchedules';
import {summarizeAppointments} from '../screens/calendar/schedules/labels';
import {formatClockRange} from '../src/utils/dateFormats';
import {addMinutes} from '../src/utils/dates';

const MEMBER = {id: 'maya', status: 'active'};
const TOMORROW = '2027-06-08';
const CLOCKS_FORWARD_DATE = '2027-03-14';
const CLOCKS_BACK_DATE = '2027-11-07';
const DAILY_RULES = Array.from({length: 7}, (_, weekday) => ({weekday, startMin: 540, endMin: 1020}));

const buildAppointment = (startsAt, {durationMin = 60, ...fields} = {}) => ({
  memberId: MEMBER.id,
  startsAt,
  endsAt: addMinutes(startsAt, durationMin),
  durationMin,
  bufferMin: 0,
  status: 'booked',
  allowedActions: ['reschedule'],
  ...fields,
});

const buildSchedule = (localDate, weekFields) => {
  const availability = [{memberId: MEMBER.id, rules: DAILY_RULES}];
  const week = {members: [MEMBER], appointments: [], timeOff: [], availability, timeZone: TIME_ZONE, ...weekFields};
  return buildDaySchedules(week, localDate)[0];
};

const buildDayColumn = (localDate, weekFields) => {
  const schedule = buildSchedule(localDate, weekFields);
  return buildColumn(schedule, createElapsedScale(schedule));
};

const buildLayout = (localDate, appointment) => ({
  columns: [buildDayColumn(localDate, {appointments: [appointment]})],
  columnWidth: 100,
  minuteHeight: 1,
});

describe('clock changes', () => {
  test.each([
    [CLOCKS_FORWARD_DATE, 23, ['12 AM', '1 AM', '3 AM', '4 AM']],
    [CLOCKS_BACK_DATE, 25, ['12 AM', '1 AM', '1 AM', '2 AM']],
  ])('the day view of %s has %i hours', (localDate, expectedCount, expectedFirstLabels) => {
    const labels = listHourLabels(buildDayColumn(localDate).scale, TIME_ZONE);

    expect(labels).toHaveLength(expectedCount);
    expect(labels.slice(0, 4)).toEqual(expectedFirstLabels);
  });

  test.each([
    [CLOCKS_FORWARD_DATE, createElapsedScale],
    [CLOCKS_BACK_DATE, createElapsedScale],
    [CLOCKS_FORWARD_DATE, createClockScale],
    [CLOCKS_BACK_DATE, createClockScale],
  ])('on %s, %p puts work hours and appointments at their hour labels', (localDate, createScale) => {
    const schedule = buildSchedule(localDate, {appointments: [buildAppointment(buildInstant('13:00', localDate))]});

    const {scale, blocks, openSpans} = buildColumn(schedule, createScale(schedule, TIME_ZONE));

    const labels = listHourLabels(scale, TIME_ZONE);
    expect([labels[openSpans[0].startMin / 60], labels[blocks[0].startMin / 60]]).toEqual(['9 AM', '1 PM']);
  });
});

describe('columns', () => {
  test('only overlapping appointments share the width', () => {
    const appointments = ['10:00', '10:30', '11:00', '12:00'].map(time => buildAppointment(buildInstant(time)));

    const {blocks} = buildDayColumn(TODAY, {appointments});

    expect(blocks.map(({laneIndex, laneCount}) => `${laneIndex}/${laneCount}`)).toEqual(['0/2', '1/2', '0/2', '0/1']);
  });

  test.each([
    [TODAY, {startMin: 1410, endMin: 1440}],
    [TOMORROW, {startMin: 0, endMin: 30}],
  ])('an appointment across midnight shows its part on %s', (localDate, expectedSpan) => {
    const appointments = [buildAppointment(buildInstant('23:30'))];

    expect(buildDayColumn(localDate, {appointments}).blocks).toMatchObject([expectedSpan]);
  });

  test('a cancelled appointment is omitted once its slot is booked again', () => {
    const booked = buildAppointment(buildInstant('10:00'));

    const {blocks} = buildDayColumn(TODAY, {appointments: [{...booked, status: 'cancelled'}, booked]});

    expect(blocks).toMatchObject([{appointment: booked, laneCount: 1}]);
  });

  test('time off from an earlier day closes the start of the work hours', () => {
    const timeOff = [{memberId: MEMBER.id, startsAt: buildInstant('15:00'), endsAt: buildInstant('11:00', TOMORROW)}];

    expect(buildDayColumn(TOMORROW, {timeOff}).openSpans).toEqual([{startMin: 660, endMin: 1020}]);
  });

  test.each([
    ['booked', 1],
    ['cancelled', 0],
  ])('a deactivated member with a %s appointment has %i columns', (status, expectedCount) => {
    const appointments = [buildAppointment(buildInstant('10:00'), {status})];

    expect(listCalendarMembers([{...MEMBER, status: 'deactivated'}], appointments)).toHaveLength(expectedCount);
  });
});

describe('dragging', () => {
  test('an appointment that cannot be rescheduled is not picked up', () => {
    const layout = buildLayout(TODAY, buildAppointment(buildInstant('10:00'), {allowedActions: []}));

    expect(findDragItem(layout, {x: 50, y: 620})).toBeNull();
  });

  test('an appointment from the previous day moves by the dragged distance', () => {
    const layout = buildLayout(TOMORROW, buildAppointment(buildInstant('23:30')));

    const target = findDropTarget(layout, findDragItem(layout, {x: 50, y: 10}), {x: 50, y: 72});

    expect(Date.parse(target.startsAt)).toBe(Date.parse(buildInstant('00:30', TOMORROW)));
  });
});

describe('list', () => {
  test('free gaps exclude the past, appointments and buffers', () => {
    const schedule = buildSchedule(TODAY, {appointments: [buildAppointment(buildInstant('13:00'), {bufferMin: 15})]});

    const entries = buildListEntries([schedule], Date.parse(buildInstant('11:10')));

    const gaps = entries.filter(entry => entry.kind === 'gap');
    expect(gaps.map(gap => formatClockRange(gap.startMs, gap.endMs, TIME_ZONE))).toEqual([
      '11:15 AM – 1:00 PM',
      '2:15 – 5:00 PM',
    ]);
  });

  test('the summary omits cancelled appointments', () => {
    const appointments = [
      {status: 'booked', durationMin: 90},
      {status: 'cancelled', durationMin: 60},
    ];

    expect(summarizeAppointments(appointments)).toBe('1 appointment · 1½ h');
  });
});
