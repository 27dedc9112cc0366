import {formatClockRange, formatMinuteOfDay} from '../src/utils/dateFormats';
import {addDays, getLocalDate, getWeekStart, resolveLocalTime} from '../src/utils/dates';
import {formatPhone} from '../src/utils/text';

test.each([
  ['America/New_York', '2027-06-07', 540, '2027-06-07T13:00:00.000Z'],
  ['America/New_York', '2027-03-14', 150, '2027-03-14T07:30:00.000Z'],
  ['America/New_York', '2027-11-07', 90, '2027-11-07T05:30:00.000Z'],
  ['America/New_York', '2027-11-07', 1440, '2027-11-08T05:00:00.000Z'],
  ['Asia/Kolkata', '2027-06-07', 0, '2027-06-06T18:30:00.000Z'],
])('in %s on %s, minute %d is %s', (timeZone, localDate, minuteOfDay, expectedInstant) => {
  expect(resolveLocalTime(localDate, minuteOfDay, timeZone)).toBe(expectedInstant);
});

test.each([
  ['Pacific/Auckland', '2027-06-07'],
  ['America/Los_Angeles', '2027-06-06'],
])('the date in %s at 21:00 UTC on June 6 is %s', (timeZone, expectedDate) => {
  expect(getLocalDate('2027-06-06T21:00:00Z', timeZone)).toBe(expectedDate);
});

test('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test.each(['2026-12-28', '2027-01-01', '2027-01-03'])('the week of %s starts on Monday, December 28', localDate => {
  expect(getWeekStart(localDate)).toBe('2026-12-28');
});

test.each([
  [0, '12:00 AM'],
  [545, '9:05 AM'],
  [720, '12:00 PM'],
  [1440, '12:00 AM'],
])('minute %d reads %s', (minuteOfDay, expectedText) => {
  expect(formatMinuteOfDay(minuteOfDay)).toBe(expectedText);
});

test.each([
  ['11:45', '11:30 – 11:45 AM'],
  ['12:30', '11:30 AM – 12:30 PM'],
])('a range from 11:30 to %s reads %s', (endTime, expectedText) => {
  expect(formatClockRange('2027-06-07T11:30:00Z', `2027-06-07T${endTime}:00Z`, 'UTC')).toBe(expectedText);
});

test.each([
  ['+12025550123', 'US', '(202) 555-0123'],
  ['+442079460958', 'GB', '020 7946 0958'],
  ['+442079460958', 'US', '+44 20 7946 0958'],
  ['202 555', 'US', '202 555'],
])('the phone %s in %s reads %s', (phone, countryCode, expectedText) => {
  expect(formatPhone(phone, countryCode)).toBe(expectedText);
});
