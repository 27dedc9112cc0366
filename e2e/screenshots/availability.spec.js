const {test} = require('@playwright/test');

const {signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo} = require('../support/app');
const {captureScreen} = require('../support/capture');

const buildPlanPath = actor =>
  `reassignment/${actor.member.id}?startsAt=2027-01-13T08:00:00Z&endsAt=2027-01-16T08:00:00Z`;

test('availability and weekly hours', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'practice/availability'});
  await captureScreen(page.getByText('Edit hours'), 'availability');

  await clickButton(page, 'Edit hours');
  await clickButton(page, 'Add hours on Monday');
  await captureScreen(page.getByText('Save hours'), 'availability-hours-form');

  await clickButton(page, 'Copy Monday to other days');
  await page.getByRole('checkbox', {name: 'Thursday'}).click();
  await captureScreen(page.getByText('Copy to 1 day'), 'availability-copy-hours');
});

test('empty availability and a closure', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'practice/availability'});
  await captureScreen(page.getByText('No time off planned'), 'availability-empty');

  await clickButton(page, 'Close for a holiday');
  await page.getByRole('radio', {name: 'Holiday'}).click();
  await clickButton(page, 'Close for everyone');
  await clickButton(page, /Whole practice/);
  await clickButton(page, 'Remove closure');
  await captureScreen(page.getByText('Remove “Holiday”?'), 'availability-remove-closure');
});

test('marking a member out', async ({page}) => {
  await openApp(page, {actor: await signInToDemo()});
  await clickButton(page, 'Options for Daniel Reyes');
  await captureScreen(page.getByText('Mark out sick'), 'availability-member-menu');

  await clickButton(page, /Mark out sick/);
  await page.getByRole('switch', {name: 'All day'}).click();
  await captureScreen(page.getByText('Until'), 'availability-time-off-form');
});

test('sick-day plan', async ({page}) => {
  const owner = await signInToDemo();
  await openApp(page, {actor: owner, path: buildPlanPath(owner)});
  await captureScreen(page.getByText('Maya is out'), 'reassignment-plan');

  await failRequests(page, '/bulk-reassignments');
  await clickButton(page, /^(Reassign|Cancel) \d/);
  await captureScreen(page.getByText('Something went wrong'), 'reassignment-failed');
});

test('affected appointments of a partial member', async ({page}) => {
  const partialMember = await signInToDemo('partial');
  await openApp(page, {actor: partialMember, path: buildPlanPath(partialMember)});
  await captureScreen(page.getByText('Priya is out'), 'reassignment-partial');
});
