import {createBrowserAdapters} from '../../desktop/browserAdapters';
import {renderInBrowser} from '../../desktop/renderInBrowser';
import {addDevAdapters} from '../devAdapters';

renderInBrowser(addDevAdapters(createBrowserAdapters(import.meta.env.VITE_SERVER_URL)));
