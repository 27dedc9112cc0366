import {createFakeCardReader} from './fakeCardReader';
import TestLoginButtons from './TestLoginButtons';

export const addDevAdapters = adapters => ({
  ...adapters,
  cardReader: createFakeCardReader(),
  SignInAccessory: TestLoginButtons,
});
