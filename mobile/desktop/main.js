import {createBrowserAdapters} from './browserAdapters';
import {renderInBrowser} from './renderInBrowser';

renderInBrowser(createBrowserAdapters(window.location.origin));
