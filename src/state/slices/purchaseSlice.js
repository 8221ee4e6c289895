import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'purchase', initialState: {}, reducers: {} });
