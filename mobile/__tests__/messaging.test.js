import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';

import {fillField, pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createTestAdapters} from './support/testAdapters';
import {buildInstant} from './support/times';
import {createLiveWebSocket} from './support/webSockets';
import {bookAsCustomer} from '../../test-support/messages';
import {createPractice, signUpOwner} from '../../test-support/records';

const STARTS_AT = buildInstant('10:00', '2027-06-10');

describe('reminder settings', () => {
  const renderSettings = async () => {
    const owner = await signUpOwner();
    await renderApp({actor: owner, path: 'reminder-settings'});
    return owner;
  };

  const addEmailReminder = async label => {
    await pressButton('Add email reminder');
    await pressRole('radio', label);
  };

  test('saves the offsets and switches', async () => {
    const owner = await renderSettings();

    await addEmailReminder('2 days before');
    await pressRole('switch', /Text reminders/);
    await pressButton('Save reminders');

    await screen.findByText('Reminders saved');
    expect(await owner.get('/reminder-settings')).toMatchObject({emailOffsetsMin: [2880, 1440], isSmsEnabled: false});
  });

  test('warns about the cancellation cutoff until a reminder precedes it', async () => {
    await renderSettings();
    await screen.findByText(/Every reminder arrives after your 24-hour cancellation cutoff/);

    await addEmailReminder('2 days before');

    expect(screen.queryByText(/cancellation cutoff/)).not.toBeOnTheScreen();
  });

  test('previews a placeholder that is inserted at the cursor', async () => {
    await renderSettings();
    await fillField('Email reminder wording', 'Hi , see you at {time}');
    const selectionEvent = {nativeEvent: {selection: {start: 3, end: 3}}};
    fireEvent(screen.getByLabelText('Email reminder wording'), 'selectionChange', selectionEvent);

    await pressButton('Insert First name');

    expect(screen.getByText('Hi Jordan, see you at 10:00 AM')).toBeOnTheScreen();
  });

  test('returns to the template that has an unknown placeholder', async () => {
    await renderSettings();
    await fillField('Email reminder wording', 'Hi {nickname}');
    await pressRole('radio', 'Confirmation');

    await pressButton('Save reminders');

    expect(await screen.findByText(/We can’t fill in {nickname}/)).toBeOnTheScreen();
  });
});

describe('activity', () => {
  const createNotifiedOwner = async () => {
    const {owner, service} = await createPractice();
    await bookAsCustomer(owner, service, STARTS_AT);
    await waitFor(async () => expect(await owner.listItems('/notifications')).toHaveLength(1));
    return owner;
  };

  test('clears the unread count once the list was opened', async () => {
    await renderApp({actor: await createNotifiedOwner()});

    await pressButton('Activity, 1 unread');
    await pressButton('Back');

    expect(await screen.findByLabelText('Activity')).toBeOnTheScreen();
  });

  test('opens the appointment, which lists its messages', async () => {
    const adapters = createTestAdapters({createWebSocket: createLiveWebSocket});
    await renderApp({actor: await createNotifiedOwner(), adapters, path: 'practice/activity'});

    await pressButton(/New booking/);

    expect(await screen.findByText('Email confirmation')).toBeOnTheScreen();
    expect(await screen.findByText('Sent')).toBeOnTheScreen();
  });

  test('shows a system notification for a booking that arrives', async () => {
    const {owner, service} = await createPractice();
    const adapters = createTestAdapters({createWebSocket: createLiveWebSocket});
    await renderApp({actor: owner, adapters, path: 'practice/activity'});
    await screen.findByText('No activity yet');

    await bookAsCustomer(owner, service, STARTS_AT);

    const notification = {id: expect.any(String), title: 'New booking', body: 'Jordan Park · Thu, Jun 10, 10:00 AM'};
    await waitFor(() => expect(adapters.notifications.showNotification.mock.calls).toEqual([[notification]]));
  });

  test('a press on a system notification closes an open sheet', async () => {
    const {adapters} = await renderApp({actor: await signUpOwner()});
    const [handlePress] = adapters.notifications.subscribeToPresses.mock.lastCall;
    await pressButton(/choose a date/);
    await screen.findByText('Go to date');

    await act(async () => handlePress('summary'));

    await screen.findByText('No activity yet');
    expect(screen.queryByText('Go to date')).not.toBeOnTheScreen();
  });

  test('asks for permission only when the user turns notifications on', async () => {
    const {adapters} = await renderApp({actor: await signUpOwner(), path: 'practice/activity'});

    await pressButton('Turn on');

    await screen.findByText('Notifications are on');
    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });
});
