import { describeFailure } from '../../utils/i18n/problems';
import { toFailure } from '../../utils/http/failure';
import { t } from '../../utils/i18n/t';
import { notified } from '../notice/slice';
import { sessionApi } from '../session/endpoints';
import { selectIsSignedIn } from '../session/slice';
import type { AppThunk } from '../store';
import { cityChosen, type ChosenCity } from './slice';

/** Stores the city on the device and, for a member, on the profile. */
export const chooseCity =
  (city: ChosenCity): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    dispatch(cityChosen(city));
    if (!selectIsSignedIn(getState())) return;
    const { error } = await dispatch(
      sessionApi.endpoints.setHomeCity.initiate(city.id, { track: false }),
    );
    if (error)
      dispatch(
        notified(t('cityPicker.notOnProfile', { reason: describeFailure(toFailure(error)) })),
      );
  };
