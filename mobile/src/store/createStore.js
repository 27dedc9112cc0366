import {configureStore} from '@reduxjs/toolkit';

import {preferencesSlice} from './preferencesSlice';
import {sessionExpiryMiddleware} from './sessionExpiryMiddleware';
import {sessionSlice} from './sessionSlice';
import {baseApi} from '../api/baseApi';
import {createHttpClient} from '../api/httpClient';

/** Thunks and the base query receive `{adapters, httpClient}` as their extra argument. */
export const createStore = adapters => {
  const httpClient = createHttpClient(adapters.serverUrl, () => store.getState().session.token);
  const store = configureStore({
    reducer: {
      [baseApi.reducerPath]: baseApi.reducer,
      preferences: preferencesSlice.reducer,
      session: sessionSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      // The development checks traverse all cached responses on every action.
      getDefaultMiddleware({
        thunk: {extraArgument: {adapters, httpClient}},
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sessionExpiryMiddleware),
    devTools: __DEV__,
  });
  return store;
};
