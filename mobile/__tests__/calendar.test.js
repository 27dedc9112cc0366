import {act, fireEvent, screen} from '@testing-library/react-native';
import {createGestureController} from 'react-native-gesture-handler/jest-utils';

import {pressButton, pressRole, setIsConnected} from './support/interactions';
import {renderApp} from './support/renderApp';
import {buildInstant} from './support/times';
import {bookAsCustomer} from '../../test-support/messages';
import {addMember, createAppointment, createBookedPractice, createPractice} from '../../test-support/records';

// The grid's measurements in Jest's window, which is 750 points wide and has a font scale of 2.
const HOUR_HEIGHT = 104;
const FIRST_COLUMN_X = 50;
const COLUMN_WIDTH = 345;

const STARTS_AT = buildInstant('10:00');

const findAppointment = name => screen.findByRole('button', {name});

const performPan = (testID, startPoint, translation) =>
  act(async () => {
    const gesture = createGestureController(testID);
    gesture.begin(startPoint);
    gesture.activate(startPoint);
    gesture.update(translation);
    gesture.end(translation);
  });

const dragFromTenOClock = translation =>
  performPan('calendar-drag', {x: FIRST_COLUMN_X, y: 10.2 * HOUR_HEIGHT}, translation);

test('shows a public booking in the day view', async () => {
  const {owner, service} = await createPractice();
  await bookAsCustomer(owner, service, buildInstant('14:00'));

  await renderApp({actor: owner});

  expect(await findAppointment('2:00 – 3:00 PM, Jordan Park, Deep tissue with Maya Okafor, Booked')).toBeOnTheScreen();
});

test('shows a partial member only their own appointments in the calendar for all staff', async () => {
  const {owner, service} = await createBookedPractice(STARTS_AT);
  const partialMember = await addMember(owner, 'partial', 'Priya Shah');
  await createAppointment(partialMember, service, buildInstant('11:00'));

  await renderApp({actor: partialMember});

  expect(await findAppointment(/Deep tissue with Priya Shah/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/Maya Okafor/)).not.toBeOnTheScreen();
});

test.each([
  ['Europe/Berlin', '2027-06-08', '08:00'],
  ['America/Vancouver', '2027-01-18', '17:00'],
])('shows %s on %s at %sZ as 10:00 on a New York phone', async (timeZone, localDate, utcTime) => {
  const {owner} = await createBookedPractice(`${localDate}T${utcTime}:00Z`, {businessFields: {timeZone}});

  await renderApp({actor: owner, path: `calendar?date=${localDate}`});

  expect(await findAppointment(/^10:00 – 11:00 AM, Elena Ruiz/)).toBeOnTheScreen();
});

test('swipes to the next day', async () => {
  const {owner} = await createBookedPractice(buildInstant('10:00', '2027-06-08'));
  await renderApp({actor: owner});
  await screen.findByTestId('now-line');

  await performPan('calendar-swipe', {}, {translationX: -120});

  expect(await findAppointment(/Elena Ruiz/)).toBeOnTheScreen();
});

test("shows the next week's appointments for all staff", async () => {
  const {owner} = await createBookedPractice(buildInstant('10:00', '2027-06-18'));
  await addMember(owner, 'full');
  await renderApp({actor: owner});

  await pressRole('radio', 'Week');
  await pressButton('Next week');

  expect(await findAppointment(/Elena Ruiz/)).toBeOnTheScreen();
});

test('remembers the view and the staff filter after a restart', async () => {
  const {owner} = await createBookedPractice(STARTS_AT);
  await addMember(owner, 'full');
  const {adapters, unmount} = await renderApp({actor: owner});
  await pressRole('radio', 'List');
  await pressButton('Showing All staff');
  await pressRole('radio', /Maya Okafor/);
  unmount();

  await renderApp({adapters});

  expect(await screen.findByText('11:00 AM – 5:00 PM is free')).toBeOnTheScreen();
});

test('opens the form at the tapped quarter-hour', async () => {
  const {owner} = await createPractice();
  await renderApp({actor: owner});
  const column = await screen.findByLabelText('Book with Maya Okafor on Mon, Jun 7');

  fireEvent(column, 'pressIn', {nativeEvent: {locationY: 14.3 * HOUR_HEIGHT}});
  fireEvent.press(column);

  expect(await screen.findByRole('radio', {name: '2:15 PM', checked: true})).toBeOnTheScreen();
});

test('moves a dragged appointment to another time and member after confirmation', async () => {
  const {owner, appointment} = await createBookedPractice(STARTS_AT);
  const colleague = await addMember(owner, 'full');
  await renderApp({actor: owner});
  await findAppointment(/Elena Ruiz/);

  await dragFromTenOClock({translationX: COLUMN_WIDTH, translationY: 1.3 * HOUR_HEIGHT});
  await pressButton('Move appointment');

  await screen.findByText(/Elena Ruiz moved/);
  expect(await owner.get(`/appointments/${appointment.id}`)).toMatchObject({
    memberId: colleague.member.id,
    startsAt: buildInstant('11:15'),
  });
});

test('ignores a drag while offline', async () => {
  const {owner} = await createBookedPractice(STARTS_AT);
  const {adapters} = await renderApp({actor: owner});
  await findAppointment(/Elena Ruiz/);
  await setIsConnected(adapters, false);

  await dragFromTenOClock({translationX: 0, translationY: HOUR_HEIGHT});

  expect(screen.queryByText('Move Elena Ruiz?')).not.toBeOnTheScreen();
});

test('does not show an uncached week as free while offline', async () => {
  const {owner} = await createPractice();
  const {adapters} = await renderApp({actor: owner, path: 'calendar?date=2028-01-10'});
  await screen.findByLabelText(/^Book with/);
  await setIsConnected(adapters, false);

  await pressButton('Next week');

  expect(await screen.findByText('This week isn’t on this device')).toBeOnTheScreen();
});
