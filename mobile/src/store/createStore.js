import {configureStore} from '@reduxjs/toolkit';

import {preferencesSlice} from './preferencesSlice';
import {sessionExpiryMiddleware} from './sessionExpiryMiddleware';
import {sessionSlice} from './sessionSlice';
import {waitForState} from './waitForState';
import {baseApi} from '../api/baseApi';
import {createHttpClient} from '../api/httpClient';
import {connectionSlice} from '../offline/connectionSlice';
import {queueSlice} from '../offline/queueSlice';

/** Thunks and the base query receive `{adapters, httpClient}` as their extra argument. */
export const createStore = adapters => {
  const httpClient = createHttpClient(adapters.serverUrl, () => store.getState().session.token);
  const store = configureStore({
    reducer: {
      [baseApi.reducerPath]: baseApi.reducer,
      connection: connectionSlice.reducer,
      queue: queueSlice.reducer,
      preferences: preferencesSlice.reducer,
      session: sessionSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      // The development checks traverse all cached responses on every action.
      getDefaultMiddleware({
        thunk: {
          extraArgument: {
            adapters,
            httpClient,
            waitForState: (predicate, options) =>
              waitForState(store, predicate, {signal: new AbortController().signal, ...options}),
          },
        },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sessionExpiryMiddleware),
    devTools: __DEV__,
  });
  return store;
};
