import './page.css';
import {createRoot} from 'react-dom/client';

import App from '../App';
import {TYPOGRAPHY} from '../src/theme/scales';

export const renderInBrowser = adapters => {
  // A browser otherwise requests a weight on its first use, which may be offline.
  Promise.allSettled(Object.values(TYPOGRAPHY).map(({fontWeight}) => document.fonts.load(`${fontWeight} 1em Roboto`)));
  createRoot(document.getElementById('root')).render(<App adapters={adapters} />);
};
