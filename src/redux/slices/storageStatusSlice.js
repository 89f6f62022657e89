import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: INITIAL_STATE,
  reducers: {
    setWriteStatus(state, {payload: hasWriteFailed}) {
      state.storageStatus.hasWriteFailed = hasWriteFailed;
    },
    dismissUnreadableRecords(state) {
      state.storageStatus.unreadableRecordCount = 0;
    },
  },
});

export const {setWriteStatus, dismissUnreadableRecords} = storageStatusSlice.actions;
