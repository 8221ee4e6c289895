import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'scan', initialState: {}, reducers: {} });
