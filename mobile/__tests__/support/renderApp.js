import {render, screen} from '@testing-library/react-native';
import {Linking} from 'react-native';

import {createTestAdapters} from './testAdapters';
import App from '../../App';
import {writeStoredSession} from '../../src/store/storedSession';

/** Renders the whole app, signed in as `actor` when given, and opened by the deep link `path` when given. */
export const renderApp = async ({actor, path, adapters = createTestAdapters()} = {}) => {
  if (actor) {
    await writeStoredSession(adapters.secureStorage, actor);
  }
  Linking.getInitialURL.mockResolvedValue(path ? `effleur://${path}` : null);
  const view = render(<App adapters={adapters} />);
  await screen.findAllByRole('button');
  return {...view, adapters};
};
