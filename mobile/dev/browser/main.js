import {createBrowserAdapters} from '../../desktop/browserAdapters';
import {renderInBrowser} from '../../desktop/renderInBrowser';
import {addDevAdapters} from '../devAdapters';

const adapters = addDevAdapters(createBrowserAdapters(import.meta.env.VITE_SERVER_URL));

// A browser test sets cardReaderOverrides to reach the states that the fake reader never enters.
renderInBrowser({...adapters, cardReader: {...adapters.cardReader, ...window.cardReaderOverrides}});
