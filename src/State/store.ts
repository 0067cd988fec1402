import {
  combineReducers,
  configureStore,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { AppServices } from '../Services/app-services';
import { cacheApi, serverApi } from './base-apis';
import { paymentSlice } from './payment-slice';
import type { ThunkExtra } from './session';
import { sessionEnded, sessionSlice } from './session-slice';
import { syncSlice } from './sync-slice';

const reduceSlices = combineReducers({
  session: sessionSlice.reducer,
  sync: syncSlice.reducer,
  payments: paymentSlice.reducer,
  cacheApi: cacheApi.reducer,
  serverApi: serverApi.reducer,
});

export type RootState = ReturnType<typeof reduceSlices>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & Store<RootState>;

/** Every slice returns to its initial state when a session ends. */
function reduceRootState(state: RootState | undefined, action: UnknownAction): RootState {
  return reduceSlices(sessionEnded.match(action) ? undefined : state, action);
}

export function createStore(services: AppServices): AppStore {
  const extraArgument: ThunkExtra = { services, session: null };
  return configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        // These development checks walk every loaded list on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(cacheApi.middleware, serverApi.middleware),
    // The default batches until the next animation frame, which never comes in the background.
    enhancers: getDefaultEnhancers => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
