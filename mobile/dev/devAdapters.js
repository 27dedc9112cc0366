import {createFakeCardReader} from './fakeCardReader';
import TestLoginButtons from './TestLoginButtons';

export const DEV_SERVER_PORT = 8000;

export const addDevAdapters = adapters => ({
  ...adapters,
  cardReader: createFakeCardReader(),
  SignInAccessory: TestLoginButtons,
});
