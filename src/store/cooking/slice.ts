import { createSlice } from '@reduxjs/toolkit';

export const cookingSlice = createSlice({ name: 'cooking', initialState: {}, reducers: {} });
