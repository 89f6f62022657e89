import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const peopleSlice = createSlice({
  name: 'people',
  initialState: INITIAL_STATE,
  reducers: {},
});
