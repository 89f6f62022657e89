import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const deviceSlice = createSlice({
  name: 'device',
  initialState: INITIAL_STATE,
  reducers: {
    setOnlineStatus(state, {payload: isOnline}) {
      state.device.isOnline = isOnline;
    },
  },
});

export const {setOnlineStatus} = deviceSlice.actions;
