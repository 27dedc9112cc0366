import {buildInstant, TIME_ZONE} from './support/times';
import {formatColleagueOpening, formatConflicts} from '../screens/appointments/conflictTexts';
import {listSuggestedStarts} from '../screens/appointments/suggestedStarts';

const SESSION = {memberName: 'Maya Okafor', startsAt: buildInstant('11:00')};

const buildConflict = (kind, [startTime, endTime, blockedTime = endTime], label = 'Elena Ruiz') => ({
  kind,
  label,
  startsAt: buildInstant(startTime),
  endsAt: buildInstant(endTime),
  blockedUntil: buildInstant(blockedTime),
});

test.each([
  [
    'Maya is blocked until 11:30 AM by Elena Ruiz’s 10:30 AM appointment.',
    buildConflict('appointment', ['10:30', '11:30']),
  ],
  [
    'Maya is blocked until 11:15 AM by Elena Ruiz’s 10:00 AM appointment and its 15 min buffer.',
    buildConflict('buffer', ['10:00', '11:00', '11:15']),
  ],
  [
    'Maya has no time for the buffer before Elena Ruiz’s 12:00 PM appointment.',
    buildConflict('buffer', ['12:00', '13:00']),
  ],
  ['Maya has time off from 11:30 AM to 1:00 PM (Lunch).', buildConflict('time_off', ['11:30', '13:00'], 'Lunch')],
  ['Someone is booking Maya online for 11:00 AM and is paying right now.', buildConflict('hold', ['11:00', '12:00'])],
  ['This falls outside Maya’s work hours.', {kind: 'outside_hours'}],
])('explains a conflict as "%s"', (expectedText, conflict) => {
  expect(formatConflicts([conflict], SESSION, TIME_ZONE)).toBe(expectedText);
});

test.each([
  ['Daniel is free at 3:00 PM.', buildInstant('15:00')],
  ['Daniel is free on Jun 8, 9:00 AM.', buildInstant('09:00', '2027-06-08')],
])('describes an opening as "%s"', (expectedText, startsAt) => {
  expect(formatColleagueOpening('Daniel', startsAt, SESSION.startsAt, TIME_ZONE)).toBe(expectedText);
});

test('suggests one start an hour, including the first after a busy period', () => {
  const starts = ['09:00', '09:15', '11:15', '11:30', '12:15', '12:30'].map(clockTime => buildInstant(clockTime));

  expect(listSuggestedStarts(starts)).toEqual([starts[0], starts[2], starts[4]]);
});
