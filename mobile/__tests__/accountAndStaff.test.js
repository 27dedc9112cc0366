import {screen, waitFor} from '@testing-library/react-native';

import {fillField, pressButton, pressRole, setIsConnected} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createPrivateUrlAdapters} from './support/testAdapters';
import {buildInstant} from './support/times';
import {createInvite} from '../../test-support/invites';
import {
  addMember,
  createAppointment,
  createBookedPractice,
  createService,
  generateEmail,
  PASSWORD,
  signIn,
  signUpOwner,
} from '../../test-support/records';

const findSignInScreen = () => screen.findByText('Welcome to Effleur');

describe('staff', () => {
  test('invites a colleague and shares the link', async () => {
    const {adapters} = await renderApp({actor: await signUpOwner(), path: 'practice/staff'});

    await pressButton('Invite staff');
    await fillField('Name', 'Noor Haddad');
    await fillField('Email', generateEmail());
    await pressButton('Send invite');
    await pressButton('Share');

    expect(adapters.sharing.shareText.mock.lastCall[0].text).toMatch(/\/invite\?code=[\w-]{19}$/);
  });

  test("copies an invite link with the server's public URL", async () => {
    const owner = await signUpOwner();
    const adapters = createPrivateUrlAdapters();
    await renderApp({actor: owner, adapters, path: `practice/staff/${(await createInvite(owner)).id}`});

    await pressButton(/Resend invite/);
    await pressButton('Copy link');

    expect(adapters.clipboard.writeText.mock.lastCall[0]).toContain(`${process.env.TEST_SERVER_URL}/invite?code=`);
  });

  test('revokes an invite', async () => {
    const owner = await signUpOwner();
    await createInvite(owner);
    await renderApp({actor: owner, path: 'practice'});

    await pressButton(/1 invited/);
    await pressButton(/Noor Haddad/);
    await pressButton('Revoke invite');
    await pressButton('Revoke');

    expect(await screen.findByText('Just you so far')).toBeOnTheScreen();
  });

  test('changes a role', async () => {
    const owner = await signUpOwner();
    const {member} = await addMember(owner, 'partial');
    await renderApp({actor: owner, path: `practice/staff/${member.id}`});

    await pressButton('Edit');
    await pressRole('radio', /Full access/);
    await pressButton('Save profile');

    expect(await screen.findByRole('button', {name: /Full access/})).toBeOnTheScreen();
  });

  test('offers reassignment after deactivating a member with future appointments', async () => {
    const owner = await signUpOwner();
    const colleague = await addMember(owner, 'full');
    const service = await createService(owner, {memberIds: [colleague.member.id]});
    await createAppointment(colleague, service, buildInstant('15:00'));
    await renderApp({actor: owner, path: `practice/staff/${colleague.member.id}`});

    await pressButton('Deactivate member');
    await pressButton('Deactivate');
    await pressButton('Reassign 1 appointment');

    expect(await screen.findByText(/Elena Ruiz/)).toBeOnTheScreen();
  });

  test('hides the settings that a partial member cannot use', async () => {
    await renderApp({actor: await addMember(await signUpOwner(), 'partial'), path: 'practice'});

    await screen.findByRole('button', {name: 'Availability'});

    expect(screen.queryByRole('button', {name: /Services|Staff|Booking page|Reminders|Practice details/})).toBeNull();
  });

  test.each([
    ['partial', 'practice/services'],
    ['partial', 'client-import'],
    ['full', 'delete-practice'],
  ])('refuses a %s member the deep link %s', async (role, path) => {
    await renderApp({actor: await addMember(await signUpOwner(), role), path});

    expect(await screen.findByText('No access')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('renews the session at launch', async () => {
    const owner = await signUpOwner();

    await renderApp({actor: owner, path: 'practice'});

    await waitFor(async () => expect(await owner.listItems('/account/devices')).toMatchObject([{name: 'Test phone'}]));
  });

  test('signs out', async () => {
    await renderApp({actor: await signUpOwner(), path: 'practice/account'});

    await pressButton('Sign out');
    await pressButton('Sign out now');

    expect(await findSignInScreen()).toBeOnTheScreen();
  });

  test('warns about unsynced work before signing out', async () => {
    const {owner, appointment} = await createBookedPractice(buildInstant('09:00'));
    const {adapters} = await renderApp({actor: owner, path: `practice/appointments/${appointment.id}`});
    await screen.findByText('Check in');
    await setIsConnected(adapters, false);
    await pressButton('Check in');
    await pressButton('Back');

    await pressButton('Account and devices');
    await pressButton('Sign out');

    expect(await screen.findByText('Lose 1 unsynced change?')).toBeOnTheScreen();
  });

  test('signs out a lost phone', async () => {
    const owner = await signUpOwner();
    const lostPhone = await signIn(owner.member.email);
    await lostPhone.post('/auth/session/renew', {deviceName: 'Pixel 9'});
    await renderApp({actor: owner, path: 'practice/devices'});

    await pressButton('Sign out Pixel 9');
    await pressButton('Sign out device');

    await screen.findByText('Pixel 9 signed out');
    await expect(lostPhone.get('/auth/session')).rejects.toThrow('session_revoked');
  });

  test('changes the password', async () => {
    await renderApp({actor: await signUpOwner(), path: 'practice/account'});

    await pressButton('Password');
    await fillField('Current password', PASSWORD);
    await fillField('New password', 'a different passphrase');
    await pressButton('Save password');

    expect(await screen.findByText('Password saved')).toBeOnTheScreen();
  });

  test('switches to another practice', async () => {
    const owner = await signUpOwner();
    const invite = await createInvite(await signUpOwner({name: 'Birch Studio'}), {email: owner.member.email});
    await renderApp({actor: await owner.post('/auth/invite/join', invite), path: 'practice/account'});

    await pressButton(/Willow Bodywork/);
    await pressRole('tab', 'Practice');

    expect(await screen.findByText('Willow Bodywork')).toBeOnTheScreen();
  });

  test('turns on the calendar feed and copies its address', async () => {
    const {adapters} = await renderApp({actor: await signUpOwner(), path: 'practice/calendar-feed'});

    await pressButton('Turn on feed');
    await pressButton('Copy address');

    expect(adapters.clipboard.writeText).toHaveBeenCalledWith(expect.stringMatching(/\.ics$/));
  });

  test('deletes the account of a member', async () => {
    await renderApp({actor: await addMember(await signUpOwner(), 'partial'), path: 'practice/account'});

    await pressButton('Delete account');
    await fillField('Password', PASSWORD);
    await pressButton('Delete account forever');

    expect(await findSignInScreen()).toBeOnTheScreen();
  });

  test('saves the practice details', async () => {
    const owner = await signUpOwner();
    await renderApp({actor: owner, path: 'practice'});

    await pressButton('Practice details');
    await fillField('Phone', '(202) 555-0123');
    await pressButton('Save details');

    await screen.findByText('Practice details saved');
    expect(await owner.listItems('/businesses')).toMatchObject([{phone: '+12025550123'}]);
  });

  test('leads an owner from deleting the account to deleting the practice', async () => {
    await renderApp({actor: await signUpOwner(), path: 'practice/account'});

    await pressButton('Delete account');
    await pressButton('Delete practice');
    await fillField('Practice name', 'Willow Bodywork');
    await pressButton('Delete practice forever');

    expect(await findSignInScreen()).toBeOnTheScreen();
  });
});
