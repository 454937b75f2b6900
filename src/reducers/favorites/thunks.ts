import { nanoid } from '@reduxjs/toolkit';
import type { SaveResult } from '../../../contract/types';
import { describeFailure } from '../../utils/i18n/problems';
import { t } from '../../utils/i18n/t';
import { callApi } from '../api';
import { eventsApi, isWhole, type KnownEvent } from '../events/endpoints';
import { NOTICE_MS, notified } from '../notice/slice';
import { selectIsSignedIn, signInRequested } from '../session/slice';
import type { AppThunk } from '../store';
import { selectSaves } from './selectors';
import { changeConfirmed, changeDropped, changeShown, type Change } from './slice';

/** An event's requests go out one at a time, so the server ends up with the last tap. */
const lastRequestByEvent = new Map<string, Promise<void>>();

const sendChange =
  (change: Change): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    const { event, saved, changeId } = change;
    const pendingChange = (): Change | undefined => getState().favorites.pending[event.id];
    if (pendingChange()?.changeId !== changeId) return;

    const { data, error } = await callApi<SaveResult>(
      { method: saved ? 'PUT' : 'DELETE', url: `/me/favorites/${event.id}` },
      dispatch,
    );
    if (error?.code === 'unauthorized' && saved && getState().session.intent) {
      dispatch(signInRequested({ kind: 'save', event }));
    }
    // The member has signed out since.
    if (!pendingChange()) return;

    if (error) {
      dispatch(changeDropped(change));
      const reason = describeFailure(error);
      dispatch(notified(t(saved ? 'favorites.notSaved' : 'favorites.notRemoved', { reason })));
    } else {
      dispatch(changeConfirmed({ ...change, event: { ...event, ...data } }));
    }

    // A saved event should open offline, and a refused one has changed on the server.
    const hasChanged = error?.code === 'event_cancelled' || error?.code === 'not_found';
    if (hasChanged || (data && saved && !isWhole(event))) {
      dispatch(
        eventsApi.endpoints.getEvent.initiate(event.id, { subscribe: false, forceRefetch: true }),
      );
    }
  };

/** The one way to save or unsave. It shows at once, and is undone with a message if it fails. */
export const setSaved =
  (event: KnownEvent, saved: boolean, holdMs = 0): AppThunk<Promise<void>> =>
  async (dispatch, getState) => {
    if (!selectIsSignedIn(getState())) {
      dispatch(signInRequested({ kind: 'save', event }));
      return;
    }

    const { isSaved, count } = selectSaves(getState(), event);
    const save_count = count + Number(saved) - Number(isSaved);
    const change = { changeId: nanoid(), event: { ...event, save_count }, saved };
    dispatch(changeShown(change));
    if (holdMs > 0) await new Promise<void>((resolve) => setTimeout(resolve, holdMs));

    const earlier = lastRequestByEvent.get(event.id) ?? Promise.resolve();
    const request = earlier.then(() => dispatch(sendChange(change)));
    lastRequestByEvent.set(event.id, request);
    await request;
  };

const UNDO_GRACE_MS = 1000;

export const unsaveWithUndo =
  (event: KnownEvent): AppThunk =>
  (dispatch) => {
    // A cancelled event cannot be saved again, so its removal waits until Undo has gone.
    void dispatch(
      setSaved(event, false, event.status === 'cancelled' ? NOTICE_MS + UNDO_GRACE_MS : 0),
    );
    dispatch(notified(t('favorites.removed'), event));
  };

export const undoUnsave =
  (event: KnownEvent): AppThunk =>
  (dispatch, getState) => {
    const held = event.status === 'cancelled' && getState().favorites.pending[event.id];
    if (held) dispatch(changeDropped(held));
    else void dispatch(setSaved(event, true));
  };
