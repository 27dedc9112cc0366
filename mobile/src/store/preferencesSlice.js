import {createAsyncThunk, createSlice} from '@reduxjs/toolkit';

const STORAGE_KEY = 'preferences';

export const restorePreferences = createAsyncThunk('preferences/restore', async (_, {extra}) =>
  JSON.parse(await extra.adapters.preferenceStorage.getItem(STORAGE_KEY)),
);

/** Device settings by name. They are stored unencrypted, so they hold no client data. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: {},
  reducers: {
    preferencesChanged: (state, {payload}) => ({...state, ...payload}),
  },
  extraReducers: builder => {
    builder.addCase(restorePreferences.fulfilled, (state, {payload}) => ({...payload, ...state}));
  },
});

export const savePreference =
  (name, value) =>
  (dispatch, getState, {adapters}) => {
    dispatch(preferencesSlice.actions.preferencesChanged({[name]: value}));
    return adapters.preferenceStorage.setItem(STORAGE_KEY, JSON.stringify(getState().preferences));
  };
