import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: { isOffline: false },
  reducers: {
    offlineChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOffline = payload;
    },
  },
  selectors: { selectIsOffline: (state) => state.isOffline },
});

export const { offlineChanged } = connectionSlice.actions;
export const { selectIsOffline } = connectionSlice.selectors;
