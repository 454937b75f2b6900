import { createAction, isAnyOf } from '@reduxjs/toolkit';

export const signedIn = createAction('session/signedIn');
export const signedOut = createAction('session/signedOut');
/** The server no longer accepts this device's tokens. */
export const sessionExpired = createAction('session/expired');

/** On each of these, every slice drops what it holds of a member. */
export const memberChanged = isAnyOf(signedIn, signedOut, sessionExpired);
