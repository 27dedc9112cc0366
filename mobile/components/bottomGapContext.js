import {createContext} from 'react';

/** The distance from the bottom of a screen to the bottom of the window. It is positive for a screen in a dialog. */
export const BottomGapContext = createContext(0);
