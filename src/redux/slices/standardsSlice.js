import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const standardsSlice = createSlice({
  name: 'standards',
  initialState: INITIAL_STATE,
  reducers: {},
});
