import {createContext, useContext} from 'react';

export const SnackbarContext = createContext(null);

/** @returns {(text: string, action?: {label: string, onPress: () => void}) => void} showSnackbar */
export const useSnackbar = () => useContext(SnackbarContext);

export const HideSnackbarContext = createContext(null);
