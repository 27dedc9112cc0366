import {createContext, useContext} from 'react';

export const SnackbarContext = createContext(null);

/** @returns {(text: string, action?: {label: string, onPress: () => void}) => void} showSnackbar */
export const useSnackbar = () => useContext(SnackbarContext);

export const HideSnackbarContext = createContext(null);

/** Holds `raiseSnackbar()`, which keeps the snackbar above a floating button until its result is called. */
export const RaiseSnackbarContext = createContext(null);
