import {createContext} from 'react';

/** Holds `registerOverlay()`, which returns the function that unregisters it. */
export const OverlayContext = createContext(null);
