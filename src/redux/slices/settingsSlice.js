import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_STATE,
  reducers: {
    updateSettings(state, {payload: changes}) {
      Object.assign(state.settings, changes);
    },
  },
});

export const {updateSettings} = settingsSlice.actions;
