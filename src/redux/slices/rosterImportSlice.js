import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const rosterImportSlice = createSlice({
  name: 'rosterImport',
  initialState: INITIAL_STATE,
  reducers: {},
});
