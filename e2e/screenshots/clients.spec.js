const {test} = require('@playwright/test');

const {createAppointment, createClient, createPractice, signUpOwner} = require('../../test-support/records');
const {clickButton, failRequests, openApp, signInToDemo, stallRequests} = require('../support/app');
const {captureScreen, WIDE_VIEWPORTS} = require('../support/capture');

const IMPORT_LINES = [
  'Client list',
  'First Name,Last Name,E-mail Address,Mobile Phone,Home Phone,Memo',
  'Ana,Silva,silva@example.com,(503) 555-0137,,Runs marathons',
  'Rui,Silva,silva@example.com,,,',
  'Ben,Carter,---,---,,',
  'Cara,Diaz,cara@example.com,5.03555E+09,,',
];

const selectOption = (page, name) => page.getByRole('radio', {name}).click();

const chooseFile = async (page, content) => {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), clickButton(page, 'Choose a CSV file')]);
  await fileChooser.setFiles({name: 'client-list.csv', mimeType: 'text/csv', buffer: Buffer.from(content)});
};

test('client list and detail', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'clients'});
  await captureScreen(page.getByText('Aisha Khan'), 'clients-list');

  await page.getByLabel('Search clients').fill('xyz');
  await captureScreen(page.getByText('No matches'), 'clients-no-matches');

  await page.getByLabel('Search clients').fill('ruiz');
  await clickButton(page, /Elena Ruiz/);
  await captureScreen(page.getByText('Completed'), 'clients-detail');

  await selectOption(page, 'SOAP notes');
  await captureScreen(page.getByText('Export as PDF'), 'clients-detail-notes');

  await clickButton(page, 'Export as PDF');
  await captureScreen(page.getByText('Drafts are left out'), 'clients-export-notes');
});

test('client beside the list', async ({page}) => {
  await openApp(page, {actor: await signInToDemo(), path: 'clients'});
  await clickButton(page, /Aisha Khan/);
  await captureScreen(page.getByText('Completed'), 'clients-detail-wide', WIDE_VIEWPORTS);
});

test('long name, edit conflict and deletion', async ({page}) => {
  const {owner, service} = await createPractice();
  const client = await createClient(owner, {
    firstName: 'Maria Alexandra',
    lastName: 'Featherstonehaugh-Okonkwo',
    email: 'maria.alexandra.featherstonehaugh@example.com',
  });
  await createAppointment(owner, service, '2027-01-14T15:00:00Z', {clientId: client.id});
  await openApp(page, {actor: owner, path: `clients/client/${client.id}`});
  await selectOption(page, 'Details');
  await captureScreen(page.getByText('Email reminders'), 'clients-detail-long');

  await clickButton(page, 'Edit');
  await page.getByLabel('Medical alerts').fill('Nut oil allergy.');
  await captureScreen(page.getByText('Save client'), 'clients-form');

  await owner.put(`/clients/${client.id}`, {...client, medicalAlerts: 'Low blood pressure.'});
  await clickButton(page, 'Save client');
  await captureScreen(page.getByText('on the other device'), 'clients-form-conflict');

  await clickButton(page, 'Save client');
  await clickButton(page, 'Delete client');
  await captureScreen(page.getByText('Cancel 1 upcoming appointment'), 'clients-delete');

  await clickButton(page, 'Delete');
  await clickButton(page, '1 deleted');
  await clickButton(page, /Maria Alexandra/);
  await captureScreen(page.getByText('Restore client'), 'clients-deleted');
});

test('import', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'clients'});
  await captureScreen(page.getByText('No clients yet'), 'clients-empty');

  await clickButton(page, 'Import clients');
  await chooseFile(page, 'PK\x03\x04');
  await captureScreen(page.getByText('not a CSV file'), 'import-file');

  await chooseFile(page, Buffer.from('Name,Email\nRenée Muñoz,renee@example.com\nZoë Lee,zoe@example.com', 'latin1'));
  await captureScreen(page.getByText('Are these spelled right?'), 'import-encoding');
  await clickButton(page, 'No, choose another file');

  await chooseFile(page, IMPORT_LINES.join('\n'));
  await captureScreen(page.getByText('Check the columns'), 'import-columns');

  await clickButton(page, 'Preview import');
  await captureScreen(page.getByText('Same person'), 'import-preview');

  await clickButton(page, 'Import 2 clients');
  await captureScreen(page.getByText('2 clients imported'), 'import-result');
});

test('import in progress', async ({page}) => {
  await openApp(page, {actor: await signUpOwner(), path: 'client-import'});
  await chooseFile(page, IMPORT_LINES.join('\n'));
  await clickButton(page, 'Preview import');
  await page.getByText('Import 2 clients').waitFor();
  await stallRequests(page, '/clients');
  await clickButton(page, 'Import 2 clients');
  await captureScreen(page.getByText('Importing 2 clients'), 'import-progress');
});

test('loading client list', async ({page}) => {
  await stallRequests(page, '/clients');
  await openApp(page, {actor: await signInToDemo(), path: 'clients'});
  await captureScreen(page.getByLabel('Search clients'), 'clients-loading');
});

test('failed client list', async ({page}) => {
  await failRequests(page, '/clients');
  await openApp(page, {actor: await signInToDemo(), path: 'clients'});
  await captureScreen(page.getByText('Try again'), 'clients-error');
});
