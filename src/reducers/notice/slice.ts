import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import type { EventCard } from '../../../contract/types';
import { memberChanged } from '../session/actions';

export const NOTICE_MS = 5000;

/** A passing message. With `unsaved`, it offers to undo that event's removal from Favorites. */
export type Notice = { id: string; message: string; unsaved?: EventCard };

export const noticeSlice = createSlice({
  name: 'notice',
  initialState: { current: null as Notice | null },
  reducers: {
    notified: {
      prepare: (message: string, unsaved?: EventCard) => ({
        payload: { id: nanoid(), message, unsaved },
      }),
      reducer: (_state, { payload }: PayloadAction<Notice>) => ({ current: payload }),
    },
    noticeDismissed: () => ({ current: null }),
  },
  extraReducers: (builder) => builder.addMatcher(memberChanged, () => ({ current: null })),
  selectors: { selectNotice: (state) => state.current },
});

export const { notified, noticeDismissed } = noticeSlice.actions;
export const { selectNotice } = noticeSlice.selectors;
