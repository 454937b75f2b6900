import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Page } from '../../contract/types';
import { isUnreachable, toFailure, type Failure } from '../utils/http/failure';
import { send, type Request } from '../utils/http/send';
import { readTokens } from '../utils/http/tokens';
import { offlineChanged } from './connection/slice';
import { sessionExpired } from './session/actions';

export type Outcome<Reply> =
  { data: Reply; error?: undefined } | { data?: undefined; error: Failure };

/** Every request goes through here, so each one updates the connection and sign-in state. */
export async function callApi<Reply>(
  request: Request,
  dispatch: Dispatch,
): Promise<Outcome<Reply>> {
  try {
    const data = await send<Reply>(request);
    dispatch(offlineChanged(false));
    return { data };
  } catch (thrown) {
    const error = toFailure(thrown);
    // A request with a timeout of its own waits on more than the connection.
    if (error.code !== 'timeout' || !request.timeout)
      dispatch(offlineChanged(isUnreachable(error)));
    if (error.code === 'unauthorized' && !(await readTokens())) dispatch(sessionExpired());
    return { error };
  }
}

const baseQuery: BaseQueryFn<Request, unknown, Failure> = (request, { dispatch }) =>
  callApi(request, dispatch);

export const api = createApi({
  baseQuery,
  tagTypes: ['Lists', 'Event', 'OwnEvents', 'Profile'],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});

export const followCursors = {
  initialPageParam: null as string | null,
  getNextPageParam: (page: Page<unknown>): string | null => page.next_cursor,
};
