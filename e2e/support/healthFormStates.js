const {clickButton} = require('./app');
const {FRIDAY_START, clickLink, openPage} = require('./bookingPages');
const {createAppointment, createPractice} = require('../../test-support/records');

const signHealthForm = async page => {
  await page.getByLabel('I have read this and I agree').check();
  await page.getByLabel('Type your full name to sign').fill('Jordan Park');
  await clickButton(page, 'Sign and send');
};

const visitHealthForm = async (page, inspectState) => {
  const {owner, service} = await createPractice();
  const {manageToken} = await createAppointment(owner, service, FRIDAY_START);
  await openPage(page, `/health-form/${manageToken}`);
  await page.getByLabel('Migraines').check();
  await page.getByLabel('Yes').check();
  await page.getByRole('group', {name: 'Areas to focus on'}).getByLabel('Neck').check();
  await page.getByRole('group', {name: 'Areas to avoid'}).getByLabel('Feet').check();
  await inspectState(page.getByText('Areas to avoid'), 'health-form');
  await page.getByLabel('Emergency phone number').fill('555');
  await signHealthForm(page);
  await inspectState(page.getByText('Your form isn’t sent yet.'), 'health-form-invalid');
  await page.getByLabel('Emergency phone number').clear();
  await clickButton(page, 'Sign and send');
  await inspectState(page.getByText('has your answers'), 'health-form-sent');
  await clickLink(page, 'Back to your appointment');
  await inspectState(page.getByText('We have your health form.'), 'health-form-received');
  await openPage(page, '/health-form/expired');
  await inspectState(page.getByText('Ask your practice'), 'health-form-expired');
};

module.exports = {signHealthForm, visitHealthForm};
