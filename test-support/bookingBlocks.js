const {randomUUID} = require('node:crypto');

/** Blocks `client` for the whole practice, unless `fields` has a memberId. */
const createBookingBlock = (actor, client, fields) =>
  actor.put(`/booking-blocks/${randomUUID()}`, {clientId: client.id, ...fields});

module.exports = {createBookingBlock};
