import {createSlice} from '@reduxjs/toolkit';
import moment from 'moment-timezone';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    // The device has a network.
    isConnected: true,
    // The server answers over that network.
    isReachable: true,
    lastSyncedAt: null,
    resumeCount: 0,
    // The resources that have changed since the last prefetch.
    changedResources: [],
    finishedPrefetchCount: 0,
  },
  reducers: {
    networkChanged(state, {payload: isConnected}) {
      if (isConnected !== state.isConnected) {
        Object.assign(state, {isConnected, isReachable: true});
      }
    },
    serverReached: {
      // Whole minutes keep most responses from changing the state.
      prepare: () => ({payload: moment().startOf('minute').toISOString()}),
      reducer(state, {payload: lastSyncedAt}) {
        Object.assign(state, {isReachable: true, lastSyncedAt});
      },
    },
    serverLost(state) {
      state.isReachable = false;
    },
    appResumed(state) {
      state.resumeCount += 1;
    },
    resourcesChanged(state, {payload: resources}) {
      state.changedResources.push(...resources.filter(resource => !state.changedResources.includes(resource)));
    },
    prefetchStarted(state) {
      state.changedResources = [];
    },
    prefetchFinished(state) {
      state.finishedPrefetchCount += 1;
    },
    connectionReset(state, {payload: {lastSyncedAt}}) {
      Object.assign(state, {isReachable: true, lastSyncedAt, changedResources: []});
    },
  },
  selectors: {
    selectChangedResources: state => state.changedResources,
    selectFinishedPrefetchCount: state => state.finishedPrefetchCount,
    selectIsConnected: state => state.isConnected,
    selectIsOnline: state => state.isConnected && state.isReachable,
    selectLastSyncedAt: state => state.lastSyncedAt,
    selectResumeCount: state => state.resumeCount,
  },
});

export const {
  appResumed,
  connectionReset,
  networkChanged,
  prefetchFinished,
  prefetchStarted,
  resourcesChanged,
  serverLost,
  serverReached,
} = connectionSlice.actions;

export const {
  selectChangedResources,
  selectFinishedPrefetchCount,
  selectIsConnected,
  selectIsOnline,
  selectLastSyncedAt,
  selectResumeCount,
} = connectionSlice.selectors;

export const selectIsOffline = state => !selectIsOnline(state);
