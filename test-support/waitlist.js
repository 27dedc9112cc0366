const {randomUUID} = require('node:crypto');

/** Puts Jordan Park on the waitlist for any time on `localDate`, unless `fields` says otherwise. */
const createWaitlistEntry = (actor, service, localDate, fields) =>
  actor.put(`/waitlist-entries/${randomUUID()}`, {
    serviceId: service.id,
    firstName: 'Jordan',
    lastName: 'Park',
    email: 'jordan@example.com',
    startDate: localDate,
    endDate: localDate,
    ...fields,
  });

module.exports = {createWaitlistEntry};
