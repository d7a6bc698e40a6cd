import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Services } from '@/services/types';
import type { rootReducer } from './createStore';

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type Thunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
export type AsyncThunk<Result = void> = Thunk<Promise<Result>>;
