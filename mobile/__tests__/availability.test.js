import {randomUUID} from 'node:crypto';

import {screen} from '@testing-library/react-native';

import {pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {buildInstant} from './support/times';
import {addMember, createAppointment, createPractice, createService, signUpOwner} from '../../test-support/records';

const AVAILABILITY_PATH = 'practice/availability';

test('checks off the hours in the set-up checklist once they are saved', async () => {
  await renderApp({actor: await signUpOwner()});

  await pressButton('Set your hours');
  await pressButton('Save hours');

  expect(await screen.findByText('1 of 3 steps done')).toBeOnTheScreen();
});

test('copies a day with two ranges to another day', async () => {
  const {owner} = await createPractice();
  await renderApp({actor: owner, path: 'work-hours-form'});

  await pressButton('Add hours on Monday');
  await pressButton('Copy Monday to other days');
  await pressRole('checkbox', 'Thursday');
  await pressButton('Copy to 1 day');
  await pressButton('Save hours');

  await screen.findByText('Weekly hours saved');
  const {rules} = await owner.get(`/members/${owner.member.id}/availability`);
  expect(rules.filter(rule => rule.weekday === 4)).toMatchObject([{startMin: 540}, {startMin: 1080}]);
});

test('adds time off for part of a day', async () => {
  await renderApp({actor: await signUpOwner(), path: AVAILABILITY_PATH});

  await pressButton('Add time off');
  await pressRole('switch', 'All day');
  await pressRole('radio', 'Lunch');
  await pressButton('Save time off');

  expect(await screen.findByText('Today, 12:00 – 1:00 PM')).toBeOnTheScreen();
});

test('removes time off from its block in the calendar', async () => {
  const {owner} = await createPractice();
  const period = {startsAt: buildInstant('13:00'), endsAt: buildInstant('15:00')};
  await owner.put(`/time-off/${randomUUID()}`, {memberId: owner.member.id, reason: 'Dentist', ...period});
  await renderApp({actor: owner});

  await pressButton('Blocked: Dentist');
  await pressButton('Remove time off');
  await pressButton('Remove');

  await screen.findByText('Time off removed');
  expect(await owner.listItems('/time-off')).toEqual([]);
});

test('closes the practice for every member in one action', async () => {
  const owner = await signUpOwner();
  await addMember(owner, 'partial');
  await renderApp({actor: owner, path: AVAILABILITY_PATH});

  await pressButton('Close for a holiday');
  await pressButton('Close for everyone');

  await screen.findByText('Today, all day · Whole practice');
  expect(await owner.listItems('/time-off')).toHaveLength(2);
});

describe('sick-day plan', () => {
  /** The colleague has an 11:00 that the owner can take and a 14:00 that nobody can. */
  const createAbsence = async () => {
    const {owner, service} = await createPractice();
    const colleague = await addMember(owner, 'full');
    const exclusiveService = await createService(owner, {name: 'Sports', memberIds: [colleague.member.id]});
    await createAppointment(colleague, service, buildInstant('11:00'));
    await createAppointment(colleague, exclusiveService, buildInstant('14:00'));
    return {owner, colleague};
  };

  test('reassigns and cancels with one confirmation after a member is marked out', async () => {
    const {owner} = await createAbsence();
    await renderApp({actor: owner});

    await pressButton('Options for Daniel Reyes');
    await pressButton(/Mark out sick/);
    await pressButton('Save time off');
    await pressButton('Reassign 1, cancel 1');

    await screen.findByText('1 reassigned · 1 cancelled');
    expect(await owner.listItems('/appointments')).toMatchObject([{memberName: 'Maya Okafor'}, {status: 'cancelled'}]);
  });

  test("applies the owner's adjustment to a deactivated member's appointments", async () => {
    const {owner, colleague} = await createAbsence();
    await owner.put(`/members/${colleague.member.id}`, {...colleague.member, status: 'deactivated'});
    await renderApp({actor: owner});

    await pressButton('Reassign Daniel’s appointments');
    await pressButton(/2:00 PM: Cancel and invite to rebook/);
    await pressRole('radio', /Leave as booked/);
    await pressButton('Reassign 1 appointment');

    await screen.findByText('1 reassigned');
    expect(await owner.listItems('/appointments')).toMatchObject([{memberName: 'Maya Okafor'}, {status: 'booked'}]);
  });
});
