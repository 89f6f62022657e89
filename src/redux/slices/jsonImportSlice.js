import {createSlice} from '@reduxjs/toolkit';
import {INITIAL_STATE} from '../initialState';

export const jsonImportSlice = createSlice({
  name: 'jsonImport',
  initialState: INITIAL_STATE,
  reducers: {},
});
