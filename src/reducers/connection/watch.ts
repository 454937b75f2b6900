import NetInfo from '@react-native-community/netinfo';
import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';
import { callApi } from '../api';
import type { AppStore } from '../store';
import { offlineChanged, selectIsOffline } from './slice';

const PROBE_EVERY_MS = 4000;

// What counts is whether our own server answers, so NetInfo need not ask a third party's.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Refreshes what is on screen when the server answers again, or the app comes to the front. */
export function watchConnection(store: AppStore): () => void {
  const isOffline = (): boolean => selectIsOffline(store.getState());
  const probe = (): void => {
    if (isOffline() && AppState.currentState !== 'background') {
      void callApi({ url: '/health' }, store.dispatch);
    }
  };

  return setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
    let wasOffline = isOffline();
    const stopWatchingStore = store.subscribe(() => {
      const isBack = wasOffline && !isOffline();
      wasOffline = isOffline();
      if (isBack) dispatch(onOnline());
    });
    const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected }) =>
      isConnected === false ? dispatch(offlineChanged(true)) : probe(),
    );
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') dispatch(onFocus());
    });
    const timer = setInterval(probe, PROBE_EVERY_MS);

    return () => {
      stopWatchingStore();
      stopWatchingNetwork();
      appState.remove();
      clearInterval(timer);
    };
  });
}
