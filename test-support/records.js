// Creates records through the test server's API, for Jest and Playwright.
const {randomUUID} = require('node:crypto');

const PASSWORD = 'correct horse battery';

const generateEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

const callApi = async (method, path, body, token) => {
  const response = await fetch(process.env.TEST_SERVER_URL + path, {
    method,
    headers: {'Content-Type': 'application/json', ...(token && {Authorization: `Bearer ${token}`})},
    body: JSON.stringify(body),
  });
  const responseText = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${path} returned status=${response.status} body=${responseText}`);
  }
  return responseText ? JSON.parse(responseText) : null;
};

/** Adds API calls to a sign-in response. Each returns the response body, and rejects unless the status is 2xx. */
const createActor = session => ({
  ...session,
  get: path => callApi('GET', path, undefined, session.token),
  put: (path, body) => callApi('PUT', path, body, session.token),
  post: (path, body) => callApi('POST', path, body, session.token),
  delete: path => callApi('DELETE', path, undefined, session.token),
  listItems: async path => (await callApi('GET', path, undefined, session.token)).items,
});

const signIn = async (email, password = PASSWORD) =>
  createActor(await callApi('POST', '/auth/login', {email, password}));

const signUpOwner = async businessFields =>
  createActor(
    await callApi('POST', '/auth/signup', {
      email: generateEmail(),
      password: PASSWORD,
      displayName: 'Maya Okafor',
      business: {
        name: 'Willow Bodywork',
        timeZone: 'America/New_York',
        currency: 'USD',
        countryCode: 'US',
        ...businessFields,
      },
    }),
  );

const setWorkHours = (actor, startMin = 540, endMin = 1020) =>
  actor.put(`/members/${actor.member.id}/availability`, {
    rules: Array.from({length: 7}, (_, weekday) => ({weekday, startMin, endMin})),
  });

/** Invites a member with `role`, accepts the invite, and gives them the hours 09:00-17:00. */
const addMember = async (owner, role, displayName = 'Daniel Reyes') => {
  const {inviteToken} = await owner.put(`/members/${randomUUID()}`, {email: generateEmail(), displayName, role});
  const actor = createActor(
    await callApi('POST', '/auth/invite/accept', {inviteToken, password: PASSWORD, displayName}),
  );
  await setWorkHours(actor);
  return actor;
};

const updateBusiness = (owner, fields) => owner.put(`/businesses/${owner.business.id}`, fields);

const createService = (owner, fields) =>
  owner.put(`/services/${randomUUID()}`, {
    name: 'Deep tissue',
    durationMin: 60,
    bufferMin: 0,
    priceCents: 8000,
    onlineBookable: true,
    memberIds: [owner.member.id],
    ...fields,
  });

/** Creates a published practice whose owner works 09:00-17:00 every day and offers one service. */
const createPractice = async ({businessFields, serviceFields} = {}) => {
  const owner = await signUpOwner(businessFields);
  await setWorkHours(owner);
  await updateBusiness(owner, {isPublished: true, leadTimeMin: 0});
  return {owner, service: await createService(owner, serviceFields)};
};

const createClient = (actor, fields) =>
  actor.put(`/clients/${randomUUID()}`, {firstName: 'Elena', lastName: 'Ruiz', version: 0, ...fields});

/** Books `service` with `actor` at `startsAt`, for a new client unless `fields` has a clientId. */
const createAppointment = async (actor, service, startsAt, fields) =>
  actor.put(`/appointments/${randomUUID()}`, {
    clientId: fields?.clientId ?? (await createClient(actor)).id,
    serviceId: service.id,
    memberId: actor.member.id,
    startsAt,
    source: 'phone',
    version: 0,
    ...fields,
  });

/** Like createPractice, with one appointment of the owner at `startsAt`. */
const createBookedPractice = async (startsAt, practiceOptions) => {
  const {owner, service} = await createPractice(practiceOptions);
  return {owner, service, appointment: await createAppointment(owner, service, startsAt)};
};

const updateStatus = (actor, appointment, status) =>
  actor.post(`/appointments/${appointment.id}/status`, {status, version: appointment.version});

/** Returns the emails to `recipient` in the mail catcher, oldest first. Each has `subject`, `text` and `html`. */
const listEmails = async recipient => {
  // Polling the unfiltered mailbox keeps the mail catcher too busy to accept messages.
  const query = new URLSearchParams({'to.address': recipient});
  const response = await fetch(`${process.env.TEST_MAIL_URL}/api/email?${query}`);
  return JSON.parse(await response.text());
};

module.exports = {
  PASSWORD,
  addMember,
  callApi,
  createAppointment,
  createBookedPractice,
  createClient,
  createPractice,
  createService,
  generateEmail,
  listEmails,
  setWorkHours,
  signIn,
  signUpOwner,
  updateBusiness,
  updateStatus,
};
