const createFormUrl = async (actor, client) => (await actor.post('/intake-links', {clientId: client.id})).url;

/** Submits the public health form for `client`, with no flagged answer unless `fields` has one. */
const submitIntakeForm = async (actor, client, fields) => {
  const formUrl = await createFormUrl(actor, client);
  const [, consentHash] = (await (await fetch(formUrl)).text()).match(/name="consentHash" value="(\w+)"/);
  const values = {consentHash, hasConsented: true, pregnancy: 'no', signature: client.fullName, ...fields};
  const response = await fetch(formUrl, {method: 'POST', body: new URLSearchParams(values)});
  if (!response.ok) {
    throw new Error(`POST of the health form returned status=${response.status}`);
  }
};

module.exports = {createFormUrl, submitIntakeForm};
