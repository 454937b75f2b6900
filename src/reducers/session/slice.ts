import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { EventCard, Profile } from '../../../contract/types';
import { organizerApi } from '../organizer/endpoints';
import { sessionExpired, signedIn, signedOut } from './actions';
import { sessionApi } from './endpoints';

/** Why Sign In is open, and so what to finish afterwards. */
export type Intent = { kind: 'plain' } | { kind: 'expired' } | { kind: 'save'; event: EventCard };

export type SessionState = { isSignedIn: boolean; profile: Profile | null; intent: Intent | null };

const guest: SessionState = { isSignedIn: false, profile: null, intent: null };
const { getProfile, setHomeCity } = sessionApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: guest,
  reducers: {
    signInRequested(state, { payload }: PayloadAction<Intent>) {
      state.intent = payload;
    },
    signInClosed(state) {
      state.intent = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, () => ({ ...guest, isSignedIn: true }))
      .addCase(signedOut, () => guest)
      .addCase(sessionExpired, (state) =>
        state.isSignedIn ? { ...guest, intent: { kind: 'expired' as const } } : state,
      )
      .addMatcher(
        isAnyOf(getProfile.matchFulfilled, setHomeCity.matchFulfilled),
        (state, { payload }) => {
          if (state.isSignedIn) state.profile = payload;
        },
      )
      .addMatcher(
        organizerApi.endpoints.saveOrganizer.matchFulfilled,
        ({ profile }, { payload }) => {
          if (profile) Object.assign(profile, { organizer: payload, is_organizer: true });
        },
      ),
  selectors: {
    selectIsSignedIn: (state) => state.isSignedIn,
    selectProfile: (state) => state.profile,
    selectIntent: (state) => state.intent,
  },
});

export const { signInRequested, signInClosed } = sessionSlice.actions;
export const { selectIsSignedIn, selectProfile, selectIntent } = sessionSlice.selectors;
