// Creates SOAP notes through the test server's API.
const {randomUUID} = require('node:crypto');

const createNote = (actor, appointment, fields) =>
  actor.put(`/soap-notes/${randomUUID()}`, {
    appointmentId: appointment.id,
    version: 0,
    subjective: 'Stiff neck.',
    ...fields,
  });

const createSignedNote = async (actor, appointment, fields) => {
  const {id, version} = await createNote(actor, appointment, fields);
  return actor.post(`/soap-notes/${id}/sign`, {version});
};

module.exports = {createNote, createSignedNote};
