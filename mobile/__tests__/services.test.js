import {screen} from '@testing-library/react-native';

import {fillField, pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createService, signUpOwner} from '../../test-support/records';

test('adds a service with its price in minor units', async () => {
  const owner = await signUpOwner();
  await renderApp({actor: owner, path: 'practice/services'});

  await pressButton('Add service');
  await fillField('Name', 'Hot stone');
  await fillField('Price', '140.50');
  await pressButton('Save service');

  expect(await screen.findByText('60 min · $140.50')).toBeOnTheScreen();
  expect(await owner.listItems('/services')).toMatchObject([{name: 'Hot stone', priceCents: 14050}]);
});

test("shows the server's field error under the field", async () => {
  const owner = await signUpOwner();
  const service = await createService(owner);
  await renderApp({actor: owner, path: `service-form/${service.id}`});

  await fillField('Duration', '5');
  await pressButton('Save service');

  expect(await screen.findByText('Enter 15 or more.')).toBeOnTheScreen();
});

test('archives a service', async () => {
  const owner = await signUpOwner();
  const service = await createService(owner);
  await renderApp({actor: owner, path: `service-form/${service.id}`});

  await pressRole('switch', /Archived/);
  await pressButton('Save service');

  await screen.findByText('Deep tissue archived');
  expect(await owner.listItems('/services')).toMatchObject([{archived: true}]);
});

test('asks before closing an edited form', async () => {
  await renderApp({actor: await signUpOwner(), path: 'service-form'});
  await fillField('Name', 'Hot stone');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
