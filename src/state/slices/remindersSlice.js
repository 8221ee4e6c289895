import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'reminders', initialState: {}, reducers: {} });
