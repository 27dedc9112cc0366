import {createSlice} from '@reduxjs/toolkit';

import {api} from '../api/generated/endpoints';

const SIGNED_OUT_STATE = {isRestored: true, token: null, memberId: null, member: null, business: null, endCode: null};

/** `member` and `business` are null from a restored token until the session request has answered. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState: {...SIGNED_OUT_STATE, isRestored: false},
  reducers: {
    sessionStarted: (state, {payload}) => ({...SIGNED_OUT_STATE, ...payload}),
    sessionEnded: (state, {payload: endCode = null}) => ({...SIGNED_OUT_STATE, endCode}),
  },
  extraReducers: builder => {
    builder.addMatcher(api.endpoints.getSession.matchFulfilled, (state, {payload}) => {
      if (payload.member.id === state.memberId) {
        state.member = payload.member;
        state.business = payload.business;
      }
    });
  },
});

export const {sessionStarted, sessionEnded} = sessionSlice.actions;
