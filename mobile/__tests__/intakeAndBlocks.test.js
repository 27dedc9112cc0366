import {screen, waitFor} from '@testing-library/react-native';

import {fillField, pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {buildInstant} from './support/times';
import {createBookingBlock} from '../../test-support/bookingBlocks';
import {submitIntakeForm} from '../../test-support/intakeForms';
import {addMember, createAppointment, createClient, createPractice, signUpOwner} from '../../test-support/records';

const createBookedClient = async () => {
  const {owner, service} = await createPractice();
  const client = await createClient(owner, {email: 'elena@example.com'});
  const appointment = await createAppointment(owner, service, buildInstant('10:00'), {clientId: client.id});
  return {owner, client, appointmentPath: `calendar/appointments/${appointment.id}`};
};

describe('health forms', () => {
  test('emails a missing form from the appointment', async () => {
    const {owner, appointmentPath} = await createBookedClient();
    await renderApp({actor: owner, path: appointmentPath});

    await pressButton(/No health form yet/);
    await pressButton(/Send by email/);

    expect(await screen.findByText(/with the health form/)).toBeOnTheScreen();
  });

  test('shares the link from the client', async () => {
    const {owner, client} = await createBookedClient();
    const {adapters} = await renderApp({actor: owner, path: `clients/client/${client.id}`});

    await pressRole('radio', 'Forms');
    await pressButton('Send health form');
    await pressButton(/Share the link/);

    await waitFor(() => expect(adapters.sharing.shareText.mock.lastCall?.[0].text).toContain('/health-form/'));
  });

  test('opens the answers from the appointment', async () => {
    const {owner, client, appointmentPath} = await createBookedClient();
    await submitIntakeForm(owner, client, {sessionNotes: 'Better sleep'});
    await renderApp({actor: owner, path: appointmentPath});

    await pressButton(/Health form/);

    expect(await screen.findByText('Better sleep')).toBeOnTheScreen();
  });

  test('shows an earlier allergy that the latest form omits', async () => {
    const {owner, client} = await createBookedClient();
    await submitIntakeForm(owner, client, {allergies: 'Latex'});
    await submitIntakeForm(owner, client);

    await renderApp({actor: owner, path: `clients/health-forms/${client.id}`});

    expect(await screen.findByText(/Also reported on .* Allergies: Latex/)).toBeOnTheScreen();
  });

  test('hides the alerts of a form after a confirmation', async () => {
    const {owner, client} = await createBookedClient();
    await submitIntakeForm(owner, client, {pregnancy: 'yes'});
    await renderApp({actor: owner, path: `clients/health-forms/${client.id}`});

    await pressRole('switch', /Show with medical alerts/);
    await pressButton('Hide alerts');

    await screen.findByText('Removed from the medical alerts');
    expect(await owner.get(`/clients/${client.id}`)).toMatchObject({reportedAlerts: ''});
  });

  test('saves the consent text', async () => {
    const owner = await signUpOwner();
    await renderApp({actor: owner, path: 'practice'});

    await pressButton('Health form and consent');
    await fillField('Consent text', 'I agree to treatment.');
    await pressButton('Save consent text');

    await screen.findByText('Consent text saved');
    expect(await owner.get('/intake-settings')).toMatchObject({consentText: 'I agree to treatment.'});
  });
});

describe('booking blocks', () => {
  test('lets a partial member block a client for themselves', async () => {
    const therapist = await addMember(await signUpOwner(), 'partial', 'Priya Shah');
    const client = await createClient(therapist);
    await renderApp({actor: therapist, path: `clients/client/${client.id}`});

    await pressRole('radio', 'Details');
    await pressButton('Block online booking');
    await pressButton('Block client');

    expect(await screen.findByRole('button', {name: /Blocked from booking Priya Shah online/})).toBeOnTheScreen();
  });

  test('lifts the block of a deleted client', async () => {
    const owner = await signUpOwner();
    const client = await createClient(owner);
    await createBookingBlock(owner, client);
    await owner.delete(`/clients/${client.id}`);
    await renderApp({actor: owner, path: 'practice/blocked-clients'});

    await pressButton(/Elena Ruiz/);
    await pressButton('Lift block');
    await pressButton('Yes, lift it');

    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });
});
