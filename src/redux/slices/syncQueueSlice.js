import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const syncQueueSlice = createSlice({
  name: 'syncQueue',
  initialState: INITIAL_STATE,
  reducers: {},
});
