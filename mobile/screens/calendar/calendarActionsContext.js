import {createContext, useContext} from 'react';

export const CalendarActionsContext = createContext(null);

/** Returns the functions of CalendarActionsProvider. */
export const useCalendarActions = () => useContext(CalendarActionsContext);
