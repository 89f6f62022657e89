import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const evaluationsSlice = createSlice({
  name: 'evaluations',
  initialState: INITIAL_STATE,
  reducers: {},
});
