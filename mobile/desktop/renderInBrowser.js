import './page.css';
import {createRoot} from 'react-dom/client';

import App from '../App';

const FONT_WEIGHTS = [400, 600, 700, 800];

export const renderInBrowser = adapters => {
  // A browser otherwise requests a weight on its first use, which may be offline.
  Promise.allSettled(FONT_WEIGHTS.map(weight => document.fonts.load(`${weight} 1em Roboto`)));
  createRoot(document.getElementById('root')).render(<App adapters={adapters} />);
};
