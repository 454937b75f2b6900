import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type Middleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED, rememberReducer } from 'redux-remember';
import { api } from './api';
import { browseSlice } from './browse/slice';
import { cacheSlice } from './cache/slice';
import { connectionSlice } from './connection/slice';
import { favoritesSlice } from './favorites/slice';
import { noticeSlice } from './notice/slice';
import { persistence } from './persistence';
import { memberChanged } from './session/actions';
import { sessionSlice } from './session/slice';

const rootReducer = combineSlices(
  api,
  browseSlice,
  cacheSlice,
  connectionSlice,
  favoritesSlice,
  noticeSlice,
  sessionSlice,
  {
    isRestored: (state: boolean = false, action: UnknownAction) =>
      state || action.type === REMEMBER_REHYDRATED,
  },
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, unknown, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, unknown, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };

/** When a member leaves, their replies go too, including those still on their way. */
const forgetReplies: Middleware<object, RootState> = (store) => (next) => (action) => {
  const hadMember = store.getState().session.isSignedIn;
  const result = next(action);
  if (hadMember && memberChanged(action)) store.dispatch(api.util.resetApiState());
  return result;
};

export const createStore = (): AppStore =>
  configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (defaults) => defaults().concat(api.middleware, forgetReplies),
    enhancers: (defaults) => defaults().concat(persistence()),
  });
