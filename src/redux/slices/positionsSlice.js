import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const positionsSlice = createSlice({
  name: 'positions',
  initialState: INITIAL_STATE,
  reducers: {},
});
