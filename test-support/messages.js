// Causes messages through the test server, for Jest and Playwright.
const {randomUUID} = require('node:crypto');

const {callApi, generateEmail} = require('./records');

/** Books `service` on the public page as Jordan Park, which notifies `owner`. */
const bookAsCustomer = (owner, service, startsAt, fields) =>
  callApi('POST', `/public/businesses/${owner.business.slug}/bookings`, {
    id: randomUUID(),
    serviceId: service.id,
    startsAt,
    firstName: 'Jordan',
    lastName: 'Park',
    email: generateEmail(),
    phone: '+12025550123',
    ...fields,
  });

module.exports = {bookAsCustomer};
