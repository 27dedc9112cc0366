// Payment records for Jest and Playwright.
const {randomUUID} = require('node:crypto');

const {callApi, createAppointment, createClient, createPractice, generateEmail, updateStatus} = require('./records');

// backend/dev/fake_gateway.py defines how these cards behave.
const TEST_CARDS = {approved: '4242424242424242', declined: '4000000000000002', timeout: '4000000000000119'};

/** Creates a practice that takes cards, and a checked-in appointment of 8000 cents for a client with an email. */
const createUnpaidVisit = async (startsAt, {clientFields, serviceFields} = {}) => {
  const {owner, service} = await createPractice({serviceFields});
  await owner.post('/payments/account');
  const client = await createClient(owner, {email: generateEmail(), ...clientFields});
  const bookedAppointment = await createAppointment(owner, service, startsAt, {clientId: client.id});
  return {owner, service, client, appointment: await updateStatus(owner, bookedAppointment, 'checked_in')};
};

const payByCard = async (actor, appointment, fields) => {
  const card = {number: TEST_CARDS.approved, expiryMonth: 12, expiryYear: 2035, cvc: '123'};
  return actor.post('/payments', {
    id: randomUUID(),
    appointmentId: appointment.id,
    amountCents: appointment.balanceCents,
    method: 'in_person_card',
    ...(await callApi('POST', '/dev/card-tokens', card)),
    ...fields,
  });
};

module.exports = {TEST_CARDS, createUnpaidVisit, payByCard};
