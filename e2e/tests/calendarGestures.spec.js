const {expect, test} = require('@playwright/test');

const {createAppointment, createPractice} = require('../../test-support/records');
const {openApp} = require('../support/app');

/** Opens a day with an appointment from 14:00 to 15:00, and returns its bounding box. */
const openBookedDay = async page => {
  const {owner, service} = await createPractice();
  await createAppointment(owner, service, '2027-01-12T19:00:00Z');
  await openApp(page, {actor: owner});
  const appointment = page.getByRole('button', {name: /Elena Ruiz/});
  await expect(appointment).toBeInViewport({ratio: 1});
  await appointment.hover();
  return appointment.boundingBox();
};

const pickUpAppointment = async page => {
  await page.mouse.down();
  await page.getByText('2:00 PM', {exact: true}).waitFor();
};

test('a click on an empty slot opens the form at that time', async ({page}) => {
  const {x, y, height} = await openBookedDay(page);

  await page.mouse.click(x + 20, y + height * 1.65);

  await expect(page.getByRole('radio', {name: '3:30 PM'})).toBeChecked();
});

test('a long press drags an appointment in quarter-hours', async ({page}) => {
  const {x, y, height} = await openBookedDay(page);
  await pickUpAppointment(page);

  await page.mouse.move(x + 20, y + height * 1.3, {steps: 4});
  await page.mouse.up();

  await expect(page.getByRole('dialog', {name: 'Move Elena Ruiz?'})).toContainText('2:45 – 3:45 PM');
});

test('an appointment held at the bottom edge scrolls the grid', async ({page}) => {
  const {x} = await openBookedDay(page);
  await pickUpAppointment(page);

  await page.mouse.move(x + 20, page.viewportSize().height - 70, {steps: 4});

  await expect(page.getByText('10 PM', {exact: true})).toBeInViewport();
});

test('a sideways swipe over empty slots changes the day and books nothing', async ({page}) => {
  const {x, y, width} = await openBookedDay(page);

  await page.mouse.move(x + width - 20, y - 40);
  await page.mouse.down();
  await page.mouse.move(x + 20, y - 40, {steps: 6});
  await page.mouse.up();

  await page.getByRole('button', {name: 'Book with Maya Okafor on Wed, Jan 13'}).waitFor();
  await expect(page.getByText('Choose a client')).toBeHidden();
});
