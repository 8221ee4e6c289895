import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'google', initialState: {}, reducers: {} });
