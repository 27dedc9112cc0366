import {createBrowserAdapters} from '../../desktop/browserAdapters';
import {renderInBrowser} from '../../desktop/renderInBrowser';
import {addDevAdapters, DEV_SERVER_PORT} from '../devAdapters';

const serverUrl = import.meta.env.VITE_SERVER_URL ?? `http://localhost:${DEV_SERVER_PORT}`;

renderInBrowser(addDevAdapters(createBrowserAdapters(serverUrl)));
