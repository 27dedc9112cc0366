const {randomUUID} = require('node:crypto');

const {generateEmail} = require('./records');

/** Returns the invited member, with their `inviteToken`. */
const createInvite = (owner, fields) =>
  owner.put(`/members/${randomUUID()}`, {
    email: generateEmail(),
    displayName: 'Noor Haddad',
    role: 'partial',
    ...fields,
  });

module.exports = {createInvite};
