import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState: INITIAL_STATE,
  reducers: {},
});
