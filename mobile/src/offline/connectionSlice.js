import {createSlice} from '@reduxjs/toolkit';
import moment from 'moment-timezone';

/** `isConnected` is the device's network state. `isReachable` is whether the server answers over that network. */
export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {isConnected: true, isReachable: true, lastSyncedAt: null},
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
    lastSyncLoaded(state, {payload: lastSyncedAt}) {
      state.lastSyncedAt = lastSyncedAt;
    },
  },
  selectors: {
    selectIsConnected: state => state.isConnected,
    selectIsOnline: state => state.isConnected && state.isReachable,
    selectLastSyncedAt: state => state.lastSyncedAt,
  },
});

export const {lastSyncLoaded, networkChanged, serverLost, serverReached} = connectionSlice.actions;

export const {selectIsConnected, selectIsOnline, selectLastSyncedAt} = connectionSlice.selectors;
