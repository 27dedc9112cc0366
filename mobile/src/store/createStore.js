import {configureStore} from '@reduxjs/toolkit';

import {preferencesSlice} from './preferencesSlice';
import {sessionSlice} from './sessionSlice';
import {createSyncMiddleware} from './syncMiddleware';
import {waitForState} from './waitForState';
import {baseApi} from '../api/baseApi';
import {createHttpClient} from '../api/httpClient';
import {connectionSlice} from '../offline/connectionSlice';
import {queueSlice} from '../offline/queueSlice';
import {createTaskQueue} from '../utils/taskQueue';

export const createStore = adapters => {
  // Thunks, listeners and the base query receive this.
  const extraArgument = {
    adapters,
    httpClient: createHttpClient(adapters.serverUrl, () => store.getState().session.token),
    waitForState: (predicate, options) => waitForState(store, predicate, options),
    runSessionChange: createTaskQueue(),
    /** @type {import('../offline/syncContext').SyncContext | null} Replaced when the signed-in member changes. */
    syncContext: null,
  };
  const store = configureStore({
    reducer: {
      [baseApi.reducerPath]: baseApi.reducer,
      connection: connectionSlice.reducer,
      preferences: preferencesSlice.reducer,
      queue: queueSlice.reducer,
      session: sessionSlice.reducer,
    },
    middleware: getDefaultMiddleware =>
      // The development checks traverse all cached responses on every action.
      getDefaultMiddleware({thunk: {extraArgument}, immutableCheck: false, serializableCheck: false}).concat(
        baseApi.middleware,
        createSyncMiddleware(extraArgument),
      ),
    devTools: __DEV__,
  });
  return store;
};
