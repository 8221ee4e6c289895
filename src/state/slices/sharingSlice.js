import { createSlice } from '@reduxjs/toolkit';

export const selectShareId = (state) => state.sharing.shareId;

export default createSlice({ name: 'sharing', initialState: { shareId: null }, reducers: {} });
