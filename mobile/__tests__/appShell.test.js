import {screen} from '@testing-library/react-native';
import {KeyboardController} from 'react-native-keyboard-controller';

import {pressButton, pressRole} from './support/interactions';
import {renderApp} from './support/renderApp';
import {createTestAdapters} from './support/testAdapters';
import {signUpOwner} from '../../test-support/records';
import {DARK_COLORS} from '../src/theme/colors';

describe('appearance', () => {
  const chooseDarkAppearance = async () => {
    const view = await renderApp({actor: await signUpOwner(), path: 'practice/account'});
    await pressRole('radio', 'Dark');
    return view;
  };

  test('keeps the chosen colors after a restart', async () => {
    const {adapters, unmount} = await chooseDarkAppearance();
    unmount();

    await renderApp({adapters, path: 'practice/account'});

    expect(await screen.findByText('Account')).toHaveStyle({color: DARK_COLORS.onSurface});
  });

  test('applies the choice to the keyboard and other system controls', async () => {
    const {adapters} = await chooseDarkAppearance();

    expect(adapters.deviceSettings.setAppearance).toHaveBeenLastCalledWith('dark');
  });
});

describe('an open sheet', () => {
  beforeEach(async () => {
    await renderApp({actor: await signUpOwner(), path: 'practice/payment-settings'});
    await pressButton(/Tax rate/);
  });

  test('hides the screen from screen readers', () => {
    expect(screen.queryByText('Tax rate')).toBeNull();
  });

  test('stays open when a tap outside closes the keyboard', async () => {
    KeyboardController.isVisible.mockReturnValueOnce(true);

    await pressButton('Close modal');

    expect(screen.getByLabelText('Rate')).toBeOnTheScreen();
  });
});

test('opens Activity for the notification press that launched the app', async () => {
  const adapters = createTestAdapters();
  adapters.notifications.subscribeToPresses.mockImplementation(listener => listener('notification-1'));

  await renderApp({actor: await signUpOwner(), adapters});

  expect(await screen.findByText('No activity yet')).toBeOnTheScreen();
});

test('recovers from a render error with Try again', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const SignInAccessory = jest.fn(() => {
    throw new Error('render failed');
  });
  await renderApp({adapters: createTestAdapters({SignInAccessory})});
  logError.mockRestore();
  SignInAccessory.mockReturnValue(null);

  await pressButton('Try again');

  expect(await screen.findByText('Welcome to Effleur')).toBeOnTheScreen();
});
