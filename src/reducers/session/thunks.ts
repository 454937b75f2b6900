import { nanoid } from '@reduxjs/toolkit';
import { forgetTokens, readTokens, writeTokens } from '../../utils/http/tokens';
import { t } from '../../utils/i18n/t';
import { callApi } from '../api';
import { cityChosen } from '../browse/slice';
import { setSaved } from '../favorites/thunks';
import { notified } from '../notice/slice';
import type { AppThunk } from '../store';
import { signedIn, signedOut } from './actions';
import { sessionApi } from './endpoints';
import { selectIntent } from './slice';

const { verifyCode, getProfile, setHomeCity, deleteAccount: deleteOnServer } = sessionApi.endpoints;

/** Whichever of the device and the profile has no city yet takes the other's. */
const shareCity = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  const { data: profile } = await dispatch(getProfile.initiate(undefined, { subscribe: false }));
  const { city } = getState().browse;
  if (profile?.home_city && !city) dispatch(cityChosen(profile.home_city));
  if (profile && !profile.home_city && city)
    await dispatch(setHomeCity.initiate(city.id, { track: false }));
};

export const signIn =
  (credentials: { email: string; code: string }): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const tokens = await dispatch(verifyCode.initiate(credentials, { track: false })).unwrap();
    await writeTokens({ ...tokens, signInId: nanoid() });

    const intent = selectIntent(getState());
    dispatch(signedIn());
    if (intent?.kind === 'save') void dispatch(setSaved(intent.event, true));
    void dispatch(shareCity());
  };

export const signOut = (): AppThunk<Promise<void>> => async (dispatch) => {
  const tokens = await readTokens();
  await forgetTokens();
  dispatch(signedOut());
  // Signing out works offline too; a token that nobody holds then expires by itself.
  const data = { refresh_token: tokens?.refresh_token };
  if (tokens) await callApi({ method: 'POST', url: '/auth/sign-out', data }, dispatch);
};

export const deleteAccount = (): AppThunk<Promise<void>> => async (dispatch) => {
  await dispatch(deleteOnServer.initiate(undefined, { track: false })).unwrap();
  await forgetTokens();
  dispatch(signedOut());
  dispatch(notified(t('profile.deleted')));
};
