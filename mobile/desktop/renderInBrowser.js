import './page.css';
import {createRoot} from 'react-dom/client';

import App from '../App';

export const renderInBrowser = adapters => {
  createRoot(document.getElementById('root')).render(<App adapters={adapters} />);
};
