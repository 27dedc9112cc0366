import {screen, waitFor} from '@testing-library/react-native';

import {fillField, pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {TODAY} from './support/times';
import {createClient, createPractice, signUpOwner} from '../../test-support/records';
import {createWaitlistEntry} from '../../test-support/waitlist';

const SETTINGS_PATH = 'practice/booking-page';
const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const renderSettings = async (path = SETTINGS_PATH) => {
  const {owner} = await createPractice();
  const {adapters} = await renderApp({actor: owner, path});
  return {owner, adapters, pageUrl: `${process.env.TEST_SERVER_URL}/book/${owner.business.slug}`};
};

describe('booking page settings', () => {
  test('publishes the page', async () => {
    await renderApp({actor: await signUpOwner(), path: SETTINGS_PATH});

    await pressRole('switch', /Publish page/);

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });

  test('unpublishes the page after a confirmation', async () => {
    await renderSettings();

    await pressRole('switch', /Publish page/);
    await pressButton('Unpublish page');

    expect(await screen.findByText('Not live')).toBeOnTheScreen();
  });

  test('copies the link from the Practice tab', async () => {
    const {adapters, pageUrl} = await renderSettings('practice');

    await pressButton('Copy link');

    expect(adapters.clipboard.writeText).toHaveBeenCalledWith(pageUrl);
  });

  test('shares the Facebook link with its source', async () => {
    const {adapters, pageUrl} = await renderSettings();

    await pressButton('Facebook link');
    await pressButton('Send');

    expect(adapters.sharing.shareText.mock.lastCall).toMatchObject([{text: `${pageUrl}?source=facebook`}]);
  });

  test('shares the QR code as an image', async () => {
    const {adapters} = await renderSettings();

    await pressButton('QR code');
    await pressButton('Share or print');

    await waitFor(() => expect(adapters.sharing.shareFile.mock.calls).toMatchObject([[{mimeType: 'image/png'}]]));
  });

  test('opens the preview in the in-app browser', async () => {
    const {pageUrl} = await renderSettings();

    await pressButton('Preview');

    expect(await screen.findByText(`In-app browser: ${pageUrl}`)).toBeOnTheScreen();
  });

  test('uploads the chosen photo', async () => {
    const {adapters} = await renderSettings();
    adapters.imagePicker.pickImage.mockResolvedValue({base64: ONE_PIXEL_PNG});

    await pressButton('Add a cover photo');

    expect(await screen.findByRole('button', {name: 'Replace'})).toBeOnTheScreen();
  });

  test('shows that a link is taken under its field', async () => {
    const otherOwner = await signUpOwner();
    await renderSettings('booking-page-form');

    await fillField('Link', otherOwner.business.slug);
    await pressButton('Save page');

    expect(await screen.findByText('Another practice already uses this address.')).toBeOnTheScreen();
  });

  test('saves the cancellation cutoff', async () => {
    const {owner} = await renderSettings('booking-rules-form');

    await pressButton(/Cancellation cutoff/);
    await pressRole('radio', 'Until 48 hours before');
    await pressButton('Save rules');

    await screen.findByText('Booking rules saved');
    expect(await owner.listItems('/businesses')).toMatchObject([{cancelCutoffHours: 48}]);
  });
});

describe('waitlist', () => {
  test('adds an existing client', async () => {
    const {owner} = await createPractice();
    await createClient(owner, {email: 'elena@example.com'});
    await renderApp({actor: owner, path: 'practice/waitlist'});

    await pressButton('Add to waitlist');
    await pressButton('Choose from your clients');
    await pressButton(/Elena Ruiz/);
    await pressButton('Save request');

    await screen.findByText('Elena is on the waitlist');
    expect(await owner.listItems('/waitlist-entries')).toMatchObject([{email: 'elena@example.com', startDate: TODAY}]);
  });

  test('removes an entry after a confirmation', async () => {
    const {owner, service} = await createPractice();
    await createWaitlistEntry(owner, service, TODAY);
    await renderApp({actor: owner, path: 'practice/waitlist'});

    await pressButton(/Jordan Park/);
    await pressButton('Remove from waitlist');
    await pressButton('Remove');

    expect(await screen.findByText('No one is waiting')).toBeOnTheScreen();
  });
});
