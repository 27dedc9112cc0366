import {waitFor} from '@testing-library/react-native';

import {startDevice} from './support/devices';
import {buildInstant} from './support/times';
import {createClient, createPractice} from '../../test-support/records';
import {FULL_PAGE} from '../src/hooks/practiceQueries';

const STEP_COUNT = 60;
const CLOCK_TIMES = ['09:00', '10:00', '11:00', '12:00', '13:00', '14:00', '15:00', '16:00'];

/** Returns `pickItem(items)`, driven by a Lehmer generator. */
const createRandomPicker = seed => {
  let state = seed;
  return items => {
    state = (state * 48271) % 2147483647;
    return items[state % items.length];
  };
};

// Every write appends its own marker to the appointment's note, so the notes record which writes were applied.
const bookAppointment = ({device, client, service, pickItem}, marker) =>
  device.bookAppointment(client, service, pickItem(CLOCK_TIMES), {note: marker});

const editAppointment = (simulation, marker) => {
  const {device, pickItem} = simulation;
  const appointment = pickItem(device.getShownWeek());
  if (!appointment) {
    return bookAppointment(simulation, marker);
  }
  const startsAt = pickItem([appointment.startsAt, appointment.startsAt, buildInstant(pickItem(CLOCK_TIMES))]);
  return device.editAppointment(appointment, {startsAt, note: `${appointment.note} ${marker}`});
};

const createWriteStep = sendWrite => async simulation => {
  const {device, issuedMarkers, rejectedMarkers} = simulation;
  const marker = `write-${issuedMarkers.length}`;
  issuedMarkers.push(marker);
  await sendWrite(simulation, marker).catch(error => {
    expect(error.status).toBe(409);
    rejectedMarkers.push(marker);
  });
  await device.readWeek();
};

const restartApp = async ({device}) => {
  await device.restartApp();
  await device.readWeek();
};

const STEPS = [
  createWriteStep(bookAppointment),
  createWriteStep(editAppointment),
  createWriteStep(editAppointment),
  createWriteStep(editAppointment),
  ({device}) => device.setIsConnected(false),
  ({device}) => device.setIsConnected(true),
  ({device}) => device.proxy.failWrites('loseResponse'),
  restartApp,
];

const runSimulation = async seed => {
  const {owner, service} = await createPractice();
  const pickItem = createRandomPicker(seed);
  const simulation = {client: await createClient(owner), service, pickItem, issuedMarkers: [], rejectedMarkers: []};
  const devices = [await startDevice(owner, {isLive: true}), await startDevice(owner, {isLive: true})];
  await Promise.all(devices.flatMap(device => [device.readWeek(), device.readQuery('listServices', FULL_PAGE)]));
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    await pickItem(STEPS)({...simulation, device: pickItem(devices)});
  }
  await Promise.all(devices.map(device => device.syncQueue()));
  return {...simulation, devices, serverAppointments: await owner.listItems('/appointments')};
};

const listReviewMarkers = device =>
  device.listRefusedChanges().flatMap(change => change.operations.map(({body}) => body.note.split(' ').pop()));

test.each([7, 1234])('two devices converge and account for every write, with seed %d', async seed => {
  const {devices, serverAppointments, issuedMarkers, rejectedMarkers} = await runSimulation(seed);

  const appliedMarkers = serverAppointments.flatMap(appointment => appointment.note.split(' '));
  const refusedMarkers = [...rejectedMarkers, ...devices.flatMap(listReviewMarkers)];
  const commitCount = serverAppointments.reduce((sum, appointment) => sum + appointment.version, 0);
  expect(new Set([...appliedMarkers, ...refusedMarkers])).toEqual(new Set(issuedMarkers));
  expect(commitCount).toBe(issuedMarkers.length - refusedMarkers.length);
  await waitFor(() =>
    expect(devices.map(device => device.getShownWeek())).toEqual([serverAppointments, serverAppointments]),
  );
});
