import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const facetsSlice = createSlice({
  name: 'facets',
  initialState: INITIAL_STATE,
  reducers: {},
});
